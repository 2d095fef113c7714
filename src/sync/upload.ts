import type { ApiClient } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import { syncBatch, type SyncResult } from '@/api/generated';
import { getVerifiedBody } from '@/api/verified-body';
import type { UserDatabase } from '@/database/local-store';
import { dequeueItems, listWaitingItems, markItemFailed, type QueueItem } from '@/database/queue';
import { MAX_POINTS_PER_BATCH } from '@/database/track-points';

/** `errorCode` is `null` when the server accepted the item. */
type FinalResult = Pick<QueueItem, 'clientId' | 'errorCode'>;

const MAX_ITEMS_PER_BATCH = 50;

export function selectNextBatch(db: UserDatabase): QueueItem[] {
  const batch: QueueItem[] = [];
  let pointCount = 0;
  for (const item of listWaitingItems(db, MAX_ITEMS_PER_BATCH)) {
    pointCount += item.pointCount;
    if (pointCount > MAX_POINTS_PER_BATCH) break;
    batch.push(item);
  }
  return batch;
}

/** Stops at the first item without a 2xx or 4xx status, because a later rejection can be its consequence. */
function listFinalResults(batch: QueueItem[], results: SyncResult[]): FinalResult[] {
  const finalResults: FinalResult[] = [];
  for (const { clientId } of batch) {
    const { status = 0, code } = results.find((result) => result.clientId === clientId) ?? {};
    if (status >= 200 && status < 300) finalResults.push({ clientId, errorCode: null });
    else if (status >= 400 && status < 500)
      finalResults.push({ clientId, errorCode: code ?? 'unexpected_response' });
    else break;
  }
  return finalResults;
}

/** Dequeues the accepted items and marks the rejected ones. Throws if any item of `batch` is still waiting. */
export async function uploadBatch(api: ApiClient, db: UserDatabase, batch: QueueItem[]): Promise<void> {
  const items = batch.map(({ clientId, operation }) => ({ clientId, ...operation }));
  const response = await syncBatch({ client: api, body: { items } });
  const finalResults = listFinalResults(batch, getVerifiedBody(response, 'results').results);
  const acceptedIds = finalResults
    .filter(({ errorCode }) => errorCode === null)
    .map(({ clientId }) => clientId);

  db.write(() => {
    dequeueItems(db, acceptedIds);
    for (const { clientId, errorCode } of finalResults) {
      if (errorCode !== null) markItemFailed(db, clientId, errorCode);
    }
  });
  if (finalResults.length < batch.length) throw new ApiError('unexpected_response', response.status);
}
