import { drizzle } from 'drizzle-orm/expo-sqlite';
import {
  openDatabaseSync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
} from 'expo-sqlite';

import type { SqliteDatabase } from '../sqlite';

const DATABASE_NAME = 'haulbook.db';

type ExecuteMethod = 'executeSync' | 'executeForRawResultSync';
type BufferedResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

function executeAndFinalize(
  connection: SQLiteDatabase,
  method: ExecuteMethod,
  query: string,
  params: SQLiteBindParams,
): BufferedResult {
  const statement = connection.prepareSync(query);
  try {
    const result =
      method === 'executeSync' ? statement.executeSync(params) : statement.executeForRawResultSync(params);
    const rows = result.getAllSync();
    const { changes, lastInsertRowId } = result;
    return { changes, lastInsertRowId, getAllSync: () => rows, getFirstSync: () => rows[0] ?? null };
  } finally {
    statement.finalizeSync();
  }
}

/** drizzle's driver never finalizes a statement, which would leak several for each fix of a shift. */
function createFinalizingClient(connection: SQLiteDatabase): SQLiteDatabase {
  const prepareSync = (
    query: string,
  ): Record<ExecuteMethod, (params: SQLiteBindParams) => BufferedResult> => ({
    executeSync: (params) => executeAndFinalize(connection, 'executeSync', query, params),
    executeForRawResultSync: (params) =>
      executeAndFinalize(connection, 'executeForRawResultSync', query, params),
  });
  // The driver calls no other method of its client.
  return { prepareSync } as SQLiteDatabase;
}

export function openDatabase(): SqliteDatabase {
  const connection = openDatabaseSync(DATABASE_NAME);
  connection.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON');
  return drizzle(createFinalizingClient(connection));
}
