import type { Company, Language, Member } from '@/domain/company';
import type { Timestamp } from '@/domain/time';

import type { LocalStore } from './local-store';
import { deviceStateTable } from './schema';

export interface User {
  id: string;
  email: string;
}

/** The response of `GET /me`. */
export interface Account {
  user: User;
  member: Member | null;
  company: Company | null;
}

export interface StoredSession {
  account: Account;
  tokenIssuedAt: Timestamp;
  /** The server refused the token. The account is kept, so that an unclosed shift goes on recording. */
  isExpired: boolean;
}

export interface Preferences {
  language: 'system' | Language;
  appearance: 'system' | 'light' | 'dark';
}

interface DeviceState {
  session: StoredSession | null;
  preferences: Preferences;
}

const DEFAULT_PREFERENCES: Preferences = { language: 'system', appearance: 'system' };

export function getDeviceState({ sqlite }: LocalStore): DeviceState {
  const row = sqlite.select().from(deviceStateTable).get();
  return { session: row?.session ?? null, preferences: row?.preferences ?? DEFAULT_PREFERENCES };
}

export function updateDeviceState({ sqlite }: LocalStore, fields: Partial<DeviceState>): void {
  sqlite
    .insert(deviceStateTable)
    .values({ id: 1, ...fields })
    .onConflictDoUpdate({ target: deviceStateTable.id, set: fields })
    .run();
}
