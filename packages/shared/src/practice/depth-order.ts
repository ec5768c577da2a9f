import type { Vec3 } from '../ports';
import { heightAbove, type Face, type Solid } from './solids';

/** A binary space partition that cuts no solid in two. */
export type DepthTree = { solid: Solid } | { divider: Face; above: DepthTree; below: DepthTree };

const TOUCHING = 1e-6;

export function buildDepthTree(solids: readonly Solid[]): DepthTree {
  if (solids.length === 1) return { solid: solids[0] };
  for (const divider of solids.flat()) {
    const wholly = (side: 1 | -1) =>
      solids.filter((solid) =>
        solid.every((face) => face.corners.every((corner) => side * heightAbove(divider, corner) > -TOUCHING)),
      );
    const above = wholly(1);
    const below = above.length > 0 ? wholly(-1) : [];
    if (below.length > 0 && above.length + below.length === solids.length) {
      return { divider, above: buildDepthTree(above), below: buildDepthTree(below) };
    }
  }
  throw new Error('These solids overlap or interlock, so they have no depth order.');
}

/** In the order to paint them: none hides one that comes after it. */
export function farthestFirst(tree: DepthTree, eye: Vec3): Solid[] {
  if ('solid' in tree) return [tree.solid];
  const [far, near] = heightAbove(tree.divider, eye) > 0 ? [tree.below, tree.above] : [tree.above, tree.below];
  return farthestFirst(far, eye).concat(farthestFirst(near, eye));
}
