import type { BundledSource, RecordSource } from '../source';
import { CALCULATION_SOURCES } from './calculations';
import { MEASUREMENT_SOURCES } from './measurements';
import { PLAN_SOURCES } from './plans';
import { builtInChecklistEntries, SITE_RECORD_SOURCES } from './site-records';

export const RECORD_SOURCES: readonly RecordSource[] = [
  ...MEASUREMENT_SOURCES,
  ...CALCULATION_SOURCES,
  ...PLAN_SOURCES,
  ...SITE_RECORD_SOURCES,
];

export const BUNDLED_SOURCES: readonly BundledSource[] = [builtInChecklistEntries];
