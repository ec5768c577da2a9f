import type { PlanLayer, PlanMark } from '../types';

/** Why an edit changed nothing. `layer` is the layer's name. */
export interface EditRefusal {
  reason: 'locked' | 'hidden' | 'lastLayer';
  layer: string;
}

const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

/** From the bottom up. Orders can tie after an archive is merged in. */
export function stacked(layers: readonly PlanLayer[]): PlanLayer[] {
  return [...layers].sort((a, b) => a.order - b.order || compareText(a.id, b.id));
}

export function oldestFirst(marks: readonly PlanMark[]): PlanMark[] {
  return [...marks].sort((a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id));
}

export function refusalOf({ visible, locked, name }: PlanLayer): EditRefusal | null {
  if (visible && !locked) return null;
  return { reason: locked ? 'locked' : 'hidden', layer: name };
}

/** What a page shows, in drawing order. `layers` are stacked, and `marks` oldest first. */
export function shownMarks(layers: readonly PlanLayer[], marks: readonly PlanMark[], page: number): PlanMark[] {
  return layers.flatMap(({ id, visible }) =>
    visible ? marks.filter((mark) => mark.layerId === id && mark.page === page) : [],
  );
}

/** The first of `nameFor(count + 1)`, `nameFor(count + 2)`… that no layer has. */
export function freeLayerName(layers: readonly PlanLayer[], nameFor: (number: number) => string): string {
  const names = Array.from({ length: layers.length + 1 }, (_, index) => nameFor(layers.length + 1 + index));
  return names.find((name) => !layers.some((layer) => layer.name === name)) ?? names[0];
}
