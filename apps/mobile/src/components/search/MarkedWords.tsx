import type { MarkedText } from '@jobsite/shared/search';
import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native';
import { lookStyles, useLook } from '../../hooks/useLook';
import { MATCH_GROUND } from '../../theme/search-colors';
import { Txt } from '../base';

interface MarkedWordsProps extends ComponentProps<typeof Txt> {
  pieces: MarkedText;
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

/** Text with its matches highlighted. */
export function MarkedWords({ pieces, ...rest }: MarkedWordsProps): ReactElement | null {
  const { rightToLeft } = useLook();
  const styles = useStyles();
  if (pieces.length === 0) return null;
  // A record or an English name may run against the interface's direction, and must keep its own order.
  const isolated = rightToLeft !== pieces.some(({ text }) => RIGHT_TO_LEFT.test(text));

  return (
    <Txt {...rest}>
      {isolated && '\u2068'}
      {pieces.map(({ text, marked }, index) =>
        marked ? (
          <Text key={index} testID="match-text" style={styles.marked}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
      {isolated && '\u2069'}
    </Txt>
  );
}

// Only colours change, since another weight would break the joins between letters in some scripts.
const useStyles = lookStyles(({ colors, name }) => ({
  marked:
    name === 'light'
      ? { backgroundColor: MATCH_GROUND, color: colors.text }
      : { backgroundColor: colors.amber.fill, color: colors.amber.onFill },
}));
