import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { lookStyles } from '../../hooks/useLook';
import { GAP } from '../../theme';
import { Txt } from './Txt';

/** A card that spaces its children, under a title if it has one. */
export function Panel({ title, style, children, ...rest }: ViewProps & { title?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]} {...rest}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      {children}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Txt kind="lead" role="heading">
      {children}
    </Txt>
  );
}

/** A name and its figure, side by side while they fit. */
export function FigureRow({ label, value, testID }: { label: string; value: string; testID?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.figure}>
      <Txt tone="secondary" style={styles.shrinks}>
        {label}
      </Txt>
      <Txt kind="lead" testID={testID} style={styles.shrinks}>
        {value}
      </Txt>
    </View>
  );
}

const useStyles = lookStyles(({ card }) => ({
  panel: { ...card, padding: GAP.lg, gap: GAP.md },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP.md,
  },
  shrinks: { flexShrink: 1 },
}));
