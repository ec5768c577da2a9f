import type { FigureText } from '@jobsite/shared/ar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../theme';
import { Txt } from '../base';

interface DoubtRowProps {
  label: string;
  figure: FigureText;
  /** A part of the row above it. */
  minor?: boolean;
  testID?: string;
}

/** A name, its figure and its ±, side by side while they fit. */
export function DoubtRow({ label, figure, minor, testID }: DoubtRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Txt kind={minor ? 'caption' : 'label'} tone={minor ? 'secondary' : 'text'} style={styles.label}>
        {label}
      </Txt>
      <Txt kind={minor ? 'tag' : 'lead'} testID={testID} style={styles.shrinks}>
        {figure.value}
      </Txt>
      <Txt kind="caption" tone="secondary">
        {figure.plusMinus}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: GAP.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  shrinks: { flexShrink: 1 },
});
