import type { FileStore } from '../ports';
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
