import { DEGREE, perspective, subtract, turnFromYawPitch, yawPitchOf, type Lens } from '../ar';
import type { ArPose } from '../ports';
import { BENCH, CRATE, PRACTICE_POINTS, RAMP, ROOM, SHELVES, type Span } from './room-plan';

/** Where the person stands, in metres, and where they look, in radians. */
export interface Viewpoint {
  x: number;
  z: number;
  yaw: number;
  pitch: number;
}

export type WalkDirection = 'forward' | 'back' | 'left' | 'right';

const PHONE_HEIGHT = 1.45;
/** The angle across the viewport's longer side: wider than a phone's camera, to show more of the room. */
const FIELD_OF_VIEW = 84 * DEGREE;
const ELBOW_ROOM = 0.25;
const BEARINGS: Record<WalkDirection, number> = { forward: 0, left: 90, back: 180, right: -90 };

export const OPENING_VIEWPOINT: Viewpoint = {
  x: 0,
  z: 1.3,
  ...yawPitchOf(subtract(PRACTICE_POINTS.matFarLeft, [0, PHONE_HEIGHT, 1.3])),
};

export function cameraAt({ x, z, yaw, pitch }: Viewpoint): ArPose {
  return { p: [x, PHONE_HEIGHT, z], q: turnFromYawPitch(yaw, pitch) };
}

/** In the viewport's units. */
export function focalLength({ width, height }: Lens['viewport']): number {
  return Math.max(width, height) / 2 / Math.tan(FIELD_OF_VIEW / 2);
}

export function lensAt(viewpoint: Viewpoint, viewport: Lens['viewport']): Lens {
  const vertical = 2 * Math.atan(viewport.height / 2 / focalLength(viewport));
  return { camera: cameraAt(viewpoint), projection: perspective(vertical, viewport.width / viewport.height), viewport };
}

const within = ([from, to]: Span, value: number, margin: number) => value > from - margin && value < to + margin;

function canStand(x: number, z: number): boolean {
  const inRoom = within(ROOM.x, x, -ELBOW_ROOM) && within(ROOM.z, z, -ELBOW_ROOM);
  const furniture = [BENCH, SHELVES, RAMP, CRATE];
  return inRoom && !furniture.some((thing) => within(thing.x, x, ELBOW_ROOM) && within(thing.z, z, ELBOW_ROOM));
}

/** Slides along a wall or a piece of furniture, and never passes through. `metres` is at most one step. */
export function walked(from: Viewpoint, direction: WalkDirection, metres: number): Viewpoint {
  const bearing = from.yaw + BEARINGS[direction] * DEGREE;
  const wantedX = from.x - Math.sin(bearing) * metres;
  const wantedZ = from.z - Math.cos(bearing) * metres;
  const x = canStand(wantedX, from.z) ? wantedX : from.x;
  return { ...from, x, z: canStand(x, wantedZ) ? wantedZ : from.z };
}
