import { randomUUID } from 'node:crypto';

import { listCorrections } from '@/database/corrections';
import { findShift } from '@/database/shifts';
import { buildEvent, buildReport, buildShift, buildTime, SHIFT_ID } from '@testing/factories';
import { matchErrorCode } from '@testing/matchers';
import { createTestServices } from '@testing/services';
import { listQueuedKinds } from '@testing/sync-stubs';

import { correctShift } from './correct-shift';

const START = buildEvent('start', '06:00', { address: '1 Test Street', addressState: 'resolved' });

function createServicesOnDuty() {
  return createTestServices({ now: buildTime('15:00'), reports: [buildReport({ events: [START] })] });
}

function applyChanges(services, ...changeFields) {
  const changes = changeFields.map((fields) => ({ id: randomUUID(), eventId: START.id, ...fields }));
  correctShift(services, SHIFT_ID, { reason: 'Forgot to tap', changes });
}

function buildAddition(type, time) {
  return { kind: 'addEvent', eventId: randomUUID(), type, at: buildTime(time), note: null, fuelLitres: null };
}

it('adds both events of a missed break in one queue item', async () => {
  const { services, db } = await createServicesOnDuty();

  applyChanges(services, buildAddition('breakStart', '12:00'), buildAddition('breakEnd', '12:45'));

  expect(findShift(db, SHIFT_ID).breakMinutes).toBe(45);
  expect(listQueuedKinds(db)).toEqual(['correction.create']);
});

it('keeps the original time, with who changed it and when', async () => {
  const { services, db } = await createServicesOnDuty();

  applyChanges(services, { kind: 'time', at: buildTime('05:58') });

  expect(listCorrections(db, SHIFT_ID)).toMatchObject([
    {
      previousAt: START.at,
      at: buildTime('05:58'),
      correctedByName: 'Ken Sato',
      correctedAt: buildTime('15:00'),
    },
  ]);
});

it("moves the shift's start and date with the start event", async () => {
  const { services, db } = await createServicesOnDuty();
  const startedAt = buildTime('23:50', '2027-01-21');

  applyChanges(services, { kind: 'time', at: startedAt });

  expect(findShift(db, SHIFT_ID)).toMatchObject({ startedAt, date: '2027-01-21' });
});

it.each([
  ['time_in_future', buildAddition('arriveLoad', '15:01')],
  ['event_outside_shift', buildAddition('arriveLoad', '05:59')],
  ['validation_error', buildAddition('end', '14:00')],
  ['location_already_recorded', { kind: 'location', address: 'Gate 4' }],
  ['event_not_found', { kind: 'time', eventId: randomUUID(), at: buildTime('07:00') }],
] as const)('refuses with %s', async (code, change) => {
  const { services } = await createServicesOnDuty();

  expect(() => applyChanges(services, change)).toThrow(matchErrorCode(code));
});

it('refuses a start inside the previous shift', async () => {
  const previousShift = buildShift({
    id: randomUUID(),
    state: 'closed',
    startedAt: buildTime('01:00'),
    endedAt: buildTime('05:00'),
  });
  const { services } = await createTestServices({
    reports: [buildReport({ shift: previousShift }), buildReport({ events: [START] })],
  });

  expect(() => applyChanges(services, { kind: 'time', at: buildTime('04:59') })).toThrow(
    matchErrorCode('overlapping_shifts'),
  );
});
