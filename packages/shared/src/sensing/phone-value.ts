import * as v from 'valibot';
import { putRecord, type RecordStore } from '../records';
import { PHONE_VALUES } from '../types';

export interface PhoneValue<T> {
  /** Null if there is none, or it cannot be read. */
  read(): Promise<T | null>;
  write(value: T): Promise<void>;
}

export function phoneValue<T>(store: RecordStore, id: string, schema: v.GenericSchema<unknown, T>): PhoneValue<T> {
  return {
    async read() {
      const record = await store.get(PHONE_VALUES, id).catch(() => null);
      const parsed = v.safeParse(schema, record?.value);
      return parsed.success ? parsed.output : null;
    },
    write: async (value) => store.commit([putRecord(PHONE_VALUES, { id, value: v.parse(schema, value) })]),
  };
}
