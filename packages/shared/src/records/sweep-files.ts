import type { FileStore } from '../ports';
import { DRAFTS } from '../types';
import { OWNED_KINDS } from './catalog';
import type { RecordStore } from './record-store';

/**
 * Removes those of `candidates` that no record or draft names: what a kill between two steps left behind. They must have
 * been listed before any work of this run began, so that a file whose record is still to be written is never among them.
 * If any record cannot be read, nothing is removed, since it may be the one that names them.
 */
export async function sweepFiles(
  candidates: readonly string[],
  { records, small, files }: { records: RecordStore; small: RecordStore; files: FileStore },
): Promise<void> {
  if (candidates.length === 0) return;
  // Drafts come first: one that is saved meanwhile is then found among the records.
  const drafts = await small.list(DRAFTS);
  if (drafts.unreadable > 0) return;
  const draftText = JSON.stringify(drafts.records);
  const orphans = new Set(candidates.filter((name) => !draftText.includes(name)));
  const revision = await records.revision();
  for (const kind of OWNED_KINDS) {
    if (!kind.filesOf) continue;
    const listing = await records.list(kind);
    if (listing.unreadable > 0) return;
    for (const record of listing.records) for (const name of kind.filesOf(record)) orphans.delete(name);
  }
  for (const name of orphans) {
    // An import may have just given an orphan its record.
    if ((await records.revision()) !== revision) return;
    await files.remove(name);
  }
}
