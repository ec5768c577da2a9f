import type { PageCropper } from './pdf-pages';

export * from './export-plan';
export * from './figure';
export * from './geometry';
export * from './import-plan';
export * from './import-refusal';
export * from './label';
export * from './layers';
export * from './page-drawing';
export * from './plan-editor';
export * from './plan-records';
export * from './plan-tools';
export * from './ports';
export * from './strokes';
export * from './touch-tracker';
export * from './viewport';
export * from './wording';

export async function loadCropper(pdf: Uint8Array): Promise<PageCropper> {
  return (await import('./pdf')).openCropper(pdf);
}
