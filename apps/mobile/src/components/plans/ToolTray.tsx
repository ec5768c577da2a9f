import type { PlanTool } from '@jobsite/shared/plans';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buzz } from '../../device/haptics';
import { useText } from '../../hooks/useText';
import { GAP, TOUCH, type GlyphName } from '../../theme';
import { EDITOR_COLORS } from '../../theme/plan-editor';
import { EditorKey } from './EditorKey';

const ICONS: Record<PlanTool, GlyphName> = {
  move: 'hand-back-right-outline',
  pen: 'draw',
  line: 'vector-line',
  arrow: 'arrow-top-right',
  rect: 'rectangle-outline',
  text: 'format-text',
  eraser: 'eraser',
  measure: 'ruler',
  scale: 'arrow-expand-horizontal',
  attach: 'tape-measure',
};
const DRAWING_TOOLS: PlanTool[] = ['move', 'pen', 'line', 'arrow', 'rect', 'text', 'eraser'];
// No icon explains these, so they carry their names.
const MEASURING_TOOLS: PlanTool[] = ['measure', 'scale', 'attach'];

export function ToolTray({ tool, onChoose }: { tool: PlanTool; onChoose: (tool: PlanTool) => void }): ReactElement {
  const t = useText();
  const insets = useSafeAreaInsets();

  const row = (tools: PlanTool[], labelled: boolean): ReactElement => (
    <View style={styles.row}>
      {tools.map((each) => (
        <EditorKey
          key={each}
          role="radio"
          aria-checked={each === tool}
          icon={ICONS[each]}
          label={t(`planTool.${each}`)}
          labelled={labelled}
          lit={each === tool}
          testID={`tool-${each}-btn`}
          style={styles.key}
          onPress={() => {
            buzz('choice');
            onChoose(each);
          }}
        />
      ))}
    </View>
  );

  return (
    <View role="radiogroup" style={[styles.tray, { paddingBottom: insets.bottom + GAP.sm }]}>
      {row(DRAWING_TOOLS, false)}
      {row(MEASURING_TOOLS, true)}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { gap: GAP.xs, paddingTop: GAP.sm, paddingHorizontal: GAP.xs, backgroundColor: EDITOR_COLORS.bar },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  key: { flexGrow: 1, maxWidth: '100%', minHeight: TOUCH.least + GAP.xs },
});
