import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { loadTranslate } from '../i18n';
import { describeMeasurement, drawOverPicture, drawSketch } from '.';

const METRIC = { locale: 'en', units: 'metric' } as const;
const IMPERIAL = { locale: 'en', units: 'imperial' } as const;
const outlineOf = (places, closed = true) =>
  ({ mode: 'area', closed, points: places.map((p) => ({ p, errors: [] })) }) as const;
const ROOM = outlineOf([
  [0, 0, 0],
  [4, 0, 0],
  [4, 0, -3],
  [0, 0, -3],
]);
const saved = (fields) => ({ tool: 'ar', name: '', note: '', segments: [], unit: 'm', ...fields });
const texts = (svg) => [...svg.matchAll(/>([^<]+)<\/text>/g)].map(([, text]) => text);
const dots = (svg) => [...svg.matchAll(/cx="([^"]+)" cy="([^"]+)"/g)].map(([, x, y]) => [Number(x), Number(y)]);

describe('a measurement in words', async () => {
  const t = await loadTranslate('en');

  it('follows the units, and names itself after its tool', () => {
    const length = saved({ value: 1.6129, plusMinus: 0.031 });
    expect(describeMeasurement(length, METRIC, t)).toMatchObject({ title: 'AR Measure', summary: '1.61 m ±4 cm' });
    expect(describeMeasurement(length, IMPERIAL, t).summary).toBe('5′ 3 1/2″ ±1 1/4″');
  });

  it('marks practice, a clipped level and an uncertified meter', () => {
    expect(describeMeasurement(saved({ value: 1, practice: true }), METRIC, t).practice).toBe('Practice');
    const noise = saved({ tool: 'noise', unit: 'dBA', value: 101.4, segments: [60, 110], atLeast: true });
    const { value, rows, caveat } = describeMeasurement(noise, METRIC, t);
    expect([value, ...rows.map((row) => row.value)]).toEqual(['≥ 101 dB(A)', '60 dB(A)', '110 dB(A)']);
    expect(caveat).toContain('not a certified meter');
  });
});

describe('the sketch', () => {
  it('is to scale, with every side labelled', () => {
    const { svg } = drawSketch(ROOM, METRIC);
    const [a, b, c] = dots(svg);
    expect(Math.hypot(b[0] - a[0], b[1] - a[1]) / Math.hypot(c[0] - b[0], c[1] - b[1])).toBeCloseTo(4 / 3, 2);
    expect(texts(svg)).toEqual(['A', 'B', 'C', 'D', '4.00 m', '3.00 m', '4.00 m', '3.00 m']);
  });

  it('leaves out sides that end behind the camera', () => {
    const picture = { file: 'a.jpg', width: 720, height: 1280, points: [[100, 900], [600, 900], [600, 300], null] };
    expect(texts(drawOverPicture(ROOM, picture, METRIC).svg)).toEqual(['A', 'B', 'C', '4.00 m', '3.00 m']);
  });

  it('keeps any outline inside its frame', () => {
    const metres = fc.integer({ min: -3000, max: 3000 }).map((centimetres) => centimetres / 100);
    const places = fc.array(fc.tuple(metres, metres, metres), { minLength: 2, maxLength: 30 });
    fc.assert(
      fc.property(places, fc.boolean(), (points, closed) => {
        const { svg, aspect } = drawSketch(outlineOf(points, closed), IMPERIAL);
        expect(svg).not.toMatch(/NaN|Infinity/);
        for (const [x, y] of dots(svg)) expect(x > 0 && x < 360 && y > 0 && y < 360 / aspect).toBe(true);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
