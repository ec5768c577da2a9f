import type { RecordSource } from '../source';

export const MEASUREMENT_SOURCES: RecordSource[] = [];
