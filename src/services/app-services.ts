import { QueryClient } from '@tanstack/react-query';

import { type ApiClient, createApiClient } from '@/api/api-client';
import { type LocalStore, openLocalStore } from '@/database/local-store';
import type { PlatformServices } from '@/platform/platform-services';
import { createAuthentication } from '@/session/authentication';
import { createPreferencesService, type PreferencesService } from '@/session/preferences';
import { createSessionService, type SessionService } from '@/session/session-service';
import { createSessionStore, type SessionStore } from '@/session/session-store';
import { createSyncService, type SyncService } from '@/sync/sync-service';
import { createTrackingService, type TrackingService } from '@/tracking/tracking-service';

export interface AppServices extends PlatformServices {
  api: ApiClient;
  store: LocalStore;
  session: SessionService;
  preferences: PreferencesService;
  sync: SyncService;
  tracking: TrackingService;
  queryClient: QueryClient;
}

function createQueryClient(session: SessionStore): QueryClient {
  // The connectivity hint can be wrong, so it never pauses a request.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
  // The next user of the phone must not see cached responses.
  session.state.subscribe(({ status }) => {
    if (status === 'signedOut') queryClient.clear();
  });
  return queryClient;
}

/** Starts no timer and sends no request, so a headless launch of the location task can call it too. */
export function createAppServices(platform: PlatformServices): AppServices {
  const store = openLocalStore(platform);
  const sessionStore = createSessionStore(store);
  const authentication = createAuthentication(platform.tokenStorage, store, sessionStore);
  const api = createApiClient(platform, authentication);
  const session = createSessionService({ ...platform, api, store, sessionStore, authentication });
  const queryClient = createQueryClient(session);
  const onReportsChanged = (): void => void queryClient.invalidateQueries({ queryKey: ['reports'] });
  const sync = createSyncService({ ...platform, api, session, onReportsChanged });
  const tracking = createTrackingService({ ...platform, api, store, session, sync });
  platform.location.setFixHandler(tracking.handleFixes);

  return {
    ...platform,
    api,
    store,
    session,
    preferences: createPreferencesService(store),
    sync,
    tracking,
    queryClient,
  };
}
