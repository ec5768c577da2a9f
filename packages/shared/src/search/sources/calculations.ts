import type { RecordSource } from '../source';

export const CALCULATION_SOURCES: RecordSource[] = [];
