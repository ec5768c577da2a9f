import type { RecordSource } from '../source';

export const PLAN_SOURCES: RecordSource[] = [];
