import { findShift, findUnclosedShift } from '@/database/shifts';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildReport, buildTime, SHIFT_ID } from '@testing/factories';
import { matchErrorCode } from '@testing/matchers';
import { createTestServices } from '@testing/services';
import { listQueuedOperations } from '@testing/sync-stubs';

import { recordEvent } from './record-event';

function createServicesOnDuty() {
  return createTestServices({ now: buildTime('08:00'), reports: [buildReport()] });
}

it('stores and enqueues the event before it returns', async () => {
  const { services, db } = await createServicesOnDuty();

  const event = recordEvent(services, 'refuel', { fuelLitres: 120 });

  expect(findUnclosedShift(db).events[1]).toMatchObject({
    type: 'refuel',
    at: buildTime('08:00'),
    fuelLitres: 120,
  });
  expect(listQueuedOperations(db)).toEqual([{ kind: 'event.create', payload: event }]);
});

it('stores no event when its queue item cannot be written', async () => {
  const { services, db } = await createServicesOnDuty();
  db.sqlite.run(
    "CREATE TRIGGER fail_insert BEFORE INSERT ON queue_items BEGIN SELECT RAISE(FAIL, 'I/O'); END",
  );

  expect(() => recordEvent(services, 'breakStart')).toThrow(matchErrorCode('storage_failed'));

  expect(findUnclosedShift(db)).toMatchObject({ shift: { state: 'open' }, events: [{ type: 'start' }] });
});

it('ignores a second tap within 2 seconds', async () => {
  const { services, platform } = await createServicesOnDuty();
  recordEvent(services, 'breakStart');
  platform.clock.advanceTime(1999);

  expect(recordEvent(services, 'breakStart')).toBeNull();
});

it('records a second tap after 2 seconds', async () => {
  const { services, platform } = await createServicesOnDuty();
  recordEvent(services, 'arriveLoad');
  platform.clock.advanceTime(2000);

  expect(recordEvent(services, 'arriveLoad')).not.toBeNull();
});

it('adds a finished break to breakMinutes', async () => {
  const { services, platform, db } = await createServicesOnDuty();
  recordEvent(services, 'breakStart');
  platform.clock.advanceTime(5 * MINUTE_MS);

  recordEvent(services, 'breakEnd');

  expect(findShift(db, SHIFT_ID)).toMatchObject({ state: 'open', breakMinutes: 5 });
});

it.each([
  ['arriveLoad', 'breakStart', 'event_during_break'],
  ['end', 'breakStart', 'event_during_break'],
  ['breakEnd', 'arriveLoad', 'break_not_started'],
  ['arriveLoad', 'end', 'event_outside_shift'],
] as const)('refuses %s after %s with %s', async (type, previousType, code) => {
  const { services } = await createServicesOnDuty();
  recordEvent(services, previousType);

  expect(() => recordEvent(services, type)).toThrow(matchErrorCode(code));
});

it('dates a tap after the previous event when the clock was set back', async () => {
  const { services, platform } = await createServicesOnDuty();
  recordEvent(services, 'arriveLoad');
  platform.clock.advanceTime(-HOUR_MS);

  expect(recordEvent(services, 'loadDone').at).toBe(buildTime('08:00:00.001'));
});
