import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, FIXED_COLORS, GAP, type GlyphName } from '../../theme';
import { EDITOR_COLORS } from '../../theme/plan-editor';
import { Glyph, Tap, Txt, type TapProps } from '../base';

interface EditorKeyProps extends Omit<TapProps, 'children'> {
  icon: GlyphName;
  label: string;
  /** Shows the label as well as speaking it. */
  labelled?: boolean;
  lit?: boolean;
}

export function EditorKey({ icon, label, labelled, lit, style, ...rest }: EditorKeyProps): ReactElement {
  const color = lit ? FIXED_COLORS.black : FIXED_COLORS.white;
  return (
    <Tap aria-label={label} style={[styles.key, lit && styles.lit, style]} {...rest}>
      <Glyph name={icon} size={labelled ? 22 : 26} color={color} />
      {labelled && (
        <Txt kind="tag" style={[styles.label, { color }]}>
          {label}
        </Txt>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.xs,
    paddingHorizontal: GAP.sm,
    borderRadius: CORNER.control,
    backgroundColor: EDITOR_COLORS.key,
  },
  lit: { backgroundColor: FIXED_COLORS.signal },
  label: { flexShrink: 1 },
});
