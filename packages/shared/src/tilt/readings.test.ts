import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { UpVector } from '../types';
import { upFromAccelerometer, upFromOrientation } from './platform-axes';
import { runsAcrossSlope, TILT_RULES, type TiltTool } from './readings';
import { UpFilter } from './smoothing';
import { nearestStance, STANCES, TRUE_UP } from './stance';
import { DEGREES, degreesBetween } from './vector';

const sin = (degrees: number) => Math.sin(degrees / DEGREES);
const cos = (degrees: number) => Math.cos(degrees / DEGREES);
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const SEEDED = { seed: 6 };

function read(tool: TiltTool, up: UpVector, zero?: UpVector) {
  const stance = nearestStance(up, TILT_RULES[tool].stances);
  const angles = TILT_RULES[tool].read(up, stance, zero);
  return angles && { ...angles, stance };
}

/** Upright, turned anticlockwise in the screen's plane, in a plane that leans back. */
function standing(turn: number, leanBack = 0): UpVector {
  return { x: sin(turn) * cos(leanBack), y: cos(turn) * cos(leanBack), z: sin(leanBack) };
}

describe('six poses, each with the right side 5° high', () => {
  const [s, c] = [sin(5), cos(5)];
  // Written out as each platform reports it: iOS reads z = −1 on its back, and Android z = +1.
  const POSES = [
    { stance: 'back', ios: [-s, 0, -c], android: [s, 0, c], web: [0, -5] },
    { stance: 'screen', ios: [-s, 0, c], android: [s, 0, -c], web: [180, 5] },
    { stance: 'bottom', ios: [-s, -c, 0], android: [s, c, 0], web: [85, -90] },
    { stance: 'top', ios: [s, c, 0], android: [-s, -c, 0], web: [-95, -90] },
    { stance: 'left', ios: [-c, s, 0], android: [c, -s, 0], web: [-5, -90] },
    { stance: 'right', ios: [c, -s, 0], android: [-c, s, 0], web: [175, -90] },
  ];

  it.each(POSES)('sends the bubble to the high side with its $stance down', ({ stance, web, ...phones }) => {
    const ups = (['ios', 'android'] as const).map((platform) => {
      const [x, y, z] = phones[platform];
      return upFromAccelerometer({ x, y, z }, platform);
    });
    for (const up of [...ups, upFromOrientation(web[0], web[1])]) {
      expect(read('level', up)).toEqual({
        stance,
        angle: expect.closeTo(5),
        x: expect.closeTo(5),
        y: expect.closeTo(0),
      });
    }
  });
});

describe('level', () => {
  it('reads a raised top as positive Y', () => {
    expect(read('level', { x: 0, y: sin(3), z: cos(3) })?.y).toBeCloseTo(3);
  });

  it('reads only the edge that it stands on, however far the phone leans back', () => {
    const up = { x: sin(2), y: cos(2) * cos(30), z: cos(2) * sin(30) };
    expect(read('level', up)?.angle).toBeCloseTo(2);
  });

  it('reads the true angle from the surface that it was zeroed on', () => {
    const flat = fc.tuple(between(-25, 25), between(-25, 25)).map(([beta, gamma]) => upFromOrientation(beta, gamma));
    fc.assert(
      fc.property(flat, flat, (zero, up) => {
        expect(read('level', up, zero)?.angle).toBeCloseTo(degreesBetween(up, zero), 6);
      }),
      SEEDED,
    );
  });

  it('keeps the high side positive after zeroing', () => {
    expect(read('level', upFromOrientation(3, 0), upFromOrientation(1, 0))?.y).toBeCloseTo(2);
    expect(read('level', standing(-1), standing(2))?.x).toBeCloseTo(-3);
  });

  it('does not flicker between two stances near 45°', () => {
    expect(nearestStance(upFromOrientation(47, 0), STANCES, 'back')).toBe('back');
    expect(nearestStance(upFromOrientation(43, 0), STANCES, 'bottom')).toBe('bottom');
    expect(nearestStance(upFromOrientation(52, 0), STANCES, 'back')).toBe('bottom');
  });
});

describe('plumb', () => {
  it('gives the lean sideways, front to back and in all', () => {
    expect(read('plumb', standing(3, 4))).toMatchObject({
      angle: expect.closeTo(5, 1),
      x: expect.closeTo(3, 1),
      y: expect.closeTo(4),
    });
  });

  it('gives nothing while the phone lies down', () => {
    expect(read('plumb', TRUE_UP.back)).toBeNull();
    expect(read('plumb', TRUE_UP.left)).toBeNull();
  });
});

describe('protractor', () => {
  it('gives the turn between any two lines, also in a leaning plane', () => {
    fc.assert(
      fc.property(between(-180, 180), between(-179, 179), between(-60, 60), (first, turn, lean) => {
        expect(read('protractor', standing(first + turn, lean), standing(first, lean))?.x).toBeCloseTo(turn, 6);
      }),
      SEEDED,
    );
  });

  it('gives nothing while the phone lies flat', () => {
    expect(read('protractor', standing(40, 80))).toBeNull();
    expect(read('protractor', TRUE_UP.screen)).toBeNull();
  });
});

describe('slope', () => {
  it('reads along the long side from 0° to 90°, on its back, on its side or rolled between', () => {
    fc.assert(
      fc.property(between(-90, 90), between(-180, 180), (pitch, roll) => {
        expect(read('slope', upFromOrientation(pitch, roll))?.angle).toBeCloseTo(Math.abs(pitch), 6);
      }),
      SEEDED,
    );
  });

  it('never passes 90° after zeroing', () => {
    expect(read('slope', upFromOrientation(80, 0), upFromOrientation(-20, 0))?.angle).toBeCloseTo(80);
  });

  it('notices a phone that lies across the fall', () => {
    expect(runsAcrossSlope(read('slope', upFromOrientation(0, 10))!)).toBe(true);
    expect(runsAcrossSlope(read('slope', upFromOrientation(30, 2))!)).toBe(false);
    expect(runsAcrossSlope(read('slope', upFromOrientation(1, 80))!)).toBe(false);
  });
});

describe('the filter', () => {
  it.each([2, 5, 16, 60, 200])('settles a quarter turn to 0.1° within 0.5 s at %i samples a second', (rate) => {
    const filter = new UpFilter();
    let up = filter.add({ up: TRUE_UP.back, time: 0 });
    for (let index = 1; index <= Math.ceil(rate / 2); index++) {
      up = filter.add({ up: TRUE_UP.bottom, time: Math.min(0.5, index / rate) });
    }
    expect(degreesBetween(up!, TRUE_UP.bottom)).toBeLessThan(0.1);
  });

  it('cuts a 1° rattle to under a fifth', () => {
    const filter = new UpFilter();
    const ups = Array.from({ length: 100 }, (_, index) =>
      filter.add({ up: upFromOrientation(index % 2 ? 1 : -1, 0), time: index / 50 }),
    );
    expect(Math.max(...ups.slice(50).map((up) => degreesBetween(up!, TRUE_UP.back)))).toBeLessThan(0.2);
  });

  it('passes over free fall, knocks and samples that are not numbers', () => {
    const filter = new UpFilter();
    for (const z of [0, 4, NaN, Infinity]) expect(filter.add({ up: { x: 0, y: 0, z }, time: 0 })).toBeNull();
    expect(filter.add({ up: TRUE_UP.back, time: NaN })).toBeNull();
    expect(filter.add({ up: TRUE_UP.back, time: 1 })).toEqual(TRUE_UP.back);
  });
});
