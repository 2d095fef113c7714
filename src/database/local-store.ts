import { createStore } from 'zustand/vanilla';

import { AppError } from '@/errors';
import type { PlatformServices } from '@/platform/platform-services';
import type { SqliteDatabase } from '@/platform/sqlite';
import type { Unsubscribe } from '@/platform/subscription';

import { migrateDatabase } from './migrate';

export interface LocalStore extends Pick<PlatformServices, 'clock' | 'generateId'> {
  sqlite: SqliteDatabase;
  /** Runs `writeRows` in one transaction and notifies subscribers. Throws `storage_failed` after a rollback. */
  write: (writeRows: () => void) => void;
  subscribe: (listener: () => void) => Unsubscribe;
  getWriteCount: () => number;
}

/** The store as one user sees it. Every query of records takes this and filters by `userId`. */
export interface UserDatabase extends LocalStore {
  userId: string;
}

export function openLocalStore({ database: sqlite, clock, generateId }: PlatformServices): LocalStore {
  migrateDatabase(sqlite);
  const writeCount = createStore(() => 0);

  function write(writeRows: () => void): void {
    try {
      sqlite.transaction(writeRows);
    } catch (cause) {
      throw new AppError('storage_failed', 'The SQLite transaction was rolled back', { cause });
    }
    writeCount.setState((count) => count + 1);
  }

  return {
    sqlite,
    clock,
    generateId,
    write,
    subscribe: writeCount.subscribe,
    getWriteCount: writeCount.getState,
  };
}
