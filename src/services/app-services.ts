import type { QueryClient } from '@tanstack/react-query';

import { type ApiClient, createApiClient } from '@/api/api-client';
import { type LocalStore, openLocalStore } from '@/database/local-store';
import type { PlatformServices } from '@/platform/platform-services';
import { createAuthentication } from '@/session/authentication';
import { createPreferencesService, type PreferencesService } from '@/session/preferences';
import { createSessionService, type SessionService } from '@/session/session-service';
import { createSessionStore } from '@/session/session-store';
import { createSyncService, type SyncService } from '@/sync/sync-service';
import { createTrackingService, type TrackingService } from '@/tracking/tracking-service';

import { createQueryClient } from './query-client';
import { invalidateReports } from './report-queries';

export interface AppServices extends PlatformServices {
  api: ApiClient;
  store: LocalStore;
  session: SessionService;
  preferences: PreferencesService;
  sync: SyncService;
  tracking: TrackingService;
  queryClient: QueryClient;
}

/** Starts no timer and sends no request, so a headless launch of the location task can call it too. */
export function createAppServices(platform: PlatformServices): AppServices {
  const store = openLocalStore(platform);
  const sessionStore = createSessionStore(store);
  const authentication = createAuthentication(platform.tokenStorage, store, sessionStore);
  const api = createApiClient(platform, authentication);
  const session = createSessionService({ ...platform, api, store, sessionStore, authentication });
  const queryClient = createQueryClient(session, platform.crashReporter);
  const onReportsChanged = (): void => void invalidateReports(queryClient);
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
