import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, CORNER, FIXED_COLORS, GAP, type GlyphName } from '../../theme';
import { Glyph } from './Glyph';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

/** A dark tray of big buttons, under the thumb. */
export function ToolDock({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.tray, { paddingBottom: insets.bottom + GAP.md }]}>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

interface DockKeyProps extends Omit<TapProps, 'children'> {
  icon: GlyphName;
  label: string;
  /** Yellow: the main action, or a switch that is on. */
  lit?: boolean;
}

export function DockKey({ icon, label, lit, style, ...rest }: DockKeyProps): ReactElement {
  const color = lit ? FIXED_COLORS.black : FIXED_COLORS.white;
  return (
    <Tap style={[styles.key, lit && styles.lit, style]} {...rest}>
      <Glyph name={icon} size={30} color={color} />
      <Txt kind="tag" centered style={[styles.label, { color }]}>
        {label}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tray: {
    backgroundColor: FIXED_COLORS.tray,
    padding: GAP.md,
    borderTopStartRadius: CORNER.round,
    borderTopEndRadius: CORNER.round,
  },
  // A key is as wide as its longest word needs, so long labels move a key to the next row rather than break.
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GAP.sm,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
  },
  key: {
    flexGrow: 1,
    minWidth: 72,
    maxWidth: '100%',
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
    borderRadius: CORNER.card,
    backgroundColor: FIXED_COLORS.trayButton,
  },
  lit: { backgroundColor: FIXED_COLORS.signal },
  label: { maxWidth: '100%' },
});
