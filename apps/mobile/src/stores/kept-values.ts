import { putRecord, removeRecord } from '@jobsite/shared/records';
import type { KeptValue, RecordKind } from '@jobsite/shared/types';
import * as v from 'valibot';
import { storeOf } from './runtime';
import { saveChanges } from './saving';

export interface KeptSlot<T> {
  /** Null if there is none, or it has another shape. */
  read(): Promise<T | null>;
  write(value: T): Promise<boolean>;
  clear(): Promise<boolean>;
}

/** One value among `DRAFTS` or `PHONE_VALUES`. */
export function keptSlot<T>(kind: RecordKind<KeptValue>, id: string, schema: v.GenericSchema<unknown, T>): KeptSlot<T> {
  return {
    async read() {
      const kept = await storeOf(kind)
        .get(kind, id)
        .catch(() => null);
      const parsed = v.safeParse(schema, kept?.value);
      return parsed.success ? parsed.output : null;
    },
    write: (value) => saveChanges(putRecord(kind, { id, value })),
    clear: () => saveChanges(removeRecord(kind, { id, value: null })),
  };
}
