import type { ApiClient } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import { syncBatch, type SyncResult } from '@/api/generated';
import { getVerifiedBody } from '@/api/verified-body';
import type { UserDatabase } from '@/database/local-store';
import { dequeueItem, listWaitingItems, markItemFailed, type QueueItem } from '@/database/queue';
import { MAX_POINTS_PER_BATCH } from '@/database/track-points';

const MAX_ITEMS_PER_BATCH = 50;

export function selectNextBatch(db: UserDatabase): QueueItem[] {
  const batch: QueueItem[] = [];
  let pointCount = 0;
  for (const item of listWaitingItems(db, MAX_ITEMS_PER_BATCH)) {
    if (item.operation.kind === 'trackPoints.append') pointCount += item.operation.payload.points.length;
    if (pointCount > MAX_POINTS_PER_BATCH) break;
    batch.push(item);
  }
  return batch;
}

function isAccepted({ status }: SyncResult): boolean {
  return status >= 200 && status < 300;
}

function isRejected({ status }: SyncResult): boolean {
  return status >= 400 && status < 500;
}

/** Stops at the first item without a verdict: a later item may have been rejected only for the lack of it. */
function listVerdicts(batch: QueueItem[], results: SyncResult[]): SyncResult[] {
  const verdicts: SyncResult[] = [];
  for (const item of batch) {
    const result = results.find(({ clientId }) => clientId === item.clientId);
    if (!result || !(isAccepted(result) || isRejected(result))) break;
    verdicts.push(result);
  }
  return verdicts;
}

/** Dequeues the accepted items and marks the rejected ones. Throws if any item of `batch` is still waiting. */
export async function uploadBatch(api: ApiClient, db: UserDatabase, batch: QueueItem[]): Promise<void> {
  const items = batch.map(({ clientId, operation }) => ({ clientId, ...operation }));
  const response = await syncBatch({ client: api, body: { items } });
  const verdicts = listVerdicts(batch, getVerifiedBody(response, 'results').results);

  db.write(() => {
    for (const verdict of verdicts) {
      if (isAccepted(verdict)) dequeueItem(db, verdict.clientId);
      else markItemFailed(db, verdict.clientId, verdict.code ?? 'unexpected_response');
    }
  });
  if (verdicts.length < batch.length) throw new ApiError('unexpected_response', response.status);
}
