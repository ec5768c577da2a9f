import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { lookStyles, useLook } from '../../hooks/useLook';
import type { Accent, GlyphName } from '../../theme';
import { toneColor, type Tone } from './Txt';

interface GlyphProps {
  name: GlyphName;
  size?: number;
  tone?: Tone;
  /** Instead of a tone. */
  color?: string;
}

const POINTS_ALONG_TEXT = /^(chevron|arrow)-(left|right)$/;

/** An icon. It says nothing to a screen reader: the control around it does. */
export function Glyph({ name, size = 24, tone = 'text', color }: GlyphProps): ReactElement {
  const { colors, rightToLeft } = useLook();
  const styles = useStyles();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? toneColor(colors, tone)}
      style={rightToLeft && POINTS_ALONG_TEXT.test(name) && styles.mirrored}
    />
  );
}

/** An icon on a disc tinted in its accent. */
export function GlyphDisc({ name, accent = 'blue' }: { name: GlyphName; accent?: Accent }): ReactElement {
  const { colors } = useLook();
  const styles = useStyles();
  return (
    <View style={[styles.disc, { backgroundColor: colors[accent].tint }]}>
      <Glyph name={name} tone={accent} size={26} />
    </View>
  );
}

const useStyles = lookStyles(() => ({
  mirrored: { transform: [{ scaleX: -1 }] },
  disc: { width: 44, height: 44, borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
}));
