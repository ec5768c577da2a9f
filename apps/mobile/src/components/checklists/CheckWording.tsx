import type { SiteCheck } from '@jobsite/shared/types';
import { showNumber } from '@jobsite/shared/units';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useText } from '../../hooks/useText';
import { GAP } from '../../theme';
import { Txt } from '../base';

/** A check's number and text. */
export function CheckWording({ check, index }: { check: SiteCheck; index: number }): ReactElement {
  const t = useText();
  const { locale } = useFormat();
  return (
    <View style={styles.row}>
      <Txt kind="label" tone="blue">
        {showNumber(index + 1, locale, 0)}
      </Txt>
      <View style={styles.words}>
        <Txt kind="label">{check.text}</Txt>
        {!check.required && (
          <Txt kind="caption" tone="hint">
            {t('checklist.optional')}
          </Txt>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: GAP.md }, words: { flex: 1 } });
