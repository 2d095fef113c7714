import type { SqliteDatabase } from '@/platform/sqlite';
import { get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { exportDatabase, openInMemoryDatabase } from '../../stand-ins/in-memory-database';

const STORAGE_KEY = 'database';

async function openConnection(bytes: Uint8Array | undefined): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  return new sqlJs.Database(bytes);
}

/** Opens a copy of the SQLite file at `url`, and saves no change. */
export async function fetchDatabase(url: string): Promise<SqliteDatabase> {
  const response = await fetch(url);
  return openInMemoryDatabase(await openConnection(await response.bytes()));
}

/** Opens a sql.js database that is saved to IndexedDB after each write. */
export async function openSavedDatabase(): Promise<SqliteDatabase> {
  const connection = await openConnection(await get<Uint8Array>(STORAGE_KEY));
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
