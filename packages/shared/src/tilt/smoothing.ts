import type { MotionSample } from '../ports';
import type { UpVector } from '../types';
import { blend, degreesBetween, direction, sizeOf } from './vector';

// Seven of these bring a quarter turn to within 0.1°.
const TIME_CONSTANT_S = 0.07;
const STILL_FOR_S = 0.5;
const STILL_WITHIN_DEGREES = 0.2;
// A phone that falls or is knocked does not feel gravity alone.
const BELIEVABLE_G = { least: 0.5, most: 1.5 };

/** A low-pass filter that goes by the samples' times, so that it feels the same at any sample rate. */
export class UpFilter {
  private recent: MotionSample[] = [];

  /** The smoothed direction, or null for a sample that tells nothing. */
  add({ up, time }: MotionSample): UpVector | null {
    const size = sizeOf(up);
    if (!(size > BELIEVABLE_G.least && size < BELIEVABLE_G.most && Number.isFinite(time))) return null;
    if (time < (this.recent.at(-1)?.time ?? time)) this.recent = [];
    const last = this.recent.at(-1);
    const kept = last ? Math.exp((last.time - time) / TIME_CONSTANT_S) : 0;
    const smoothed = blend(last?.up ?? up, kept, up, 1 - kept);
    this.recent.push({ up: smoothed, time });
    while (this.recent.length > 2 && time - this.recent[1].time >= STILL_FOR_S) this.recent.shift();
    return sizeOf(smoothed) > 0 ? direction(smoothed) : null;
  }

  /** The mean direction of the last half second, or null if the phone moved in it. */
  restingUp(): UpVector | null {
    const last = this.recent.at(-1);
    if (!last || last.time - this.recent[0].time < STILL_FOR_S) return null;
    const ups = this.recent.map(({ up }) => direction(up));
    const mean = direction(ups.reduce((sum, up) => blend(sum, 1, up, 1)));
    return ups.every((up) => degreesBetween(up, mean) <= STILL_WITHIN_DEGREES) ? mean : null;
  }
}
