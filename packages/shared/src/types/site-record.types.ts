import type { RecordKind } from './collection.types';

export const SITE_RECORD_KINDS: RecordKind[] = [];

export type SiteRecordRoutes = {
  Checklists: undefined;
  Reports: undefined;
};
