import { along, cameraToScreen, subtract, toLocal, type Lens } from '../ar';
import type { Vec3 } from '../ports';
import { facesSeenFrom } from './scene';
import type { Polygon } from './solids';

/** One SVG path, in the viewport's units. */
interface RoomShape {
  path: string;
  color: string;
  opacity: number;
}

/** Shows in the hairline where two faces meet. */
export const ROOM_BACKDROP = '#8d8a84';

const NEAR = 0.05;
/** Cuts fall a little outside the viewport, where their edges do not show. */
const BLEED = 1.02;

/** Keeps the part of a polygon where `margin` is positive. */
function clip(polygon: Polygon, margin: (point: Vec3) => number): Polygon {
  const margins = polygon.map(margin);
  if (margins.every((value) => value >= 0)) return polygon;
  const kept: Vec3[] = [];
  for (let i = 0, j = polygon.length - 1; i < polygon.length; j = i++) {
    if (margins[i] >= 0 !== margins[j] >= 0) {
      kept.push(along(polygon[j], subtract(polygon[i], polygon[j]), margins[j] / (margins[j] - margins[i])));
    }
    if (margins[i] >= 0) kept.push(polygon[i]);
  }
  return kept;
}

/** The room as the lens sees it, bottom shape first. */
export function drawRoom(lens: Lens): RoomShape[] {
  const across = lens.projection[0] / BLEED;
  const up = lens.projection[5] / BLEED;
  const frustum: ((point: Vec3) => number)[] = [
    (v) => -v[2] - NEAR,
    (v) => -v[2] - across * v[0],
    (v) => -v[2] + across * v[0],
    (v) => -v[2] - up * v[1],
    (v) => -v[2] + up * v[1],
  ];
  const trace = (polygon: Polygon): string => {
    const local: Polygon = polygon.map((corner) => toLocal(lens.camera, corner));
    const points = frustum.reduce(clip, local).map((corner) => {
      const point = cameraToScreen(lens, corner);
      return `${point[0].toFixed(1)} ${point[1].toFixed(1)}`;
    });
    return points.length < 3 ? '' : `M${points.join('L')}Z`;
  };

  const shapes: RoomShape[] = [];
  for (const face of facesSeenFrom(lens.camera.p)) {
    for (const coat of face.coats) {
      const path = coat.polygons.map(trace).join('');
      if (path) shapes.push({ path, color: coat.color, opacity: coat.opacity });
      // With the bottom coat out of view, so is the rest.
      else if (coat === face.coats[0]) break;
    }
  }
  return shapes;
}
