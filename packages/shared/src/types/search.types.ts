import * as v from 'valibot';
import type { RecordKind } from './collection.types';
import { idField, instantField } from './fields';

const querySchema = v.object({
  id: idField,
  text: v.string(),
  language: v.string(),
  viaVoice: v.boolean(),
  createdAt: instantField,
});
export type PastQuery = v.InferOutput<typeof querySchema>;
export const PAST_QUERIES: RecordKind<PastQuery> = { name: 'query', schema: querySchema };

export type SearchRoutes = { Search: undefined };
