import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Platform } from 'react-native';

/** Latin, Cyrillic and Vietnamese. Other scripts come from the system. */
export const FONT_FILES = { InterMedium: Inter_500Medium, InterBold: Inter_700Bold };

// A phone falls back by itself. A browser needs to be told to, and in which weight.
export const FACES = Platform.select({
  web: {
    regular: { fontFamily: 'InterMedium, system-ui, sans-serif' },
    bold: { fontFamily: 'InterBold, system-ui, sans-serif', fontWeight: '700' } as const,
  },
  default: { regular: { fontFamily: 'InterMedium' }, bold: { fontFamily: 'InterBold' } },
});

export const TEXT_KINDS = {
  caption: { size: 14, bold: false },
  tag: { size: 14, bold: true },
  body: { size: 16, bold: false },
  label: { size: 16, bold: true },
  lead: { size: 18, bold: true },
  heading: { size: 22, bold: true },
  title: { size: 27, bold: true },
  reading: { size: 56, bold: true },
};
export type TextKind = keyof typeof TEXT_KINDS;
