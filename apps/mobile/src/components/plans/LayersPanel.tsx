import { freeLayerName } from '@jobsite/shared/plans';
import type { PlanLayer } from '@jobsite/shared/types';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { lookStyles } from '../../hooks/useLook';
import { useText } from '../../hooks/useText';
import { ask } from '../../stores/messages-store';
import { isAllowed, wasSaved, type PlanSession } from '../../stores/plan-store';
import { CORNER, GAP } from '../../theme';
import { ActionButton, BottomPanel, GlyphButton, TickRow } from '../base';
import { WordsPanel } from './WordsPanel';

interface LayerRowProps {
  session: PlanSession;
  layer: PlanLayer;
  onRename: () => void;
}

function LayerRow({ session: { store, editor }, layer, onRename }: LayerRowProps): ReactElement {
  const t = useText();
  const styles = useStyles();
  const { layers, layerId } = useStore(store);
  const { id, name, visible, locked } = layer;

  const handleDelete = async (): Promise<void> => {
    if (!isAllowed(editor.deletionRefusal(layer))) return;
    const title = t('plans.deleteTitle', { name });
    if (await ask({ title, body: t('common.cannotUndo'), confirm: t('common.delete') })) {
      await wasSaved(editor.deleteLayer(id));
    }
  };

  return (
    <View role="group" aria-label={name} testID="layer-row" style={[styles.layer, id === layerId && styles.current]}>
      <View style={styles.name}>
        <TickRow
          role="radio"
          label={name}
          testID="layer-choose-btn"
          ticked={id === layerId}
          onChange={() => store.setState({ layerId: id })}
        />
      </View>
      <View style={styles.keys}>
        <GlyphButton
          icon={visible ? 'eye-outline' : 'eye-off'}
          tone={visible ? 'text' : 'red'}
          label={t(visible ? 'planLayer.hide' : 'planLayer.show')}
          testID="layer-visible-btn"
          onPress={() => wasSaved(editor.changeLayer(id, { visible: !visible }))}
        />
        <GlyphButton
          icon={locked ? 'lock' : 'lock-open-variant-outline'}
          tone={locked ? 'red' : 'text'}
          label={t(locked ? 'planLayer.unlock' : 'planLayer.lock')}
          testID="layer-lock-btn"
          onPress={() => wasSaved(editor.changeLayer(id, { locked: !locked }))}
        />
        <GlyphButton
          icon="arrow-up"
          label={t('planLayer.raise')}
          testID="layer-raise-btn"
          disabled={layer === layers.at(-1)}
          onPress={() => wasSaved(editor.moveLayer(id, 1))}
        />
        <GlyphButton
          icon="arrow-down"
          label={t('planLayer.lower')}
          testID="layer-lower-btn"
          disabled={layer === layers[0]}
          onPress={() => wasSaved(editor.moveLayer(id, -1))}
        />
        <GlyphButton icon="pencil-outline" label={t('common.rename')} testID="layer-rename-btn" onPress={onRename} />
        <GlyphButton
          icon="delete-outline"
          label={t('common.delete')}
          testID="layer-delete-btn"
          onPress={handleDelete}
        />
      </View>
    </View>
  );
}

/** The layers, the top one first. The chosen one takes new marks. */
export function LayersPanel({ session, onClose }: { session: PlanSession; onClose: () => void }): ReactElement {
  const t = useText();
  const { store, editor } = session;
  const layers = useStore(store, (state) => state.layers);
  const [renaming, setRenaming] = useState<PlanLayer>();

  const handleAdd = (): Promise<boolean> =>
    wasSaved(editor.addLayer(freeLayerName(layers, (number) => t('planLayer.numbered', { number }))));

  if (renaming) {
    return (
      <WordsPanel
        kind="name"
        initial={renaming.name}
        onSave={(name) => wasSaved(editor.changeLayer(renaming.id, { name }))}
        onClose={() => setRenaming(undefined)}
      />
    );
  }
  return (
    <BottomPanel title={t('planLayer.title')} testID="layers-panel" onClose={onClose}>
      {[...layers].reverse().map((layer) => (
        <LayerRow key={layer.id} session={session} layer={layer} onRename={() => setRenaming(layer)} />
      ))}
      <ActionButton icon="plus" label={t('planLayer.add')} testID="layer-add-btn" onPress={handleAdd} />
    </BottomPanel>
  );
}

const useStyles = lookStyles(({ colors }) => ({
  layer: { borderWidth: 2, borderColor: colors.divider, borderRadius: CORNER.card },
  current: { borderColor: colors.blue.fill, backgroundColor: colors.blue.tint },
  name: { paddingHorizontal: GAP.md },
  keys: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
}));
