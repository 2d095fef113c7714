import { buildEvent, buildTime, SHIFT_ID } from '@testing/factories';
import { buildFixes } from '@testing/recordings';
import { createTestServices } from '@testing/services';

import { enqueueOperation, listWaitingItems, markItemFailed } from './queue';
import { countUnsentItems, getUnsentItems } from './unsent-items';

const EVENT = buildEvent('arriveLoad', '07:00');

function enqueuePoints(db, pointCount) {
  const payload = { shiftId: SHIFT_ID, points: buildFixes(buildTime('06:00'), pointCount) };
  enqueueOperation(db, SHIFT_ID, { kind: 'trackPoints.append', payload });
}

async function createQueueWithRouteAndEvent() {
  const { db } = await createTestServices();
  enqueuePoints(db, 2);
  enqueueOperation(db, SHIFT_ID, { kind: 'event.create', payload: EVENT });
  enqueueOperation(db, SHIFT_ID, { kind: 'event.update', payload: { id: EVENT.id, note: 'Gate 4' } });
  enqueuePoints(db, 3);
  return db;
}

it('merges the items of a route, or of an event, into the first', async () => {
  const db = await createQueueWithRouteAndEvent();

  expect(getUnsentItems(db).waiting).toMatchObject([
    { operation: { kind: 'trackPoints.append' }, pointCount: 5 },
    { operation: { kind: 'event.create' }, pointCount: 0 },
  ]);
});

it('counts a route once and an event once', async () => {
  expect(countUnsentItems(await createQueueWithRouteAndEvent())).toBe(2);
});

it('lists the failed and the waiting points of a route separately', async () => {
  const db = await createQueueWithRouteAndEvent();

  markItemFailed(db, listWaitingItems(db, 1)[0].clientId, 'shift_not_found');

  expect(getUnsentItems(db)).toMatchObject({
    failedGroups: [{ items: [{ pointCount: 2 }] }],
    waiting: [{ kind: 'event.create' }, { pointCount: 3 }],
  });
});
