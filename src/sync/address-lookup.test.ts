import { randomUUID } from 'node:crypto';

import { correctShift } from '@/commands/correct-shift';
import { listEvents } from '@/database/events';
import { buildEvent, buildReport, SHIFT_ID } from '@testing/factories';
import { createTestServices } from '@testing/services';
import { listQueuedOperations } from '@testing/sync-stubs';

const EVENT = buildEvent('start', '06:00', { lat: 35.58, lon: 139.74, addressState: 'pending' });
const REPORT = buildReport({ events: [EVENT] });

it('stores and enqueues the address', async () => {
  const { services, http, db } = await createTestServices({ reports: [REPORT] });
  http.stub('GET /geocode/reverse', { address: '1 Test Street' });

  await services.sync.flush();

  const expectedFields = { id: EVENT.id, address: '1 Test Street', addressState: 'resolved' };
  expect(listEvents(db, SHIFT_ID)).toMatchObject([expectedFields]);
  expect(listQueuedOperations(db)).toEqual([{ kind: 'event.update', payload: expectedFields }]);
});

it.each([
  { status: 404, attemptCount: 2, addressState: 'pending' },
  { status: 404, attemptCount: 3, addressState: 'failed' },
  { status: 422, attemptCount: 3, addressState: 'failed' },
  { status: 503, attemptCount: 10, addressState: 'pending' },
])(
  'is $addressState after $attemptCount responses with status $status',
  async ({ status, attemptCount, addressState }) => {
    const { services, http, db } = await createTestServices({ reports: [REPORT] });
    http.stub('GET /geocode/reverse', {}, { status });

    for (let attempt = 0; attempt < attemptCount; attempt++) await services.sync.flush();

    expect(listEvents(db, SHIFT_ID)).toMatchObject([{ addressState }]);
  },
);

it('keeps a location that the driver typed during the lookup', async () => {
  const { services, http, db } = await createTestServices({ reports: [REPORT] });
  const change = { id: randomUUID(), eventId: EVENT.id, kind: 'location', address: 'Gate 4' } as const;
  http.stub('GET /geocode/reverse', () => {
    correctShift(services, SHIFT_ID, { reason: 'No signal', changes: [change] });
    return { address: '1 Test Street' };
  });

  await services.sync.flush();

  expect(listEvents(db, SHIFT_ID)).toMatchObject([{ address: 'Gate 4' }]);
});
