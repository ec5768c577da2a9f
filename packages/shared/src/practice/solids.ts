import { cross, dot, normalize, subtract } from '../ar';
import type { Vec3 } from '../ports';
import type { Extent, Span } from './room-plan';

export type Polygon = readonly Vec3[];

/** Flat polygons of one colour, painted on a face. */
export interface Paint {
  color: string;
  opacity: number;
  polygons: readonly Polygon[];
}

/** Convex, with its corners anticlockwise as seen from the side that shows. */
export interface Face {
  corners: Polygon;
  normal: Vec3;
  /** Bottom coat first. */
  coats: readonly Paint[];
}

/** Convex, so its faces never hide one another. */
export type Solid = readonly Face[];

export const paint = (color: string, polygons: readonly Polygon[], opacity = 1): Paint => ({
  color,
  opacity,
  polygons,
});

/** Places a flat drawing's (across, up) in the room. */
export type Surface = (across: number, up: number) => Vec3;

export function rectangle(on: Surface, [left, right]: Span, [bottom, top]: Span): Polygon {
  return [on(left, bottom), on(right, bottom), on(right, top), on(left, top)];
}

export function disc(on: Surface, across: number, up: number, radius: number): Polygon {
  return Array.from({ length: 12 }, (_, i) =>
    on(across + radius * Math.cos((i * Math.PI) / 6), up + radius * Math.sin((i * Math.PI) / 6)),
  );
}

/** From a list of across, up, across, up… */
export function outline(on: Surface, numbers: readonly number[]): Polygon {
  return Array.from({ length: numbers.length / 2 }, (_, i) => on(numbers[2 * i], numbers[2 * i + 1]));
}

export const grown = ([from, to]: Span, by: number): Span => [from - by, to + by];

const TOWARDS_LIGHT = normalize([-0.25, 0.85, 0.5]);

function shade(color: string, normal: Vec3): string {
  const brightness = 0.8 + 0.24 * dot(normal, TOWARDS_LIGHT);
  const channel = (at: number) => Math.min(255, Math.round(parseInt(color.slice(at, at + 2), 16) * brightness));
  return `rgb(${channel(1)},${channel(3)},${channel(5)})`;
}

/** A face with its coats as given, unshaded. */
export function paintedFace(corners: Polygon, color: string, details: readonly Paint[] = []): Face {
  const normal = normalize(cross(subtract(corners[1], corners[0]), subtract(corners[2], corners[1])));
  return { corners, normal, coats: [paint(color, [corners]), ...details] };
}

function litFace(corners: Polygon, color: string, details?: readonly Paint[]): Face {
  const face = paintedFace(corners, color, details);
  return { ...face, coats: face.coats.map((coat) => ({ ...coat, color: shade(coat.color, face.normal) })) };
}

export type Side = 'top' | 'bottom' | 'front' | 'back' | 'left' | 'right';

/** Each side's corners as seen from outside. The front looks along +Z. */
export function sidesOf({ x: [x0, x1], y: [y0, y1], z: [z0, z1] }: Extent): Record<Side, Polygon> {
  return {
    top: rectangle((x, z) => [x, y1, z], [x0, x1], [z1, z0]),
    bottom: rectangle((x, z) => [x, y0, z], [x0, x1], [z0, z1]),
    front: rectangle((x, y) => [x, y, z1], [x0, x1], [y0, y1]),
    back: rectangle((x, y) => [x, y, z0], [x1, x0], [y0, y1]),
    left: rectangle((z, y) => [x0, y, z], [z0, z1], [y0, y1]),
    right: rectangle((z, y) => [x1, y, z], [z1, z0], [y0, y1]),
  };
}

export function box(extent: Extent, color: string, details: Partial<Record<Side, readonly Paint[]>> = {}): Solid {
  return Object.entries(sidesOf(extent)).map(([side, corners]) => litFace(corners, color, details[side as Side]));
}

/** A box cut along its diagonal, rising towards −Z. */
export function wedge(extent: Extent, color: string, onSlope: readonly Paint[]): Solid {
  const { back, front, bottom } = sidesOf(extent);
  const [backRight, backLeft, topLeft, topRight] = back;
  const [footLeft, footRight] = front;
  return [
    litFace([footLeft, footRight, topRight, topLeft], color, onSlope),
    litFace([footRight, backRight, topRight], color),
    litFace([backLeft, footLeft, topLeft], color),
    litFace(back, color),
    litFace(bottom, color),
  ];
}

/** Positive on the side that shows. */
export const heightAbove = (face: Face, point: Vec3): number => dot(face.normal, subtract(point, face.corners[0]));
