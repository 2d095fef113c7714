import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDeviceState, type StoredSession, updateDeviceState } from '@/database/device-state';
import type { LocalStore, UserDatabase } from '@/database/local-store';
import { AppError } from '@/errors';

import { type Membership, deriveSessionState, type SessionState } from './session-state';

/** Who uses the phone. SQLite is the source, so neither launch nor the location task waits for the network. */
export interface SessionStore {
  state: StoreApi<SessionState>;
  getMembership: () => Membership;
  /** Also works after the token expired, because the user's shift goes on recording. */
  getUserDatabase: () => UserDatabase;
  /** Returns `null` unless requests would be sent with this user's token. */
  findSignedInDatabase: () => UserDatabase | null;
  /** Check it after each `await`, because another user can have signed in. */
  isSignedIn: (userId: string) => boolean;
}

export function updateStoredSession(store: LocalStore, fields: Partial<StoredSession>): void {
  const { session } = getDeviceState(store);
  if (session) store.write(() => updateDeviceState(store, { session: { ...session, ...fields } }));
}

export function createSessionStore(store: LocalStore): SessionStore {
  let storedSession = getDeviceState(store).session;
  const state = createStore(() => deriveSessionState(store, storedSession));
  store.subscribe(() => {
    storedSession = getDeviceState(store).session;
    state.setState(replaceEqualDeep(state.getState(), deriveSessionState(store, storedSession)), true);
  });

  function getMembership(): Membership {
    const current = state.getState();
    if (current.status === 'member') return current;
    throw new AppError('membership_required', `The session has status=${current.status}`);
  }

  function getUserDatabase(): UserDatabase {
    if (!storedSession) throw new AppError('unauthenticated', 'No session is stored');
    return { ...store, userId: storedSession.account.user.id };
  }

  function findSignedInDatabase(): UserDatabase | null {
    const current = state.getState();
    return current.status === 'signedOut' ? null : { ...store, userId: current.user.id };
  }

  function isSignedIn(userId: string): boolean {
    return findSignedInDatabase()?.userId === userId;
  }

  return { state, getMembership, getUserDatabase, findSignedInDatabase, isSignedIn };
}
