import type { UserDatabase } from '@/database/local-store';
import { enqueueOperation } from '@/database/queue';
import { enqueueTrackPoints, insertTrackPoints } from '@/database/track-points';
import { countUnsentItems, getUnsentItems } from '@/database/unsent-items';
import { HOUR_MS } from '@/domain/time';
import { buildReport, buildTime, SHIFT_ID } from '@testing/factories';
import { buildFixes } from '@testing/recordings';
import { createTestServices } from '@testing/services';
import { listQueuedOperations, listSentBatches, stubUpload } from '@testing/sync-stubs';

function enqueueEventUpdates(db: UserDatabase, eventIds: string[]) {
  for (const id of eventIds) enqueueOperation(db, SHIFT_ID, { kind: 'event.update', payload: { id } });
}

function listEventIds(operations) {
  return operations.map(({ payload }) => payload.id);
}

it('dequeues the items that the server accepts', async () => {
  const { services, http, db } = await createTestServices();
  stubUpload(http);
  enqueueEventUpdates(db, ['first', 'second']);

  await services.sync.flush();

  expect(countUnsentItems(db)).toBe(0);
});

it('sends items in sequence order after the clock was set back', async () => {
  const { services, http, db, platform } = await createTestServices();
  enqueueEventUpdates(db, ['first']);
  platform.clock.advanceTime(-HOUR_MS);
  enqueueEventUpdates(db, ['second']);

  await services.sync.flush();

  expect(listEventIds(listSentBatches(http)[0])).toEqual(['first', 'second']);
});

it('sends at most 50 items in a batch', async () => {
  const { services, http, db } = await createTestServices();
  stubUpload(http);
  enqueueEventUpdates(db, Array(120).fill('event'));

  await services.sync.flush();

  expect(listSentBatches(http).map((batch) => batch.length)).toEqual([50, 50, 20]);
});

it('sends at most 500 points in a batch', async () => {
  const { services, http, db } = await createTestServices({ reports: [buildReport()] });
  stubUpload(http);
  insertTrackPoints(db, SHIFT_ID, buildFixes(buildTime('06:00'), 501), { isEnqueued: false });
  enqueueTrackPoints(db, SHIFT_ID);

  await services.sync.flush();

  const pointCounts = listSentBatches(http).map(
    (batch) => batch.flatMap(({ payload }) => payload.points).length,
  );
  expect(pointCounts).toEqual([500, 1]);
});

it.each([
  ['a 5xx', { code: 'internal_error' }, { status: 500 }],
  ['a 4xx for the whole request', { code: 'rate_limited' }, { status: 429 }],
  ["a captive portal's page", '<h1>Free Wi-Fi</h1>', { contentType: 'text/html' }],
  ['a 200 without results', {}, {}],
  ['a result for another clientId', { results: [{ clientId: 'other', status: 200, code: null }] }, {}],
])('keeps every item waiting after %s', async (_, body, options) => {
  const { services, http, db } = await createTestServices();
  http.stub('POST /sync/batch', body, options);
  enqueueEventUpdates(db, ['first', 'second']);

  await services.sync.flush();

  expect(listEventIds(listQueuedOperations(db))).toEqual(['first', 'second']);
});

it("keeps an item waiting when its rejection follows an earlier item's 5xx", async () => {
  const { services, http, db } = await createTestServices();
  http.stub('POST /sync/batch', ({ body }) => ({
    results: [
      { clientId: body.items[0].clientId, status: 500, code: 'internal_error' },
      { clientId: body.items[1].clientId, status: 404, code: 'event_not_found' },
    ],
  }));
  enqueueEventUpdates(db, ['first', 'second']);

  await services.sync.flush();

  expect(listEventIds(listQueuedOperations(db))).toEqual(['first', 'second']);
});

it('marks a rejected item failed, and moves on', async () => {
  const { services, http, db } = await createTestServices({ reports: [buildReport()] });
  stubUpload(http, ({ payload }) => (payload.id === 'first' ? 'event_not_found' : null));
  enqueueEventUpdates(db, ['first', 'second']);

  await services.sync.flush();

  expect(getUnsentItems(db)).toMatchObject({
    waiting: [],
    failedGroups: [
      {
        shift: { id: SHIFT_ID },
        errorCode: 'event_not_found',
        items: [{ operation: { payload: { id: 'first' } } }],
      },
    ],
  });
});

it('retries failed items in their original order, with their original clientIds', async () => {
  const { services, http, db } = await createTestServices();
  stubUpload(http, () => 'shift_not_found');
  enqueueEventUpdates(db, ['first', 'second']);
  await services.sync.flush();

  await services.sync.retryFailedItems();

  const [originalBatch, retriedBatch] = listSentBatches(http);
  expect(retriedBatch).toEqual(originalBatch);
});

it('gives the cause of a failed attempt in the status', async () => {
  const { services, db } = await createTestServices();
  enqueueEventUpdates(db, ['first']);

  await services.sync.flush();

  expect(services.sync.status.getState()).toMatchObject({
    isSyncing: false,
    errorCode: 'network_unavailable',
  });
});
