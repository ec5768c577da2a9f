import { buildDepthTree, farthestFirst, type DepthTree } from './depth-order';
import type { Vec3 } from '../ports';
import { buildFurniture } from './furniture';
import { buildShell } from './room-shell';
import { heightAbove, type Face } from './solids';

let scene: { shell: Face[]; furniture: DepthTree } | undefined;

/** Every face that is turned towards the eye, in the order to paint them. The room is built on first use. */
export function facesSeenFrom(eye: Vec3): Face[] {
  scene ??= { shell: buildShell(), furniture: buildDepthTree(buildFurniture()) };
  return scene.shell.concat(...farthestFirst(scene.furniture, eye)).filter((face) => heightAbove(face, eye) > 0);
}
