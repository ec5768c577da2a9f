// Far above the noise of a few float operations, and far below anything that a person can measure.
const MARGIN = 1e-9;

/** The ceiling behind every count. A plain one turns 132.00000000000003 bags into 133. */
export function roundUp(value: number): number {
  return Math.ceil(value * (1 - MARGIN));
}

/** Whether a value is over a limit by more than float noise. */
export function exceeds(value: number, limit: number): boolean {
  return value - limit > Math.abs(limit) * MARGIN;
}
