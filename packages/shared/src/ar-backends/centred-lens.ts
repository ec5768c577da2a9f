import { multiplyTurns, normalize, rotate, turnFromYawPitch, yawPitchOf, type Lens } from '../ar';
import type { Vec3 } from '../ports';

const AXES: readonly Vec3[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

/** The ray through the middle of the viewport, in the camera's own coordinates. */
export function crosshairRay(projection: readonly number[]): Vec3 {
  return normalize([projection[8] / projection[0], projection[9] / projection[5], -1]);
}

/**
 * A real camera's axis misses the middle of its picture by some tenths of a degree, which is a centimetre at two
 * metres. This turns the camera to look through the crosshair, and changes the projection to give the same picture.
 */
export function centreLens({ camera, projection: m, viewport }: Lens): Lens {
  const { yaw, pitch } = yawPitchOf(crosshairRay(m));
  const turn = turnFromYawPitch(yaw, pitch);
  const columns = AXES.flatMap((axis) => {
    const v = rotate(turn, axis);
    return [0, 1, 2, 3].map((row) => m[row] * v[0] + m[4 + row] * v[1] + m[8 + row] * v[2]);
  });
  return {
    camera: { p: camera.p, q: multiplyTurns(camera.q, turn) },
    projection: columns.concat(m.slice(12)),
    viewport,
  };
}
