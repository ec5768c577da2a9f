import { figureCache, labelWording, shownMarks, type PlanTool } from '@jobsite/shared/plans';
import type { SavedMeasurement } from '@jobsite/shared/types';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormat } from '../../hooks/useFormat';
import { usePlanTools } from '../../hooks/usePlanTools';
import { useText } from '../../hooks/useText';
import type { PlanSession } from '../../stores/plan-store';
import { PLAN_INKS, type PlanInk } from '../../theme/plan-editor';
import { CanvasRoom } from './CanvasRoom';
import { InkPanel, PagePanel, SavedMeasurementPanel } from './ChoicePanels';
import { EditorHeader } from './EditorHeader';
import { ExportPanel } from './ExportPanel';
import { LayersPanel } from './LayersPanel';
import { PromptPanel } from './PromptPanel';
import { ToolTray } from './ToolTray';

interface PlanWorkbenchProps {
  session: PlanSession;
  /** A measurement that the person came to attach. */
  brought: SavedMeasurement | null;
}

export default function PlanWorkbench({ session, brought }: PlanWorkbenchProps): ReactElement {
  const t = useText();
  const format = useFormat();
  const { plan, layers, marks, page } = useStore(session.store);
  const [tool, setTool] = useState<PlanTool>(brought ? 'attach' : 'move');
  const [measurement, setMeasurement] = useState(brought);
  const [ink, setInk] = useState<PlanInk>('red');
  const [hinting, setHinting] = useState(true);
  const [panel, setPanel] = useState<'layers' | 'ink' | 'pages' | 'export' | 'measurements' | null>(null);

  const sheet = plan.pages[page - 1];
  const wording = useMemo(() => labelWording(format, t), [format, t]);
  const draw = useMemo(() => figureCache(sheet, wording), [sheet, wording]);
  const drawn = useMemo(() => shownMarks(layers, marks, page).map(draw), [layers, marks, page, draw]);
  const hand = { tool, color: PLAN_INKS[ink], page: sheet, drawn, measurement };
  const { nib, prompt, handleStroke } = usePlanTools(session, hand, wording);
  const hint = tool === 'pen' || tool === 'line' || tool === 'arrow' || tool === 'rect' ? 'draw' : tool;

  const closePanel = (): void => setPanel(null);
  const pickUp = (next: PlanTool): void => {
    setTool(next);
    setHinting(true);
  };

  return (
    <View testID="plan-editor-screen" style={styles.screen}>
      <EditorHeader session={session} ink={ink} onOpen={setPanel} />
      <CanvasRoom
        plan={plan}
        page={page}
        drawn={drawn}
        nib={nib}
        hint={hinting ? t(`planHint.${hint}`) : null}
        onTouch={() => setHinting(false)}
        onStroke={async (trail, view) => {
          if ((await handleStroke(trail, view)) && tool === 'attach') setTool('move');
        }}
      />
      <ToolTray tool={tool} onChoose={(next) => (next === 'attach' ? setPanel('measurements') : pickUp(next))} />

      {prompt && <PromptPanel session={session} prompt={prompt} onScaleSet={() => pickUp('measure')} />}
      {panel === 'layers' && <LayersPanel session={session} onClose={closePanel} />}
      {panel === 'export' && <ExportPanel session={session} wording={wording} onClose={closePanel} />}
      {panel === 'ink' && (
        <InkPanel
          ink={ink}
          onClose={closePanel}
          onChoose={(chosen) => {
            setInk(chosen);
            closePanel();
          }}
        />
      )}
      {panel === 'pages' && (
        <PagePanel
          total={plan.pages.length}
          onClose={closePanel}
          onChoose={(chosen) => {
            session.store.setState({ page: chosen });
            closePanel();
          }}
        />
      )}
      {panel === 'measurements' && (
        <SavedMeasurementPanel
          onClose={closePanel}
          onChoose={(chosen) => {
            setMeasurement(chosen);
            pickUp('attach');
            closePanel();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
