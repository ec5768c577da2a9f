import { putRecord, removeRecord, type RecordChange } from '../records';
import { PAST_QUERIES, type PastQuery } from '../types';
import { LONGEST_QUERY } from './query/terms';

const KEPT_QUERIES = 200;

/** The changes that put a query first in the history, once, and drop the oldest beyond the limit. */
export function rememberQuery(history: readonly PastQuery[], query: PastQuery): RecordChange[] {
  const text = query.text.trim().replace(/\s+/g, ' ').slice(0, LONGEST_QUERY);
  if (!text) return [];
  const others = history
    .filter((past) => past.text.toLowerCase() !== text.toLowerCase())
    .sort((one, other) => other.createdAt.localeCompare(one.createdAt));
  const kept = new Set(others.slice(0, KEPT_QUERIES - 1));
  const dropped = history.filter((past) => !kept.has(past));
  return [putRecord(PAST_QUERIES, { ...query, text }), ...dropped.map((past) => removeRecord(PAST_QUERIES, past))];
}
