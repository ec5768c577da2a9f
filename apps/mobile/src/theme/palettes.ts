import type { ThemeName } from '@jobsite/shared/types';

export type Accent = 'blue' | 'green' | 'red' | 'amber';

interface AccentColors {
  fill: string;
  /** A label on the fill. */
  onFill: string;
  /** Text on the page, a card or the tint. */
  text: string;
  tint: string;
}

export interface Palette extends Record<Accent, AccentColors> {
  page: string;
  card: string;
  text: string;
  secondary: string;
  hint: string;
  outline: string;
  divider: string;
  /** The header band, and the deeper feature card. */
  band: string;
  feature: string;
}

const WHITE = '#ffffff';
const BLACK = '#000000';

export const PALETTES: Record<ThemeName, Palette> = {
  light: {
    page: '#f5f5f5',
    card: WHITE,
    text: '#262626',
    secondary: '#434343',
    hint: '#4f4f4f',
    outline: '#8c8c8c',
    divider: '#e4e4e4',
    band: '#003eb3',
    feature: '#001d66',
    blue: { fill: '#064bc4', onFill: WHITE, text: '#003eb3', tint: '#e6f4ff' },
    green: { fill: '#1b6402', onFill: WHITE, text: '#135200', tint: '#f0fbe4' },
    red: { fill: '#a8071a', onFill: WHITE, text: '#a00618', tint: '#fff1f0' },
    amber: { fill: '#faad14', onFill: BLACK, text: '#613400', tint: '#fff6d6' },
  },
  dark: {
    page: '#141414',
    card: '#1f1f1f',
    text: WHITE,
    secondary: '#d9d9d9',
    hint: '#bfbfbf',
    outline: '#737373',
    divider: '#383838',
    band: '#112545',
    feature: '#15325b',
    blue: { fill: '#44a0ea', onFill: BLACK, text: '#65b7f3', tint: '#111d2c' },
    green: { fill: '#6abe39', onFill: BLACK, text: '#7acb4a', tint: '#162312' },
    red: { fill: '#f37370', onFill: BLACK, text: '#f89f9a', tint: '#2a1215' },
    amber: { fill: '#e8b339', onFill: BLACK, text: '#e8b339', tint: '#2b2111' },
  },
  highVisibility: {
    page: WHITE,
    card: WHITE,
    text: BLACK,
    secondary: BLACK,
    hint: BLACK,
    outline: BLACK,
    divider: BLACK,
    band: BLACK,
    feature: '#003870',
    blue: { fill: '#0050a0', onFill: WHITE, text: '#003870', tint: WHITE },
    green: { fill: '#006400', onFill: WHITE, text: '#006400', tint: WHITE },
    red: { fill: '#a8071a', onFill: WHITE, text: '#a8071a', tint: WHITE },
    amber: { fill: '#fadb14', onFill: BLACK, text: '#613400', tint: WHITE },
  },
};

/** The same in every theme: what lies on the band, the dock or a camera picture. */
export const FIXED_COLORS = {
  white: WHITE,
  black: BLACK,
  softWhite: '#e6f0ff',
  signal: '#fadb14',
  tray: '#1a1a1a',
  trayButton: '#383838',
  /** Keeps white text at 7:1 over the brightest picture. */
  veil: 'rgba(0, 0, 0, 0.78)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  wash: 'rgba(255, 255, 255, 0.16)',
};
