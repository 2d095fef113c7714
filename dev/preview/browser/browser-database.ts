import type { SqliteDatabase } from '@/platform/sqlite';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { exportDatabase, openInMemoryDatabase } from '../../stand-ins/in-memory-database';

const STORAGE_KEY = 'database';

/** Opens a sql.js database that is saved to IndexedDB after each write. */
export async function openBrowserDatabase(): Promise<SqliteDatabase> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const connection = new Database(await get<Uint8Array>(STORAGE_KEY));
  let isSaveScheduled = false;

  function scheduleSave(query: string): void {
    if (isSaveScheduled || query.startsWith('select')) return;
    isSaveScheduled = true;
    // Transactions are synchronous, so none is open in a microtask.
    queueMicrotask(() => {
      isSaveScheduled = false;
      void set(STORAGE_KEY, exportDatabase(connection));
    });
  }

  return openInMemoryDatabase(connection, { logQuery: scheduleSave });
}
