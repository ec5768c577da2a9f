// The search index of the browser build: SQLite in memory, one request at a time. Whenever writing pauses, the page is
// sent a copy of the whole database to keep, so a reload in the middle of a write cannot tear it.
import loadSqlite from './vendor/sqlite/index.mjs';

const PAUSE_BEFORE_COPY = 400;

// SQLite's own file storage is not used.
globalThis.sqlite3ApiConfig = { disable: { vfs: { opfs: true, 'opfs-wl': true, 'opfs-sahpool': true } } };

const loading = loadSqlite();
let database;
let copyTimer;

async function open({ oo1, capi, wasm }, saved) {
  clearTimeout(copyTimer);
  database?.close();
  database = new oo1.DB();
  if (!saved) return [];
  const bytes = new Uint8Array(await saved.arrayBuffer());
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  capi.sqlite3_deserialize(database, 'main', wasm.allocFromTypedArray(bytes), bytes.length, bytes.length, flags);
  return [];
}

function run({ capi }, sql, bind) {
  const before = database.changes(true);
  const rows = database.exec({ sql, bind, rowMode: 'array', returnValue: 'resultRows' });
  const inTransaction = !capi.sqlite3_get_autocommit(database);
  if (inTransaction || sql === 'COMMIT' || database.changes(true) !== before) {
    clearTimeout(copyTimer);
    const sendCopy = () => self.postMessage({ copy: new Blob([capi.sqlite3_js_db_export(database)]) });
    if (!inTransaction) copyTimer = setTimeout(sendCopy, PAUSE_BEFORE_COPY);
  }
  return rows;
}

self.onmessage = ({ data: { sql, bind, saved } }) =>
  loading
    .then((sqlite) => (sql ? run(sqlite, sql, bind) : open(sqlite, saved)))
    .then(
      (rows) => self.postMessage({ rows }),
      (error) => self.postMessage({ error: String(error) }),
    );
