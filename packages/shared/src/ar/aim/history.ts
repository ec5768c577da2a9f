import type { ArFrame, ArHit, ArPose, Vec3 } from '../../ports';
import { forwardOf, rotate, toWorld } from '../geometry';

export interface Ray {
  origin: Vec3;
  /** Of length 1. */
  direction: Vec3;
}

/** Where the crosshair pointed in one frame, and what it met. */
export interface AimSample extends Ray {
  t: number;
  hits: readonly ArHit[];
  depth: ArHit | undefined;
  /** Whether the crosshair showed a snap. */
  snapped: boolean;
}

/** How long aiming is remembered: long enough to look back from a slow press to well before its jolt. */
export const HISTORY_MS = 2000;

const isDepth = (hit: ArHit): boolean => hit.kind === 'depth';

export function sampleOf({ t, camera, hits }: ArFrame): AimSample {
  return { t, origin: camera.p, direction: forwardOf(camera), hits, depth: hits.find(isDepth), snapped: false };
}

/** The same sample after the tracker has moved its map by `shift`. */
export function shiftSample(sample: AimSample, shift: ArPose): AimSample {
  const hits = sample.hits.map((hit) => ({ ...hit, p: toWorld(shift, hit.p), normal: rotate(shift.q, hit.normal) }));
  return {
    t: sample.t,
    origin: toWorld(shift, sample.origin),
    direction: rotate(shift.q, sample.direction),
    hits,
    depth: hits.find(isDepth),
    snapped: sample.snapped,
  };
}

export function sampleNearest(samples: readonly AimSample[], t: number): AimSample {
  return samples.reduce((best, sample) => (Math.abs(sample.t - t) < Math.abs(best.t - t) ? sample : best));
}
