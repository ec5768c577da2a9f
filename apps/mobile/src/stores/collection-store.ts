import type { RecordEvent } from '@jobsite/shared/records';
import type { RecordKind, StoredRecord } from '@jobsite/shared/types';
import { createStore, type StoreApi } from 'zustand';
import { storeOf } from './runtime';

export interface Collection<T> {
  status: 'loading' | 'ready' | 'failed';
  records: readonly T[];
  /** How many stored records could not be read. */
  unreadable: number;
  reload: () => void;
}

export type RecordOrder<T> = (a: T, b: T) => number;

/** Orders by a text field that sorts as time does, the latest first. Make it once, outside the component. */
export function latestFirst<T>(timeOf: (record: T) => string): RecordOrder<T> {
  return (a, b) => (timeOf(a) < timeOf(b) ? 1 : timeOf(a) > timeOf(b) ? -1 : 0);
}

function openCollection<T extends StoredRecord>(kind: RecordKind<T>, order: RecordOrder<T>): StoreApi<Collection<T>> {
  const reload = (): void => {
    storeOf(kind)
      .list(kind)
      .then(
        ({ records, unreadable }) => store.setState({ status: 'ready', records: records.sort(order), unreadable }),
        () => store.setState({ status: 'failed' }),
      );
  };
  const follow = (event: RecordEvent): void => {
    if ('wiped' in event) return reload();
    const changes = new Map(event.changes.filter((each) => each.kind === kind).map((each) => [each.record.id, each]));
    if (changes.size === 0) return;
    const records = store.getState().records.filter(({ id }) => !changes.has(id));
    for (const { action, record } of changes.values()) if (action === 'put') records.push(record as T);
    store.setState({ records: records.sort(order) });
  };
  const store = createStore<Collection<T>>(() => ({ status: 'loading', records: [], unreadable: 0, reload }));
  storeOf(kind).subscribe(follow);
  reload();
  return store;
}

const opened = new Map<RecordKind, Map<unknown, unknown>>();

/** All records of a kind, in order. They load on first use and then follow every write that succeeds. */
export function collectionStore<T extends StoredRecord>(
  kind: RecordKind<T>,
  order: RecordOrder<T>,
): StoreApi<Collection<T>> {
  const byOrder = opened.get(kind) ?? new Map<unknown, unknown>();
  opened.set(kind, byOrder);
  if (!byOrder.has(order)) byOrder.set(order, openCollection(kind, order));
  return byOrder.get(order) as StoreApi<Collection<T>>;
}
