import { setImmediate } from 'node:timers/promises';

import type { ErrorCode, GetSyncStateResponse } from '@/api/generated';
import type { UserDatabase } from '@/database/local-store';
import { listWaitingItems } from '@/database/queue';
import type { SyncOperation } from '@/database/sync-operation';
import type { Report } from '@/domain/report';

import { buildVehicle } from './factories';
import type { FakeHttp } from './fake-http';
import { buildAccount } from './services';

export type SyncItem = SyncOperation & { clientId: string };

/** Resolves after all background work that waits only for fakes. */
export async function flushPromises() {
  await setImmediate();
}

export function listQueuedOperations(db: UserDatabase) {
  return listWaitingItems(db, Number.MAX_SAFE_INTEGER).map(({ operation }) => operation);
}

export function listQueuedKinds(db: UserDatabase) {
  return listQueuedOperations(db).map(({ kind }) => kind);
}

export function listSentBatches(http: FakeHttp): SyncItem[][] {
  return http.listRequests('POST /sync/batch').map(({ body }) => body.items);
}

/** Accepts each item for which `findRejection` returns no code. */
export function stubUpload(http: FakeHttp, findRejection: (item: SyncItem) => ErrorCode | null = () => null) {
  http.stub('POST /sync/batch', ({ body }) => ({
    results: body.items.map((item: SyncItem) => {
      const code = findRejection(item);
      return { clientId: item.clientId, status: code ? 409 : 200, code };
    }),
  }));
}

/** Stubs every request of a download. The server holds `reports`, each at `revision`. */
export function stubDownload(
  http: FakeHttp,
  {
    reports = [],
    revision = 1,
    ...state
  }: Partial<GetSyncStateResponse> & { reports?: Report[]; revision?: number } = {},
) {
  http.stub('GET /me', buildAccount());
  http.stub('GET /sync/state', {
    vehicles: [buildVehicle()],
    inspectionItems: [],
    openDefects: [],
    rollCalls: [],
    inspections: [],
    shifts: reports.map(({ shift }) => ({ id: shift.id, state: shift.state, revision })),
    ...state,
  });
  for (const report of reports) http.stub(`GET /reports/${report.shift.id}`, { ...report, revision });
}
