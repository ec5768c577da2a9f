import type { GenericSchema } from 'valibot';

export interface StoredRecord {
  id: string;
}

/** One kind of record: its name in storage and archives, and what a valid one looks like. */
export interface RecordKind<T extends StoredRecord = StoredRecord> {
  name: string;
  schema: GenericSchema<unknown, T>;
  /** The id of the record that this one belongs to. Records are loaded a parent at a time. */
  parentOf?(record: T): string;
  /** The names in the file store that this record needs. */
  filesOf?(record: T): string[];
}
