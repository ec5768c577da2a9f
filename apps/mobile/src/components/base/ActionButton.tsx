import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useBusy } from '../../hooks/useBusy';
import { lookStyles, useLook } from '../../hooks/useLook';
import { CORNER, GAP, TOUCH, type Accent, type GlyphName } from '../../theme';
import { Glyph } from './Glyph';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

interface ActionButtonProps extends Omit<TapProps, 'onPress' | 'children'> {
  label: string;
  icon?: GlyphName;
  /** Filled is the screen's main action. */
  kind?: 'filled' | 'outline' | 'plain';
  accent?: Accent;
  /** While a promise that it returns is pending, the button spins and ignores taps. */
  onPress: () => unknown;
}

export function ActionButton(props: ActionButtonProps): ReactElement {
  const { label, icon, kind = 'filled', accent = 'blue', onPress, style, ...rest } = props;
  const { fill, onFill, text } = useLook().colors[accent];
  const styles = useStyles();
  const [busy, run] = useBusy();
  const color = kind === 'filled' ? onFill : text;

  return (
    <Tap
      aria-busy={busy}
      onPress={() => run(onPress)}
      style={[
        styles.button,
        styles[kind],
        kind === 'filled' ? { backgroundColor: fill } : { borderColor: text },
        style,
      ]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Glyph name={icon} color={color} />}
      <Txt kind={kind === 'filled' ? 'lead' : 'label'} centered style={[styles.label, { color }]}>
        {label}
      </Txt>
    </Tap>
  );
}

const useStyles = lookStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.sm,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.sm,
    borderRadius: CORNER.control,
  },
  filled: { minHeight: TOUCH.main },
  outline: { minHeight: TOUCH.main, borderWidth: 2, backgroundColor: colors.card },
  plain: { paddingHorizontal: GAP.sm },
  label: { flexShrink: 1 },
}));
