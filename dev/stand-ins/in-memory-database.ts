import type { Logger } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/sql-js';
import type { Database } from 'sql.js';

import type { SqliteDatabase } from '@/platform/sqlite';

const ENABLE_FOREIGN_KEYS = 'PRAGMA foreign_keys = ON';

export function openInMemoryDatabase(connection: Database, logger?: Logger): SqliteDatabase {
  connection.run(ENABLE_FOREIGN_KEYS);
  return drizzle(connection, { logger });
}

export function exportDatabase(connection: Database): Uint8Array {
  const bytes = connection.export();
  // `export` reopens the connection, which resets its pragmas.
  connection.run(ENABLE_FOREIGN_KEYS);
  return bytes;
}
