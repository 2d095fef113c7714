import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** The one connection, with foreign keys on. A transaction callback must be synchronous to roll back. */
export type SqliteDatabase = BaseSQLiteDatabase<'sync', unknown>;
