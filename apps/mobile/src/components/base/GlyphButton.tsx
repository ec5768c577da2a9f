import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { GlyphName } from '../../theme';
import { Glyph } from './Glyph';
import { Tap, type TapProps } from './Tap';
import type { Tone } from './Txt';

interface GlyphButtonProps extends Omit<TapProps, 'children'> {
  icon: GlyphName;
  /** Spoken, not shown. */
  label: string;
  tone?: Tone;
}

export function GlyphButton({ icon, label, tone = 'text', style, ...rest }: GlyphButtonProps): ReactElement {
  return (
    <Tap aria-label={label} style={[styles.button, style]} {...rest}>
      <Glyph name={icon} tone={tone} size={28} />
    </Tap>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
