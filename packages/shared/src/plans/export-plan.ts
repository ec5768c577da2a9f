import type { FileStore } from '../ports';
import { figureOf, type LabelWording } from './figure';
import { pixelsFor } from './import-plan';
import { shownMarks } from './layers';
import { drawIntoPdf } from './pdf-marks';
import type { MarkedPlan } from './plan-records';
import type { LabelPainter, PagePainter } from './ports';

export interface ExportMeans {
  files: FileStore;
  wording: LabelWording;
  paintLabel: LabelPainter;
  paintPage: PagePainter;
}

// A square page this long is the largest canvas that Safari draws.
const PNG_LONG_SIDE = 4096;

/** The whole set, with the marks of the visible layers drawn into its pages. */
export async function exportPlanPdf({ plan, layers, marks }: MarkedPlan, means: ExportMeans): Promise<Uint8Array> {
  const figures = plan.pages.map((page, index) =>
    shownMarks(layers, marks, index + 1).map((mark) => figureOf(mark, page, means.wording)),
  );
  return drawIntoPdf(await means.files.read(plan.file), figures, means.paintLabel);
}

/** One page of the exported PDF, as a picture. */
export async function exportPlanPng(marked: MarkedPlan, page: number, means: ExportMeans): Promise<Uint8Array> {
  const pdf = await exportPlanPdf({ ...marked, marks: marked.marks.filter((mark) => mark.page === page) }, means);
  return means.paintPage(pdf, page, pixelsFor(marked.plan.pages[page - 1], PNG_LONG_SIDE));
}
