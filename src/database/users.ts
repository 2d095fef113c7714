import { eq } from 'drizzle-orm';

import type { UserDatabase } from './local-store';
import { usersTable } from './schema';

type UserState = Partial<Omit<typeof usersTable.$inferSelect, 'id'>>;

export function insertUser(db: UserDatabase): void {
  db.sqlite.insert(usersTable).values({ id: db.userId }).onConflictDoNothing().run();
}

/** Cascades to all the user's rows, unsent items included. */
export function deleteUser(db: UserDatabase): void {
  db.sqlite.delete(usersTable).where(eq(usersTable.id, db.userId)).run();
}

export function getUserState(db: UserDatabase): UserState {
  return db.sqlite.select().from(usersTable).where(eq(usersTable.id, db.userId)).get() ?? {};
}

export function updateUserState(db: UserDatabase, fields: UserState): void {
  db.sqlite.update(usersTable).set(fields).where(eq(usersTable.id, db.userId)).run();
}
