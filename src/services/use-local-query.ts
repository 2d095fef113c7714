import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState, useSyncExternalStore } from 'react';

import type { UserDatabase } from '@/database/local-store';

import { useServices } from './ServicesProvider';

/** Returns a getter that calls `read` once per write, and keeps the identity of every unchanged part. */
function cacheUntilWrite<Result>(db: UserDatabase, read: () => Result): () => Result {
  let cache: { writeCount: number; result: Result } | undefined;
  return () => {
    const writeCount = db.getWriteCount();
    if (cache?.writeCount !== writeCount)
      cache = { writeCount, result: replaceEqualDeep(cache?.result, read()) };
    return cache.result;
  };
}

/**
 * Reads the user's SQLite rows during the first render, and again after each write.
 * Define `read` at module scope. `parameters` are compared by value, so they must be JSON values.
 */
export function useLocalQuery<ReadParameters extends unknown[], Result>(
  read: (db: UserDatabase, ...parameters: ReadParameters) => Result,
  ...parameters: ReadParameters
): Result {
  const [db] = useState(useServices().session.getUserDatabase);
  const parametersJson = JSON.stringify(parameters);
  const getResult = useMemo(
    () => cacheUntilWrite(db, () => read(db, ...(JSON.parse(parametersJson) as ReadParameters))),
    [db, read, parametersJson],
  );
  return useSyncExternalStore(db.subscribe, getResult);
}
