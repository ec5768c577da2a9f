import type { FileStore } from '../ports';
import { removeRecord, type RecordChange, type RecordStore } from '../records';
import type { RecordKind, StoredRecord } from '../types';

/** To be called once `after` is written. A file that cannot be removed is an orphan, which a later sweep takes. */
export async function removeDroppedFiles<T extends StoredRecord>(
  files: FileStore,
  kind: RecordKind<T>,
  before: T,
  after: T | null,
): Promise<void> {
  const kept = (after && kind.filesOf?.(after)) ?? [];
  const dropped = (kind.filesOf?.(before) ?? []).filter((name) => !kept.includes(name));
  await Promise.allSettled(dropped.map((name) => files.remove(name)));
}

/** Removes a record in one commit with the changes that go with it, and then its files. */
export async function deleteWithFiles<T extends StoredRecord>(
  { records, files }: { records: RecordStore; files: FileStore },
  kind: RecordKind<T>,
  record: T,
  alongside: readonly RecordChange[] = [],
): Promise<void> {
  await records.commit([removeRecord(kind, record), ...alongside]);
  await removeDroppedFiles(files, kind, record, null);
}
