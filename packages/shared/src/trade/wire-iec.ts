import { table } from './table';

/** IEC 60228 class 2 resistance, in Ω/km at 20 °C. */
// prettier-ignore
export const METRIC_WIRES = table(
  ['areaMm2', 'cuOhmPerKm', 'alOhmPerKm'],
  [
    [1.5, 12.1, null], [2.5, 7.41, null], [4, 4.61, null], [6, 3.08, null], [10, 1.83, null], [16, 1.15, 1.91],
    [25, 0.727, 1.2], [35, 0.524, 0.868], [50, 0.387, 0.641], [70, 0.268, 0.443], [95, 0.193, 0.32], [120, 0.153, 0.253],
  ],
);

const RISE_PER_KELVIN = { Cu: 0.00393, Al: 0.00403 };

/** A conductor's resistance when warm, from its resistance at 20 °C. */
export function warmResistance(at20C: number, metal: 'Cu' | 'Al', celsius: number): number {
  return at20C * (1 + RISE_PER_KELVIN[metal] * (celsius - 20));
}

/** IEC 60364-5-52 amps in 30 °C air, by installation method. `loaded` counts the loaded conductors. */
// prettier-ignore
export const METRIC_AMPACITY = table(
  ['metal', 'insulation', 'loaded', 'areaMm2', 'A1', 'B1', 'B2', 'C'],
  [
    ['Cu', 'PVC', 2, 1.5, 14.5, 17.5, 16.5, 19.5], ['Cu', 'PVC', 2, 2.5, 19.5, 24, 23, 27],
    ['Cu', 'PVC', 2, 4, 26, 32, 30, 36], ['Cu', 'PVC', 2, 6, 34, 41, 38, 46],
    ['Cu', 'PVC', 2, 10, 46, 57, 52, 63], ['Cu', 'PVC', 2, 16, 61, 76, 69, 85],
    ['Cu', 'PVC', 2, 25, 80, 101, 90, 112], ['Cu', 'PVC', 2, 35, 99, 125, 111, 138],
    ['Cu', 'PVC', 2, 50, 119, 151, 133, 168], ['Cu', 'PVC', 2, 70, 151, 192, 168, 213],
    ['Cu', 'PVC', 2, 95, 182, 232, 201, 258], ['Cu', 'PVC', 2, 120, 210, 269, 232, 299],
    ['Cu', 'PVC', 3, 1.5, 13.5, 15.5, 15, 17.5], ['Cu', 'PVC', 3, 2.5, 18, 21, 20, 24],
    ['Cu', 'PVC', 3, 4, 24, 28, 27, 32], ['Cu', 'PVC', 3, 6, 31, 36, 34, 41],
    ['Cu', 'PVC', 3, 10, 42, 50, 46, 57], ['Cu', 'PVC', 3, 16, 56, 68, 62, 76],
    ['Cu', 'PVC', 3, 25, 73, 89, 80, 96], ['Cu', 'PVC', 3, 35, 89, 110, 99, 119],
    ['Cu', 'PVC', 3, 50, 108, 134, 118, 144], ['Cu', 'PVC', 3, 70, 136, 171, 149, 184],
    ['Cu', 'PVC', 3, 95, 164, 207, 179, 223], ['Cu', 'PVC', 3, 120, 188, 239, 206, 259],
    ['Cu', 'XLPE', 2, 1.5, 19, 23, 22, 24], ['Cu', 'XLPE', 2, 2.5, 26, 31, 30, 33],
    ['Cu', 'XLPE', 2, 4, 35, 42, 40, 45], ['Cu', 'XLPE', 2, 6, 45, 54, 51, 58],
    ['Cu', 'XLPE', 2, 10, 61, 75, 69, 80], ['Cu', 'XLPE', 2, 16, 81, 100, 91, 107],
    ['Cu', 'XLPE', 2, 25, 106, 133, 119, 138], ['Cu', 'XLPE', 2, 35, 131, 164, 146, 171],
    ['Cu', 'XLPE', 2, 50, 158, 198, 175, 209], ['Cu', 'XLPE', 2, 70, 200, 253, 221, 269],
    ['Cu', 'XLPE', 2, 95, 241, 306, 265, 328], ['Cu', 'XLPE', 2, 120, 278, 354, 305, 382],
    ['Cu', 'XLPE', 3, 1.5, 17, 20, 19.5, 22], ['Cu', 'XLPE', 3, 2.5, 23, 28, 26, 30],
    ['Cu', 'XLPE', 3, 4, 31, 37, 35, 40], ['Cu', 'XLPE', 3, 6, 40, 48, 44, 52],
    ['Cu', 'XLPE', 3, 10, 54, 66, 60, 71], ['Cu', 'XLPE', 3, 16, 73, 88, 80, 96],
    ['Cu', 'XLPE', 3, 25, 95, 117, 105, 119], ['Cu', 'XLPE', 3, 35, 117, 144, 128, 147],
    ['Cu', 'XLPE', 3, 50, 141, 175, 154, 179], ['Cu', 'XLPE', 3, 70, 179, 222, 194, 229],
    ['Cu', 'XLPE', 3, 95, 216, 269, 233, 278], ['Cu', 'XLPE', 3, 120, 249, 312, 268, 322],
    ['Al', 'PVC', 2, 16, 48, 60, 54, 66], ['Al', 'PVC', 2, 25, 63, 79, 71, 83],
    ['Al', 'PVC', 2, 35, 77, 97, 86, 103], ['Al', 'PVC', 2, 50, 93, 118, 104, 125],
    ['Al', 'PVC', 2, 70, 118, 150, 131, 160], ['Al', 'PVC', 2, 95, 142, 181, 157, 195],
    ['Al', 'PVC', 2, 120, 164, 210, 181, 226], ['Al', 'PVC', 3, 16, 43, 53, 48, 59],
    ['Al', 'PVC', 3, 25, 57, 70, 62, 73], ['Al', 'PVC', 3, 35, 70, 86, 77, 90],
    ['Al', 'PVC', 3, 50, 84, 104, 92, 110], ['Al', 'PVC', 3, 70, 107, 133, 116, 140],
    ['Al', 'PVC', 3, 95, 129, 161, 139, 170], ['Al', 'PVC', 3, 120, 149, 186, 160, 197],
  ],
);

/** Ampacity factors for warm air. Cooler air than 30 °C earns no credit. */
// prettier-ignore
export const IEC_AMBIENT = table(
  ['upToC', 'PVC', 'XLPE'],
  [
    [30, 1, 1], [35, 0.94, 0.96], [40, 0.87, 0.91], [45, 0.79, 0.87], [50, 0.71, 0.82],
  ],
);

/** Ampacity factors for circuits bunched together. */
// prettier-ignore
export const IEC_GROUPING = table(
  ['upToCircuits', 'factor'],
  [
    [1, 1], [2, 0.8], [3, 0.7], [4, 0.65], [5, 0.6], [6, 0.57], [7, 0.54], [8, 0.52], [9, 0.5],
  ],
);

// prettier-ignore
export const IEC_BREAKERS: readonly number[] = [
  6, 10, 16, 20, 25, 32, 40, 50, 63, 80, 100, 125, 160, 200, 250,
];
