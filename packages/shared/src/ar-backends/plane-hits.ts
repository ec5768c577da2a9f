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

/** Two hits this close together, in metres, are on the same surface. */
const SAME_HIT = 0.005;

/**
 * A tracker's own hits, made the same for all trackers: one hit a plane, none on a plane's back, and a hit on every
 * plane that the tracker left out, as some do beyond a plane's edge.
 */
export function completeHits(reported: readonly ArHit[], planes: readonly ArPlane[], camera: ArPose): ArHit[] {
  const ray = forwardOf(camera);
  const worked = hitsOnPlanes(planes, camera);
  const kept = reported.filter((hit) => {
    if (hit.kind === 'depth') return true;
    if (dot(hit.normal, ray) >= 0) return false;
    if (hit.planeId === undefined) return !worked.some(({ p }) => distance(p, hit.p) < SAME_HIT);
    return hit.kind === 'plane' || !reported.some(({ kind, planeId }) => kind === 'plane' && planeId === hit.planeId);
  });
  const missing = worked.filter(({ planeId }) => !kept.some((hit) => hit.planeId === planeId));
  return nearestFirst(kept.concat(missing), camera);
}
