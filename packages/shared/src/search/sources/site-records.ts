import type { BundledSource, RecordSource } from '../source';

export const SITE_RECORD_SOURCES: RecordSource[] = [];

export const builtInChecklistEntries: BundledSource = () => [];
