export type SensorRoutes = Record<'Level' | 'Plumb' | 'Protractor' | 'Slope' | 'Flashlight' | 'Noise', undefined>;

/** `silent`: the hardware is there, but busy or not answering. */
export type SensorProblem = 'unsupported' | 'denied' | 'silent';

/**
 * Where the sky is, in g, on the phone's own axes: x to the screen's right, y to its top, z out of it.
 * A phone that lies on its back reads (0, 0, 1).
 */
export interface UpVector {
  x: number;
  y: number;
  z: number;
}
