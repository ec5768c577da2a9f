import { leftToRight } from '@jobsite/shared/i18n';
import { OFFSET_LIMIT_DB, type NoiseMeter } from '@jobsite/shared/noise';
import { showNumber } from '@jobsite/shared/units';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { lookStyles } from '../../hooks/useLook';
import { useText } from '../../hooks/useText';
import { tryWriting } from '../../stores/saving';
import { TOUCH } from '../../theme';
import { ActionButton, BottomPanel, DockKey, FigureRow, GlyphButton, Txt } from '../base';

interface NoiseOffsetKeyProps {
  meter: NoiseMeter;
  offsetDb: number;
  /** The live level, which the sheet would otherwise hide. */
  level: string;
}

export function showOffset(offsetDb: number, locale: string): string {
  return leftToRight(`${offsetDb > 0 ? '+' : ''}${showNumber(offsetDb, locale)}\u00a0dB`);
}

export function NoiseOffsetKey({ meter, offsetDb, level }: NoiseOffsetKeyProps): ReactElement {
  const t = useText();
  const { locale } = useFormat();
  const styles = useStyles();
  const [open, setOpen] = useState(false);

  const stepButton = (name: 'lower' | 'raise', byDb: number): ReactElement => (
    <GlyphButton
      icon={byDb > 0 ? 'plus' : 'minus'}
      tone="blue"
      label={t(`noise.${name}`)}
      testID={`offset-${name}-btn`}
      disabled={Math.abs(offsetDb + byDb) > OFFSET_LIMIT_DB}
      style={styles.step}
      onPress={() => tryWriting(() => meter.shiftOffset(byDb))}
    />
  );

  return (
    <>
      <DockKey icon="tune-vertical" label={t('tilt.calibrate')} testID="calibrate-btn" onPress={() => setOpen(true)} />
      {open && (
        <BottomPanel title={t('tilt.calibrate')} testID="offset-panel" onClose={() => setOpen(false)}>
          <Txt>{t('noise.offsetHint')}</Txt>
          <FigureRow label={t('toolName.noise')} value={level} />
          <View style={styles.row}>
            {stepButton('lower', -1)}
            <Txt kind="title" centered aria-live="polite" style={styles.offset}>
              {showOffset(offsetDb, locale)}
            </Txt>
            {stepButton('raise', 1)}
          </View>
          <ActionButton label={t('common.done')} testID="offset-done-btn" onPress={() => setOpen(false)} />
        </BottomPanel>
      )}
    </>
  );
}

const useStyles = lookStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  offset: { flex: 1 },
  step: {
    width: TOUCH.answer,
    height: TOUCH.answer,
    borderRadius: TOUCH.answer / 2,
    borderWidth: 2,
    borderColor: colors.blue.text,
    backgroundColor: colors.card,
  },
}));
