import type { ApiAuthentication } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import type { LocalStore } from '@/database/local-store';
import type { TokenStorage } from '@/platform/token-storage';

import { type SessionStore, updateStoredSession } from './session-store';

export function createAuthentication(
  tokenStorage: TokenStorage,
  store: LocalStore,
  { state }: SessionStore,
): ApiAuthentication {
  async function getToken(): Promise<string | null> {
    // The keychain survives a reinstall, so a token counts only while SQLite has its session.
    if (state.getState().status === 'signedOut') return null;

    // Without the token the server would answer 401, and a locked keychain would sign the user out.
    const token = await tokenStorage
      .readToken()
      .catch(() => Promise.reject(new ApiError('token_unavailable')));
    if (token === null) updateStoredSession(store, { isExpired: true });
    return token;
  }

  function markDeactivated(code: 'member_deactivated' | 'company_deactivated'): void {
    const current = state.getState();
    if (current.status !== 'member') return;
    const account = {
      user: current.user,
      member: { ...current.member, active: code !== 'member_deactivated' },
      company: { ...current.company, active: code !== 'company_deactivated' },
    };
    updateStoredSession(store, { account });
  }

  async function handleRefusal({ code }: ApiError, token: string): Promise<void> {
    if (code !== 'unauthenticated' && code !== 'member_deactivated' && code !== 'company_deactivated') return;
    // A late response to an earlier session's request says nothing about this session.
    if (token !== (await getToken())) return;

    if (code === 'unauthenticated') {
      updateStoredSession(store, { isExpired: true });
      await tokenStorage.deleteToken();
    } else {
      markDeactivated(code);
    }
  }

  return { getToken, handleRefusal };
}
