import { sql } from 'drizzle-orm';
import { openDatabaseSync } from 'expo-sqlite';

import { openDatabase } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

function openMockedDatabase() {
  const statement = {
    executeSync: jest.fn(() => ({ changes: 1, lastInsertRowId: 7, getAllSync: () => [{ id: 7 }] })),
    executeForRawResultSync: jest.fn(() => ({ getAllSync: () => [[7]] })),
    finalizeSync: jest.fn(),
  };
  const connection = { execSync: jest.fn(), prepareSync: jest.fn(() => statement) };
  (openDatabaseSync as jest.Mock).mockReturnValue(connection);
  return { database: openDatabase(), connection, statement };
}

it.each(['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON'])('sets PRAGMA %s', (pragma) => {
  const { connection } = openMockedDatabase();

  expect(connection.execSync).toHaveBeenCalledWith(expect.stringContaining(`PRAGMA ${pragma}`));
});

it('binds parameters instead of inlining them', () => {
  const { database, connection, statement } = openMockedDatabase();

  database.run(sql`delete from shift where id = ${7}`);

  expect(connection.prepareSync).toHaveBeenCalledWith('delete from shift where id = ?');
  expect(statement.executeSync).toHaveBeenCalledWith([7]);
});

it.each([
  ['run', { changes: 1, lastInsertRowId: 7 }],
  ['all', [{ id: 7 }]],
  ['get', { id: 7 }],
  ['values', [[7]]],
] as const)('returns the result of %s with its statement finalized', (method, expectedResult) => {
  const { database, statement } = openMockedDatabase();

  expect(database[method](sql`select id from shift`)).toEqual(expectedResult);
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});

it('finalizes a statement that fails', () => {
  const { database, statement } = openMockedDatabase();
  statement.executeSync.mockImplementation(() => {
    throw new Error('database or disk is full');
  });

  expect(() => database.all(sql`select id from shift`)).toThrow('database or disk is full');
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});
