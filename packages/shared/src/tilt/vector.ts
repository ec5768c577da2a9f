import type { UpVector } from '../types';

export const DEGREES = 180 / Math.PI;

export function dot(a: UpVector, b: UpVector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function sizeOf(a: UpVector): number {
  return Math.hypot(a.x, a.y, a.z);
}

/** `a` times `aTimes` plus `b` times `bTimes`. */
export function blend(a: UpVector, aTimes: number, b: UpVector, bTimes: number): UpVector {
  return { x: a.x * aTimes + b.x * bTimes, y: a.y * aTimes + b.y * bTimes, z: a.z * aTimes + b.z * bTimes };
}

export function direction(a: UpVector): UpVector {
  return blend(a, 1 / sizeOf(a), a, 0);
}

/** Between two directions. Unlike an arc cosine, this stays exact near 0° and 180°. */
export function degreesBetween(a: UpVector, b: UpVector): number {
  return 2 * Math.atan2(sizeOf(blend(a, 1, b, -1)), sizeOf(blend(a, 1, b, 1))) * DEGREES;
}

/** How far one of the phone's axes points above the horizon. */
export function elevation(up: UpVector, axis: UpVector): number {
  return 90 - degreesBetween(up, axis);
}

/** Turns `a` by the shortest turn that takes the direction `from` to the direction `to`: two reflections. */
export function turned(a: UpVector, from: UpVector, to: UpVector): UpVector {
  const halfway = direction(blend(from, 1, to, 1));
  const mirrored = blend(a, 1, halfway, -2 * dot(a, halfway));
  return blend(mirrored, 1, to, -2 * dot(mirrored, to));
}
