import type { Vec3 } from '../ports';
import { add, cross, dot, magnitude, normalize, ORIGIN, scale, subtract, UP } from './geometry';

export type FlatPoint = readonly [x: number, y: number];

export interface FlatShape {
  /** In metres, x to the right and y up: a wall stands upright, and a floor has its first side along x. */
  points: FlatPoint[];
  normal: Vec3;
  /** How far each point stands off the plane. */
  offsets: number[];
}

const longest = (vectors: Vec3[]): Vec3 => vectors.reduce((a, b) => (magnitude(b) > magnitude(a) ? b : a), ORIGIN);

function normalThrough(spokes: Vec3[]): Vec3 {
  const axis = longest(spokes);
  const widest = longest(spokes.map((spoke) => cross(axis, spoke)));
  if (magnitude(widest) < 1e-6) {
    // A straight line is seen from the side, so that its slope shows.
    const side = cross(subtract(spokes[spokes.length - 1], spokes[0]), UP);
    return magnitude(side) > 1e-6 ? normalize(side) : [0, 0, 1];
  }
  // Every triangle about the centre has its say. They are turned to agree, or a crossed outline would cancel out.
  const sum = spokes.reduce((total, spoke, index) => {
    const triangle = cross(spoke, spokes[(index + 1) % spokes.length]);
    return add(total, scale(triangle, dot(triangle, widest) < 0 ? -1 : 1));
  }, ORIGIN);
  return normalize(scale(sum, sum[1] < 0 ? -1 : 1));
}

/** Lays one or more points out on the plane that fits them. */
export function flattenPoints(places: readonly Vec3[]): FlatShape {
  const centre = scale(places.reduce(add, ORIGIN), 1 / places.length);
  const spokes = places.map((place) => subtract(place, centre));
  let normal = normalThrough(spokes);
  const firstSide = subtract(places[1] ?? places[0], places[0]);
  const lying = normal[1] > 0.9;
  // Nothing says which side of a wall the person stood on; most people measure from left to right.
  if (!lying && dot(cross(UP, normal), firstSide) < 0) normal = scale(normal, -1);
  const right = normalize(lying ? cross(cross(normal, firstSide), normal) : cross(UP, normal));
  const up = cross(normal, right);
  return {
    points: spokes.map((spoke) => [dot(spoke, right), dot(spoke, up)]),
    normal,
    offsets: spokes.map((spoke) => dot(spoke, normal)),
  };
}

/** Positive when a → b → c turns left. */
export function turnOf(a: FlatPoint, b: FlatPoint, c: FlatPoint): number {
  return (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);
}

/** Positive when the points run anticlockwise. */
export function signedArea(points: readonly FlatPoint[]): number {
  return points.reduce((sum, point, index) => sum + turnOf([0, 0], point, points[(index + 1) % points.length]), 0) / 2;
}

/** Sides nearer than this, in metres, touch. */
const TOUCH = 1e-4;

function sidesMeet(a: FlatPoint, b: FlatPoint, c: FlatPoint, d: FlatPoint): boolean {
  for (let axis = 0; axis < 2; axis++) {
    if (Math.max(a[axis], b[axis]) + TOUCH < Math.min(c[axis], d[axis])) return false;
    if (Math.max(c[axis], d[axis]) + TOUCH < Math.min(a[axis], b[axis])) return false;
  }
  return turnOf(a, b, c) * turnOf(a, b, d) <= TOUCH ** 3 && turnOf(c, d, a) * turnOf(c, d, b) <= TOUCH ** 3;
}

/** Whether two sides of a closed outline that are not neighbours cross or touch. */
export function crossesItself(points: readonly FlatPoint[]): boolean {
  const count = points.length;
  for (let i = 0; i < count; i++) {
    for (let j = i + 2; j < (i === 0 ? count - 1 : count); j++) {
      if (sidesMeet(points[i], points[i + 1], points[j], points[(j + 1) % count])) return true;
    }
  }
  return false;
}
