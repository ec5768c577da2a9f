import { describe, expect, it } from 'vitest';
import { FIXED_COLORS, PALETTES } from './palettes';

function luminance(color) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const share = parseInt(color.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a), luminance(b)) / Math.min(luminance(a), luminance(b));

describe.each(Object.entries(PALETTES))('the %s theme', (_, colors) => {
  const accents = [colors.blue, colors.green, colors.red, colors.amber];

  it('gives all text 7:1 on its ground', () => {
    const inks = [colors.text, colors.secondary, colors.hint, ...accents.map(({ text }) => text)];
    const pairs = [
      ...inks.flatMap((ink) => [colors.page, colors.card].map((ground) => [ink, ground])),
      ...accents.flatMap(({ text, tint, fill, onFill }) => [
        [text, tint],
        [colors.text, tint],
        [onFill, fill],
      ]),
      [FIXED_COLORS.white, colors.band],
      [FIXED_COLORS.softWhite, colors.feature],
    ];
    expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 7)).toEqual([]);
  });

  it('gives a control’s outline 3:1', () => {
    expect(contrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
