import { type ApiAuthentication, type ApiClient, buildAuthHeaders } from '@/api/api-client';
import * as operations from '@/api/generated';
import { getVerifiedBody } from '@/api/verified-body';
import { type Account, getDeviceState, updateDeviceState } from '@/database/device-state';
import type { LocalStore } from '@/database/local-store';
import { writeAndDeleteUnusedPhotos } from '@/database/photos';
import { deleteUser, insertUser } from '@/database/users';
import type { Company } from '@/domain/company';
import { DAY_MS, getElapsedMs } from '@/domain/time';
import type { PlatformServices } from '@/platform/platform-services';

import { type SessionStore, updateStoredSession } from './session-store';

export interface Credentials {
  email: string;
  password: string;
}

export interface SessionService extends SessionStore, Pick<ApiAuthentication, 'getToken'> {
  signIn: (credentials: Credentials) => Promise<void>;
  signUp: (credentials: Credentials) => Promise<void>;
  signInWithToken: (token: string) => Promise<void>;
  refreshAccount: () => Promise<void>;
  /** Stores the response to a change of the company, which then needs no `refreshAccount`. */
  storeCompany: (company: Company) => void;
  renewTokenIfDue: () => Promise<void>;
  /** Keeps the user's local records and unsent items. It does not wait for the network. */
  signOut: () => Promise<void>;
  /** Signs out and deletes the user's local records. Call it after the server deleted the account. */
  deleteLocalAccount: () => Promise<void>;
}

interface SessionDependencies extends PlatformServices {
  api: ApiClient;
  store: LocalStore;
  sessionStore: SessionStore;
  authentication: ApiAuthentication;
}

const TOKEN_RENEWAL_AGE_MS = DAY_MS;

export function createSessionService(dependencies: SessionDependencies): SessionService {
  const { api, store, sessionStore, authentication, clock, photoStore, tokenStorage } = dependencies;

  async function signInWithToken(token: string): Promise<void> {
    const account = getVerifiedBody(
      await operations.getMe({ client: api, headers: buildAuthHeaders(token) }),
      'user',
    );
    // Until the new session is stored, the previous user's queue must not be sent with this token.
    if (!sessionStore.isSignedIn(account.user.id)) updateStoredSession(store, { isExpired: true });
    await tokenStorage.writeToken(token);
    store.write(() => {
      insertUser({ ...store, userId: account.user.id });
      updateDeviceState(store, { session: { account, tokenIssuedAt: clock.now(), isExpired: false } });
    });
  }

  async function signIn(credentials: Credentials): Promise<void> {
    const { data } = await operations.signIn({ client: api, body: credentials });
    await signInWithToken(data.token);
  }

  async function signUp(credentials: Credentials): Promise<void> {
    const { data } = await operations.signUp({ client: api, body: credentials });
    await signInWithToken(data.token);
  }

  // Responses can arrive out of order, and one from before a join would undo the membership.
  let accountRequestCount = 0;
  let storedAccountRequestNumber = 0;

  function storeAccount(account: Account, requestNumber: number): void {
    if (!sessionStore.isSignedIn(account.user.id) || requestNumber < storedAccountRequestNumber) return;
    storedAccountRequestNumber = requestNumber;
    updateStoredSession(store, { account });
  }

  async function refreshAccount(): Promise<void> {
    const requestNumber = ++accountRequestCount;
    storeAccount(getVerifiedBody(await operations.getMe({ client: api }), 'user'), requestNumber);
  }

  function storeCompany(company: Company): void {
    const account = getDeviceState(store).session?.account;
    if (account?.company?.id === company.id) storeAccount({ ...account, company }, ++accountRequestCount);
  }

  async function renewTokenIfDue(): Promise<void> {
    const { session } = getDeviceState(store);
    // The age is negative after the clock was set back.
    if (!session || Math.abs(getElapsedMs(session.tokenIssuedAt, clock.now())) < TOKEN_RENEWAL_AGE_MS) return;

    const previousToken = await authentication.getToken();
    const { token } = getVerifiedBody(await operations.renewToken({ client: api }), 'token');
    if (previousToken !== (await authentication.getToken())) return;
    await tokenStorage.writeToken(token);
    updateStoredSession(store, { tokenIssuedAt: clock.now() });
  }

  async function deleteSession(): Promise<void> {
    store.write(() => updateDeviceState(store, { session: null }));
    await tokenStorage.deleteToken();
  }

  async function signOut(): Promise<void> {
    const headers = buildAuthHeaders(await authentication.getToken());
    await deleteSession();
    // Offline the revocation fails, and the deleted token stays valid until it expires.
    void operations.signOut({ client: api, headers, throwOnError: false });
  }

  async function deleteLocalAccount(): Promise<void> {
    const db = sessionStore.getUserDatabase();
    await deleteSession();
    writeAndDeleteUnusedPhotos(db, photoStore, () => deleteUser(db));
  }

  return {
    ...sessionStore,
    getToken: authentication.getToken,
    signIn,
    signUp,
    signInWithToken,
    refreshAccount,
    storeCompany,
    renewTokenIfDue,
    signOut,
    deleteLocalAccount,
  };
}
