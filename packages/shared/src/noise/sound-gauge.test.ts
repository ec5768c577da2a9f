import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { SoundBlock } from '../ports';
import { FakeMicrophone, tone } from './fake-microphone';
import { shownLevel } from './levels';
import { SoundGauge } from './sound-gauge';

// prettier-ignore
const A_TABLE = [
  [31.5, -39.4], [63, -26.2], [125, -16.1], [250, -8.6], [500, -3.2], [1000, 0], [2000, 1.2], [4000, 1], [8000, -1.1],
];

function levelsOf(...blocks: SoundBlock[]) {
  const gauge = new SoundGauge(new FakeMicrophone().fullScaleDb);
  for (const block of blocks) gauge.add(block);
  return gauge.levels!;
}

describe.each([44_100, 48_000])('A-weighting at %i samples a second', (rate) => {
  it.each(A_TABLE)('weights %d Hz by %d dB, within 0.2', (hertz, weight) => {
    expect(Math.abs(levelsOf(tone(90, 2, hertz, rate)).average.db - 90 - weight)).toBeLessThan(0.2);
  });
});

describe('a run', () => {
  it.each([8000, 16_000, 22_050, 96_000])('also works at %i samples a second', (rate) => {
    expect(levelsOf(tone(90, 1, 2000, rate)).live.db).toBeCloseTo(91.2, 0);
  });

  it('averages energy: 60 and 90 dB give 87', () => {
    const { live, min, max, average } = levelsOf(tone(60, 2.5), tone(90, 2));
    expect([live, min, max, average].map(({ db }) => Number(db.toFixed(1)))).toEqual([90, 60, 90, 87]);
  });

  it('gives the same levels however the sound is cut into blocks', () => {
    const { samples, sampleRate } = tone(70, 1, 125);
    const whole = levelsOf({ samples, sampleRate });
    fc.assert(
      fc.property(fc.integer({ min: 100, max: 20_000 }), (size) => {
        const blocks = Array.from({ length: Math.ceil(samples.length / size) }, (_, index) => ({
          samples: samples.subarray(index * size, (index + 1) * size),
          sampleRate,
        }));
        expect(levelsOf(...blocks).average.db).toBeCloseTo(whole.average.db, 6);
      }),
      { seed: 6, numRuns: 20 },
    );
  });

  it('leaves out the tap that started it', () => {
    expect(levelsOf(tone(100, 0.25), tone(50, 1)).max.db).toBeCloseTo(50, 0);
  });

  it('marks the highest level and the average as "at least" once the microphone has clipped', () => {
    const { live, min, max, average } = levelsOf(tone(70, 1), tone(130, 0.25), tone(70, 1));
    expect([live, min, max, average].map(({ atLeast }) => atLeast)).toEqual([false, false, true, true]);
  });

  it('takes no level from exact silence or from samples that are not numbers', () => {
    expect(levelsOf(tone(-Infinity, 1), tone(NaN, 1))).toBeNull();
    expect(levelsOf(tone(70, 1), tone(NaN, 1), tone(70, 1)).average.db).toBeCloseTo(70, 1);
  });

  it('is clamped to 30–120 dB only for showing, after the offset', () => {
    const { average } = levelsOf(tone(20, 1));
    expect(shownLevel(average, 0).db).toBe(30);
    expect(shownLevel(average, 15).db).toBeCloseTo(35, 1);
    expect(shownLevel({ db: 110, atLeast: false }, 15)).toEqual({ db: 120, atLeast: true });
  });
});
