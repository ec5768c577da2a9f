import type { PlanPoint } from '../types';
import { clamp, type Extent, type Region } from './geometry';

/** A page point p shows at p × zoom + (x, y) on the canvas. */
export interface PlanView extends PlanPoint {
  zoom: number;
}

/** A page and the canvas that shows it. */
export interface PlanFrame {
  page: Extent;
  canvas: Extent;
}

const FIT_MARGIN = 12;
// Screen points to a PDF point: the smallest lettering on a sheet is then about a finger wide.
const CLOSEST_ZOOM = 10;

export function fittedView({ page, canvas }: PlanFrame): PlanView {
  const room = (side: keyof Extent): number => Math.max(1, canvas[side] - 2 * FIT_MARGIN) / page[side];
  const zoom = Math.min(room('width'), room('height'));
  return { zoom, x: (canvas.width - page.width * zoom) / 2, y: (canvas.height - page.height * zoom) / 2 };
}

export function onPage(view: PlanView, { x, y }: PlanPoint): PlanPoint {
  return { x: (x - view.x) / view.zoom, y: (y - view.y) / view.zoom };
}

/** Zooms by `factor` and carries what was under `from` to `to`. The page never leaves the middle of the canvas. */
export function movedView(frame: PlanFrame, view: PlanView, from: PlanPoint, to: PlanPoint, factor = 1): PlanView {
  const { page, canvas } = frame;
  const fitted = fittedView(frame).zoom;
  const zoom = clamp(view.zoom * factor, fitted, Math.max(CLOSEST_ZOOM, 4 * fitted));
  const held = onPage(view, from);
  return {
    zoom,
    x: clamp(to.x - held.x * zoom, canvas.width / 2 - page.width * zoom, canvas.width / 2),
    y: clamp(to.y - held.y * zoom, canvas.height / 2 - page.height * zoom, canvas.height / 2),
  };
}

/** The part of the page in sight, and `spare` canvases more on each side, so that a short pan finds it drawn. */
export function regionInSight({ page, canvas }: PlanFrame, view: PlanView, spare: number): Region {
  const corner = (share: number): PlanPoint => {
    const { x, y } = onPage(view, { x: share * canvas.width, y: share * canvas.height });
    return { x: clamp(x, 0, page.width), y: clamp(y, 0, page.height) };
  };
  const [first, last] = [corner(-spare), corner(1 + spare)];
  return { ...first, width: last.x - first.x, height: last.y - first.y };
}
