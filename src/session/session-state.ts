import type { StoredSession, User } from '@/database/device-state';
import type { LocalStore } from '@/database/local-store';
import { findShiftInProgress } from '@/database/shifts';
import type { Company, Member } from '@/domain/company';

export interface Membership {
  user: User;
  member: Member;
  company: Company;
}

export type SessionState =
  | { status: 'signedOut'; reason: 'expired' | null; email: string | null; isShiftRecording: boolean }
  | { status: 'noCompany'; user: User }
  | ({ status: 'deactivated' } & Membership)
  | ({ status: 'member' } & Membership);

export function deriveSessionState(store: LocalStore, session: StoredSession | null): SessionState {
  if (!session) return { status: 'signedOut', reason: null, email: null, isShiftRecording: false };

  const { user, member, company } = session.account;
  const isActive = Boolean(member?.active && company?.active);
  if (session.isExpired) {
    const isShiftRecording = isActive && findShiftInProgress({ ...store, userId: user.id }) !== null;
    return { status: 'signedOut', reason: 'expired', email: user.email, isShiftRecording };
  }
  if (!member || !company) return { status: 'noCompany', user };
  return { status: isActive ? 'member' : 'deactivated', user, member, company };
}
