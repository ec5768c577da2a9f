import type { SearchDatabase, SqlRow } from '@jobsite/shared/search';

type Answer = { rows: SqlRow[] } | { error: string };

/** SQLite runs in `public/search-worker.js`, so that no statement holds up the page. */
export function openSearchDatabase(): SearchDatabase {
  let worker: Worker | undefined;

  function send(request: object): Promise<SqlRow[]> {
    const asked = (worker ??= new Worker(new URL('search-worker.js', document.baseURI), { type: 'module' }));
    return new Promise((resolve, reject) => {
      asked.onmessage = ({ data }: MessageEvent<Answer>) =>
        'error' in data ? reject(new Error(data.error)) : resolve(data.rows);
      asked.onerror = () => {
        asked.terminate();
        worker = undefined;
        reject(new Error('The search worker did not start'));
      };
      asked.postMessage(request);
    });
  }

  return {
    run: (sql, bind) => send({ sql, bind }),
    erase: async () => void (await send({ erase: true })),
  };
}
