import { showDate } from '@jobsite/shared/i18n';
import { currentDay, daysAfter } from '@jobsite/shared/timesheet';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { lookStyles } from '../../hooks/useLook';
import { useText } from '../../hooks/useText';
import { CORNER, GAP, TOUCH } from '../../theme';
import { Glyph, GlyphButton, Tap, Txt } from '../base';
import { MonthPanel } from './MonthPanel';

interface DayFieldProps {
  label: string;
  /** `YYYY-MM-DD`, or empty for none yet. */
  day: string;
  onChange: (day: string) => void;
  error?: string;
  /** The buttons get `<testID>-btn`, `<testID>-earlier-btn` and `<testID>-later-btn`. */
  testID: string;
}

/** A day, chosen without typing: a step either way, or a calendar. */
export function DayField({ label, day, onChange, error, testID }: DayFieldProps): ReactElement {
  const t = useText();
  const { locale } = useFormat();
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const from = day || currentDay();
  const shownDay = day ? showDate(day, locale) : '–';

  const handleOpen = (): void => {
    Keyboard.dismiss();
    setChoosing(true);
  };
  const handleChoose = (chosen: string): void => {
    setChoosing(false);
    onChange(chosen);
  };

  return (
    <View style={styles.field}>
      <Txt kind="label">{label}</Txt>
      <View style={[styles.frame, !!error && styles.wrong]}>
        <GlyphButton
          icon="chevron-left"
          label={t('calendar.dayBefore')}
          testID={`${testID}-earlier-btn`}
          style={styles.step}
          onPress={() => onChange(daysAfter(from, -1))}
        />
        <Tap aria-label={`${label}: ${shownDay}`} testID={`${testID}-btn`} style={styles.day} onPress={handleOpen}>
          <Glyph name="calendar-month" tone="blue" />
          <Txt kind="lead" tone="blue" centered style={styles.shrinks}>
            {shownDay}
          </Txt>
        </Tap>
        <GlyphButton
          icon="chevron-right"
          label={t('calendar.dayAfter')}
          testID={`${testID}-later-btn`}
          style={styles.step}
          onPress={() => onChange(daysAfter(from, 1))}
        />
      </View>
      {!!error && (
        <Txt kind="tag" tone="red" role="alert" testID={`${testID}-error-text`}>
          {error}
        </Txt>
      )}
      {choosing && <MonthPanel title={label} day={from} onChoose={handleChoose} onClose={() => setChoosing(false)} />}
    </View>
  );
}

const useStyles = lookStyles(({ colors, line }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    borderWidth: line,
    borderColor: colors.outline,
    borderRadius: CORNER.control,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: colors.red.fill },
  step: { width: TOUCH.main, minHeight: TOUCH.main },
  day: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP.sm },
  shrinks: { flexShrink: 1 },
}));
