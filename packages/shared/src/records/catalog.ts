import {
  CALCULATIONS,
  FAVORITES,
  MEASUREMENTS,
  PLAN_KINDS,
  SHIFTS,
  SITE_RECORD_KINDS,
  type RecordKind,
} from '../types';

/** What a person makes with the app. These live in the `records` store; settings, history and drafts in `small`. */
export const OWNED_KINDS: readonly RecordKind[] = [
  MEASUREMENTS,
  CALCULATIONS,
  SHIFTS,
  FAVORITES,
  ...PLAN_KINDS,
  ...SITE_RECORD_KINDS,
];
