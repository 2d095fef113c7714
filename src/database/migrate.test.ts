import { sql } from 'drizzle-orm';

import { createFakePlatform } from '@testing/fake-platform';

import { migrateDatabase, STATEMENT_SEPARATOR } from './migrate';
import migrationBundle from './migrations/migrations';
import { queueItemsTable } from './schema';

async function openFirstSchema() {
  const { database } = await createFakePlatform();
  for (const statement of migrationBundle.migrations.m0000.split(STATEMENT_SEPARATOR))
    database.run(statement);
  database.run('PRAGMA user_version = 1');
  return database;
}

it.each([
  ['trackPoints.append', { shiftId: 'shift', points: [{}, {}] }, { groupKey: 'shift', pointCount: 2 }],
  ['event.update', { id: 'event', note: 'Gate 4' }, { groupKey: 'event', pointCount: 0 }],
  ['rollCall.create', { id: 'roll-call' }, { groupKey: 'client', pointCount: 0 }],
])('keeps and groups a %s item that the first schema queued', async (kind, payload, expectedColumns) => {
  const sqlite = await openFirstSchema();
  const operation = { kind, payload };
  sqlite.run(sql`INSERT INTO users (id) VALUES ('user')`);
  sqlite.run(sql`
    INSERT INTO queue_items (client_id, user_id, record_id, operation, created_at)
    VALUES ('client', 'user', 'shift', ${JSON.stringify(operation)}, '2027-01-08T00:00:00.000Z')
  `);

  migrateDatabase(sqlite);

  expect(sqlite.select().from(queueItemsTable).all()).toMatchObject([{ operation, ...expectedColumns }]);
});
