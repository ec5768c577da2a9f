import { CHECK_RESULTS, type CheckResult } from '@jobsite/shared/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { buzz } from '../../device/haptics';
import { useLook } from '../../hooks/useLook';
import { useText } from '../../hooks/useText';
import { CORNER, GAP, TOUCH, type Accent, type GlyphName } from '../../theme';
import { Glyph, Tap, Txt } from '../base';

interface AnswerButtonsProps {
  /** The check's text, for a screen reader. */
  label: string;
  result: CheckResult | null;
  onChange: (result: CheckResult) => void;
}

export const RESULT_MARKS: Record<CheckResult, { accent: Accent; icon: GlyphName }> = {
  pass: { accent: 'green', icon: 'check-circle' },
  fail: { accent: 'red', icon: 'close-circle' },
  na: { accent: 'blue', icon: 'minus-circle' },
};

export function AnswerButtons({ label, result, onChange }: AnswerButtonsProps): ReactElement {
  const t = useText();
  const { colors } = useLook();

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {CHECK_RESULTS.map((option) => {
        const { accent, icon } = RESULT_MARKS[option];
        const { fill, onFill, text } = colors[accent];
        const chosen = option === result;
        const color = chosen ? onFill : text;
        return (
          <Tap
            key={option}
            role="radio"
            aria-checked={chosen}
            testID={`answer-${option}-btn`}
            style={[styles.answer, { borderColor: fill }, chosen && { backgroundColor: fill }]}
            onPress={() => {
              buzz('choice');
              onChange(option);
            }}
          >
            <Glyph name={chosen ? icon : 'circle-outline'} color={color} />
            <Txt kind="label" centered style={{ color }}>
              {t(`checklist.${option}`)}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // A long word moves its button to the next row rather than break.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
  answer: {
    flexGrow: 1,
    minWidth: 88,
    maxWidth: '100%',
    minHeight: TOUCH.answer,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GAP.xs,
    borderWidth: 2,
    borderRadius: CORNER.answer,
  },
});
