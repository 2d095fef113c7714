import type { ApiClient } from '@/api/api-client';
import type { LocalStore } from '@/database/local-store';
import type { PlatformServices } from '@/platform/platform-services';
import type { SessionStore } from '@/session/session-store';
import type { SyncService } from '@/sync/sync-service';

export interface TrackingDependencies extends PlatformServices {
  api: ApiClient;
  store: LocalStore;
  session: SessionStore;
  sync: SyncService;
}
