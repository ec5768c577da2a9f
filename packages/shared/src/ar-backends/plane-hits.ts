import { along, distance, distanceOutside, dot, forwardOf, normalOf, rangeToPlane, toLocal } from '../ar';
import type { ArHit, ArPlane, ArPose } from '../ports';

/** Where the crosshair's ray meets each plane that faces the camera, inside its polygon or beyond it. */
export function hitsOnPlanes(planes: readonly ArPlane[], camera: ArPose): ArHit[] {
  const ray = forwardOf(camera);
  const hits: ArHit[] = [];
  for (const { id, pose, polygon } of planes) {
    const normal = normalOf(pose);
    const range = dot(normal, ray) < 0 ? rangeToPlane(camera.p, ray, pose.p, normal) : null;
    if (range === null) continue;
    const p = along(camera.p, ray, range);
    const local = toLocal(pose, p);
    const kind = distanceOutside(polygon, local[0], local[2]) === 0 ? 'plane' : 'planeExtended';
    hits.push({ kind, p, normal, planeId: id });
  }
  return hits;
}

export function nearestFirst(hits: readonly ArHit[], camera: ArPose): ArHit[] {
  return [...hits].sort((a, b) => distance(a.p, camera.p) - distance(b.p, camera.p));
}
