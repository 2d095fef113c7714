import { sql } from 'drizzle-orm';

import type { SqliteDatabase } from '@/platform/sqlite';

import migrationBundle from './migrations/migrations';

export const STATEMENT_SEPARATOR = '--> statement-breakpoint';

// drizzle's migrator is asynchronous, and both the first render and the location task need the schema at once.
export function migrateDatabase(sqlite: SqliteDatabase): void {
  const appliedCount = sqlite.get<{ user_version: number }>(sql`PRAGMA user_version`).user_version;
  const migrations: string[] = Object.values(migrationBundle.migrations);
  if (appliedCount >= migrations.length) return;

  const statements = migrations
    .slice(appliedCount)
    .flatMap((migration) => migration.split(STATEMENT_SEPARATOR));
  sqlite.transaction(() => {
    for (const statement of statements) sqlite.run(sql.raw(statement));
    sqlite.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
  });
}
