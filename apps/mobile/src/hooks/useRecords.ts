import type { RecordKind, StoredRecord } from '@jobsite/shared/types';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { collectionStore, type Collection, type RecordOrder } from '../stores/collection-store';
import { storeOf } from '../stores/runtime';

/** `order` must be the same function on every render. */
export function useRecords<T extends StoredRecord>(kind: RecordKind<T>, order: RecordOrder<T>): Collection<T> {
  return useStore(collectionStore(kind, order));
}

/** One record, without loading the others: undefined while it loads, null if there is none. */
export function useRecord<T extends StoredRecord>(kind: RecordKind<T>, id: string | undefined): T | null | undefined {
  const [found, setFound] = useState<{ id: string; record: T | null }>();

  useEffect(() => {
    if (id === undefined) return;
    let wanted = true;
    const show = (record: T | null): void => void (wanted && setFound({ id, record }));
    const store = storeOf(kind);
    store.get(kind, id).then(show, () => show(null));
    const stop = store.subscribe((event) => {
      if ('wiped' in event) return show(null);
      for (const change of event.changes) {
        if (change.kind === kind && change.record.id === id)
          show(change.action === 'put' ? (change.record as T) : null);
      }
    });
    return () => {
      wanted = false;
      stop();
    };
  }, [kind, id]);

  if (id === undefined) return null;
  return found?.id === id ? found.record : undefined;
}
