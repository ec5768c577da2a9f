import { inchesOf, MM_PER_INCH } from './inches';
import { table } from './table';
import { METRIC_THREADS, UNIFIED_THREADS } from './threads';

/** ISO 898-1 property classes, in MPa. */
// prettier-ignore
export const METRIC_GRADES = table(
  ['grade', 'fromMm', 'upToMm', 'proof', 'yield', 'tensile'],
  [
    ['8.8', 5, 16, 580, 640, 800],
    ['8.8', 18, 36, 600, 660, 830],
    ['10.9', 5, 36, 830, 940, 1040],
    ['12.9', 5, 36, 970, 1100, 1220],
  ],
);

/** SAE J429 grades, in psi. */
// prettier-ignore
export const SAE_GRADES = table(
  ['grade', 'from', 'to', 'proof', 'yield', 'tensile'],
  [
    ['SAE 2', '1/4', '3/4', 55000, 57000, 74000],
    ['SAE 5', '1/4', '1', 85000, 92000, 120000],
    ['SAE 8', '1/4', '1-1/2', 120000, 130000, 150000],
  ],
);

const NEWTONS_PER_POUND = 4.4482216152605;
export const NEWTON_METRES_PER_FOOT_POUND = NEWTONS_PER_POUND * 0.3048;
const NUT_FACTORS = { dry: 0.2, oiled: 0.15 };
const SHARE_OF_PROOF_LOAD = 0.75;

export interface BoltTorque {
  thread: string;
  grade: string;
  clampN: number;
  dryNm: number;
  oiledNm: number;
}

/** T = K · d · F. Not for structural bolts, anchors or electrical terminals. */
function tighten(thread: string, grade: string, diameterMm: number, proofN: number): BoltTorque {
  const clampN = SHARE_OF_PROOF_LOAD * proofN;
  const frictionless = (clampN * diameterMm) / 1000;
  return { thread, grade, clampN, dryNm: NUT_FACTORS.dry * frictionless, oiledNm: NUT_FACTORS.oiled * frictionless };
}

export const METRIC_TORQUES: readonly BoltTorque[] = METRIC_THREADS.filter(({ series }) => series === 'coarse').flatMap(
  ({ size, majorMm, stressAreaMm2 }) =>
    METRIC_GRADES.filter(({ fromMm, upToMm }) => fromMm <= majorMm && majorMm <= upToMm).map(({ grade, proof }) =>
      tighten(size, grade, majorMm, proof * stressAreaMm2),
    ),
);

export const INCH_TORQUES: readonly BoltTorque[] = UNIFIED_THREADS.flatMap(({ size, majorIn, stressAreaIn2 }) =>
  SAE_GRADES.filter(({ from, to }) => inchesOf(from) <= majorIn && majorIn <= inchesOf(to)).map(({ grade, proof }) =>
    tighten(size, grade, majorIn * MM_PER_INCH, proof * stressAreaIn2 * NEWTONS_PER_POUND),
  ),
);
