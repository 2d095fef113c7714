import type { ApiClient } from '@/api/api-client';
import type { PlatformServices } from '@/platform/platform-services';
import type { SessionService } from '@/session/session-service';

export interface SyncDependencies extends PlatformServices {
  api: ApiClient;
  session: SessionService;
  /** Called after an upload that changed the server's report list. */
  onReportsChanged: () => void;
}
