export const NOISE_RANGE_DB = { least: 30, most: 120 };

export interface SoundLevel {
  db: number;
  /** The truth may be higher. */
  atLeast: boolean;
}

export type SoundLevels = Record<'live' | 'min' | 'max' | 'average', SoundLevel>;

/** Adds the calibration, then clamps. Averages are taken before this, from the unclamped levels. */
export function shownLevel({ db, atLeast }: SoundLevel, offsetDb: number): SoundLevel {
  const { least, most } = NOISE_RANGE_DB;
  return { db: Math.min(most, Math.max(least, db + offsetDb)), atLeast: atLeast || db + offsetDb > most };
}
