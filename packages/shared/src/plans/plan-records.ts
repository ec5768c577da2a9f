import type { FileStore } from '../ports';
import { putRecord, removeRecord, type RecordStore } from '../records';
import { PLAN_LAYERS, PLAN_MARKS, PLANS, type Plan, type PlanLayer, type PlanMark } from '../types';
import { oldestFirst, stacked } from './layers';

export interface PlanStorage {
  records: RecordStore;
  files: FileStore;
  newId(): string;
}

/** A plan and all that is drawn on it: layers from the bottom up, marks oldest first. */
export interface MarkedPlan {
  plan: Plan;
  layers: PlanLayer[];
  marks: PlanMark[];
}

export const instantNow = (): string => new Date().toISOString();

export function newLayer(id: string, planId: string, name: string, order: number): PlanLayer {
  return { id, planId, name, order, visible: true, locked: false, updatedAt: instantNow() };
}

/** Null if there is no such plan. `unreadable` counts the layers and marks that are stored but cannot be shown. */
export async function readPlan(
  records: RecordStore,
  id: string,
): Promise<(MarkedPlan & { unreadable: number }) | null> {
  const [plan, layers, marks] = await Promise.all([
    records.get(PLANS, id),
    records.list(PLAN_LAYERS, id),
    records.list(PLAN_MARKS, id),
  ]);
  if (!plan) return null;
  const unreadable = layers.unreadable + marks.unreadable;
  return { plan, layers: stacked(layers.records), marks: oldestFirst(marks.records), unreadable };
}

export function renamePlan({ records }: PlanStorage, plan: Plan, name: string): Promise<void> {
  return records.commit([putRecord(PLANS, { ...plan, name: name.trim(), updatedAt: instantNow() })]);
}

export async function removePlanFiles(files: FileStore, plan: Plan): Promise<void> {
  // A file that stays behind belongs to no record, and is swept up later.
  await Promise.allSettled([files.remove(plan.file), files.remove(plan.thumbnail)]);
}

export async function deletePlan({ records, files }: PlanStorage, id: string): Promise<void> {
  const found = await readPlan(records, id);
  if (!found) return;
  await records.commit([
    removeRecord(PLANS, found.plan),
    ...found.layers.map((layer) => removeRecord(PLAN_LAYERS, layer)),
    ...found.marks.map((mark) => removeRecord(PLAN_MARKS, mark)),
  ]);
  await removePlanFiles(files, found.plan);
}
