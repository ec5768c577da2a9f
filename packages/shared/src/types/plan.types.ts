import type { RecordKind } from './collection.types';

export const PLAN_KINDS: RecordKind[] = [];

export type PlanRoutes = {
  /** With a measurement, the person is choosing the plan to attach it to. */
  Plans: { measurementId?: string };
  PlanEditor: { id: string; page?: string; measurementId?: string };
};
