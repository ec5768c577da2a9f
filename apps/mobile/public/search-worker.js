// The search index of the browser build: SQLite on a file in the origin's private storage. One request at a time.
import loadSqlite from './vendor/sqlite/index.mjs';

const FILE = '/search.db';
/** After a reload, the page before it holds the file for a moment. */
const LOCK_WAIT = 1500;

// These two need headers that a static host does not send, and are not used.
globalThis.sqlite3ApiConfig = { disable: { vfs: { opfs: true, 'opfs-wl': true } } };

/** Resolves when this worker holds the lock, which it then keeps for as long as it lives. */
function takeLock() {
  return new Promise((resolve, reject) => {
    const hold = () => new Promise(() => resolve());
    navigator.locks.request(FILE, { signal: AbortSignal.timeout(LOCK_WAIT) }, hold).catch(reject);
  });
}

async function start() {
  const sqlite = await loadSqlite();
  // Only one tab can have the file. Another, or a window with no private storage, keeps its index in memory.
  const pool = await takeLock()
    .then(() => sqlite.installOpfsSAHPoolVfs({ name: 'search', initialCapacity: 3 }))
    .catch(() => undefined);
  let database;
  return async ({ sql, bind, erase }) => {
    if (erase) {
      database?.close();
      database = undefined;
      await pool?.wipeFiles();
      return [];
    }
    database ??= pool ? new pool.OpfsSAHPoolDb(FILE) : new sqlite.oo1.DB();
    return database.exec({ sql, bind, rowMode: 'array', returnValue: 'resultRows' });
  };
}

const started = start();

self.onmessage = ({ data }) =>
  started
    .then((answer) => answer(data))
    .then(
      (rows) => self.postMessage({ rows }),
      (error) => self.postMessage({ error: String(error) }),
    );
