import { pointName, type Measurer, type MeasureState } from '@jobsite/shared/ar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../hooks/useText';
import { GAP } from '../../theme';
import { BottomPanel, GlyphButton, Panel, Txt } from '../base';
import { OutlineFigureList } from './OutlineFigureList';

interface DetailsPanelProps {
  measurer: Measurer;
  state: MeasureState;
  onDeletePoint: (index: number) => Promise<void>;
  onClose: () => void;
}

/** Every figure so far, and each point to move or delete. */
export function DetailsPanel({ measurer, state, onDeletePoint, onClose }: DetailsPanelProps): ReactElement {
  const t = useText();
  const { outline, phase } = state;

  const handleMove = (index: number): void => {
    measurer.run({ type: 'move', index });
    onClose();
  };

  const handleDelete = (index: number): void => {
    onClose();
    void onDeletePoint(index);
  };

  return (
    <BottomPanel title={t('ar.details')} testID="ar-details-panel" onClose={onClose}>
      <OutlineFigureList outline={outline} />
      {phase !== 'detached' && (
        <Panel style={styles.points}>
          {outline.points.map((_, index) => {
            const point = pointName(index);
            return (
              <View key={point} style={styles.row}>
                <Txt kind="label" style={styles.name}>
                  {t('ar.point', { point })}
                </Txt>
                <GlyphButton
                  icon="cursor-move"
                  tone="blue"
                  label={t('ar.movePoint', { point })}
                  testID={`ar-move-${index}-btn`}
                  onPress={() => handleMove(index)}
                />
                <GlyphButton
                  icon="trash-can-outline"
                  tone="red"
                  label={t('ar.deletePoint', { point })}
                  testID={`ar-delete-${index}-btn`}
                  onPress={() => handleDelete(index)}
                />
              </View>
            );
          })}
        </Panel>
      )}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  points: { gap: GAP.xs, paddingVertical: GAP.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.lg },
  name: { flex: 1 },
});
