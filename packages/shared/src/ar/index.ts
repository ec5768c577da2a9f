export * from './figures';
export { flattenPoints, type FlatPoint } from './flat-shape';
export * from './geometry';
export type { Figure } from './uncertainty';
