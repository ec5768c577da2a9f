import { OFFSET_LIMIT_DB, type NoiseMeter } from '@jobsite/shared/noise';
import { leftToRight } from '@jobsite/shared/i18n';
import { showNumber } from '@jobsite/shared/units';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useText } from '../../hooks/useText';
import { tryWriting } from '../../stores/saving';
import { GlyphButton, Panel, Txt } from '../base';

export function NoiseOffset({ meter, offsetDb }: { meter: NoiseMeter; offsetDb: number }): ReactElement {
  const t = useText();
  const { locale } = useFormat();
  const offset = leftToRight(`${offsetDb > 0 ? '+' : ''}${showNumber(offsetDb, locale)}\u00a0dB`);

  const stepButton = (name: 'lower' | 'raise', byDb: number): ReactElement => (
    <GlyphButton
      icon={byDb > 0 ? 'plus-circle' : 'minus-circle'}
      tone="blue"
      label={t(`noise.${name}`)}
      testID={`offset-${name}-btn`}
      disabled={Math.abs(offsetDb + byDb) > OFFSET_LIMIT_DB}
      onPress={() => tryWriting(() => meter.shiftOffset(byDb))}
    />
  );

  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        {stepButton('lower', -1)}
        <Txt kind="label" centered aria-live="polite" testID="offset-text" style={styles.offset}>
          {t('noise.offset', { offset })}
        </Txt>
        {stepButton('raise', 1)}
      </View>
      <Txt kind="caption" tone="secondary" centered>
        {t('noise.offsetHint')}
      </Txt>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  offset: { flex: 1 },
});
