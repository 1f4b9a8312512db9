import { expose, proxy } from 'comlink';
import { debounce } from 'es-toolkit';
import { clear, createStore, del, entries, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { sqlJsConnection } from '../standIns/sqlJsConnection.js';

const SNAPSHOT = 'snapshot';
const STATEMENTS_PER_SNAPSHOT = 500;

const engine = initSqlJs({ locateFile: () => wasmUrl });

/** IndexedDB holds a snapshot and the batches since, so a tap doesn't copy the whole file. */
async function open(name) {
  const disk = createStore(name, 'file');
  const saved = new Map(await entries(disk));
  const { bytes, upTo = 0 } = saved.get(SNAPSHOT) ?? {};
  const file = new (await engine).Database(bytes);
  const connection = sqlJsConnection(file);
  let position = upTo;
  let sinceSnapshot = 0;

  const snapshotSoon = debounce(async () => {
    const snapshot = { bytes: file.export(), upTo: position };
    sinceSnapshot = 0;
    await set(SNAPSHOT, snapshot, disk);
    await del(IDBKeyRange.bound(0, snapshot.upTo), disk);
  }, 500);

  async function apply(statements) {
    await connection.batch(statements);
    position += 1;
    sinceSnapshot += statements.length;
    if (sinceSnapshot > STATEMENTS_PER_SNAPSHOT) snapshotSoon();
    return position;
  }

  async function close() {
    snapshotSoon.cancel();
    await connection.close();
  }

  while (saved.has(position + 1)) await apply(saved.get(position + 1));

  return proxy({
    query: connection.query,
    batch: async statements => set(await apply(statements), statements, disk),
    close,
    destroy: () => Promise.all([clear(disk), close()]),
  });
}

expose({ open });
