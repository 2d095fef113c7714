import { asc, eq } from 'drizzle-orm';

import type { Correction } from '@/domain/correction';

import type { UserDatabase } from './local-store';
import { correctionsTable } from './schema';

export function listCorrections(db: UserDatabase, shiftId: string): Correction[] {
  return db.sqlite
    .select({ record: correctionsTable.record })
    .from(correctionsTable)
    .where(eq(correctionsTable.shiftId, shiftId))
    .orderBy(asc(correctionsTable.sequence))
    .all()
    .map(({ record }) => record);
}

export function insertCorrection(db: UserDatabase, record: Correction): void {
  db.sqlite.insert(correctionsTable).values({ shiftId: record.shiftId, record }).run();
}

export function replaceCorrections(db: UserDatabase, shiftId: string, corrections: Correction[]): void {
  db.sqlite.delete(correctionsTable).where(eq(correctionsTable.shiftId, shiftId)).run();
  for (const correction of corrections) insertCorrection(db, correction);
}
