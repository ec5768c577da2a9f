import type { OverlayColors } from '@jobsite/shared/ar';
import { FIXED_COLORS } from './palettes';

/** What is drawn over a camera picture. The same in every theme: the picture sets the ground, not the theme. */
export const AR_COLORS: OverlayColors = {
  line: FIXED_COLORS.signal,
  casing: FIXED_COLORS.black,
  live: FIXED_COLORS.white,
  snap: '#73e06b',
};

export const AR_WARNING = '#ffb74a';
