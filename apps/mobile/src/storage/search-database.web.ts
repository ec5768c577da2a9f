import type { SearchDatabase, SqlRow } from '@jobsite/shared/search';
import { createStore, del, get, set } from 'idb-keyval';

const WORKER_FILE = 'search-worker.js';
const COPY = 'index';

type WorkerMessage = { rows: SqlRow[] } | { error: string } | { copy: Blob };

/** SQLite runs in a worker, served from `public/`, so that no statement holds up the page. */
export function openSearchDatabase(): SearchDatabase {
  const copies = createStore('search', 'copies');
  let worker: Worker | undefined;

  function send(request: object): Promise<SqlRow[]> {
    const asked = (worker ??= new Worker(WORKER_FILE, { type: 'module' }));
    return new Promise((resolve, reject) => {
      asked.onmessage = ({ data }: MessageEvent<WorkerMessage>) => {
        if ('rows' in data) resolve(data.rows);
        else if ('error' in data) reject(new Error(data.error));
        // Without a copy, as on a full disk, the next visit only has more to index.
        else set(COPY, data.copy, copies).catch(() => undefined);
      };
      asked.onerror = () => {
        asked.terminate();
        worker = undefined;
        reject(new Error('The search worker did not start'));
      };
      asked.postMessage(request);
    });
  }

  return {
    async run(sql, bind) {
      if (!worker) await send({ saved: await get<Blob>(COPY, copies).catch(() => undefined) });
      return send({ sql, bind });
    },
    async erase() {
      // The worker goes first, so that it sends no copy of the old index afterwards.
      if (worker) await send({});
      await del(COPY, copies);
    },
  };
}
