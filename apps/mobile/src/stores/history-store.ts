import { putRecord, removeRecord } from '@jobsite/shared/records';
import { HISTORY, PAST_QUERIES, type OpenedItem } from '@jobsite/shared/types';
import { latestFirst } from './collection-store';
import { runtime } from './runtime';
import { tryWriting } from './saving';

const KEPT_ITEMS = 12;

export const LATEST_OPENED = latestFirst<OpenedItem>(({ openedAt }) => openedAt);

/** Puts a tool or a library entry at the start of Home's Recent row. */
export async function noteOpened(item: Pick<OpenedItem, 'kind' | 'refId' | 'label'>): Promise<void> {
  const { small } = runtime();
  const opened = { ...item, id: `${item.kind}:${item.refId}`, openedAt: new Date().toISOString() };
  try {
    const others = (await small.list(HISTORY)).records.filter(({ id }) => id !== opened.id).sort(LATEST_OPENED);
    const dropped = others.slice(KEPT_ITEMS - 1).map((old) => removeRecord(HISTORY, old));
    await small.commit([putRecord(HISTORY, opened), ...dropped]);
  } catch {
    // The person asked to open something, not to save: a full disk must not get in the way of that.
  }
}

/** Clears Recent and past searches. */
export function forgetHistory(): Promise<boolean> {
  const { small } = runtime();
  return tryWriting(async () => {
    const [opened, queries] = await Promise.all([small.list(HISTORY), small.list(PAST_QUERIES)]);
    await small.commit([
      ...opened.records.map((item) => removeRecord(HISTORY, item)),
      ...queries.records.map((query) => removeRecord(PAST_QUERIES, query)),
    ]);
  });
}
