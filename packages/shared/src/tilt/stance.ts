import type { UpVector } from '../types';
import { dot } from './vector';

/** The phone's orientation: which of its faces or edges is down. */
export const STANCES = ['back', 'screen', 'bottom', 'top', 'left', 'right'] as const;
export type Stance = (typeof STANCES)[number];

/** Where up is when that face or edge lies on a level surface. */
export const TRUE_UP: Record<Stance, UpVector> = {
  back: { x: 0, y: 0, z: 1 },
  screen: { x: 0, y: 0, z: -1 },
  bottom: { x: 0, y: 1, z: 0 },
  top: { x: 0, y: -1, z: 0 },
  left: { x: 1, y: 0, z: 0 },
  right: { x: -1, y: 0, z: 0 },
};

/** How far clockwise a picture must turn on the screen to stand upright. */
export const QUARTER_TURNS: Record<Stance, number> = { back: 0, screen: 0, bottom: 0, left: 1, top: 2, right: -1 };

// In g: about 4° past halfway. Without it a phone near 45° would flicker between two stances.
const STICKINESS = 0.1;

export function isFlat(stance: Stance): boolean {
  return stance === 'back' || stance === 'screen';
}

export function nearestStance(up: UpVector, among: readonly Stance[], current?: Stance): Stance {
  const fit = (stance: Stance): number => dot(up, TRUE_UP[stance]) + (stance === current ? STICKINESS : 0);
  return among.reduce((best, stance) => (fit(stance) > fit(best) ? stance : best));
}
