import { findVehicle } from '@/database/company-lists';
import { findRollCall } from '@/database/roll-calls';
import { findUnclosedShift } from '@/database/shifts';
import {
  buildDefect,
  buildInspection,
  buildReport,
  buildRollCall,
  buildTime,
  VEHICLE_ID,
} from '@testing/factories';
import { matchErrorCode } from '@testing/matchers';
import { createTestServices } from '@testing/services';
import { flushPromises, listQueuedKinds } from '@testing/sync-stubs';

import { startShift } from './start-shift';

const CHECKS = { rollCalls: [buildRollCall()], inspections: [buildInspection()] };

it('stores and enqueues the shift with its start event', async () => {
  const { services, db } = await createTestServices(CHECKS);

  const startedShift = startShift(services, { vehicleId: VEHICLE_ID });

  expect(findUnclosedShift(db)).toEqual(startedShift);
  expect(listQueuedKinds(db)).toEqual(['shift.start', 'event.create']);
});

it('links the roll-call to the shift, so that it serves no other', async () => {
  const { services, db } = await createTestServices(CHECKS);

  const { shift } = startShift(services, { vehicleId: VEHICLE_ID });

  expect(findRollCall(db, shift.preRollCallId).shiftId).toBe(shift.id);
});

it('starts tracking', async () => {
  const { services, platform } = await createTestServices(CHECKS);

  startShift(services, { vehicleId: VEHICLE_ID });
  await flushPromises();

  expect(platform.location.isTracking()).toBe(true);
});

it.each([
  ['roll_call_required', { rollCalls: [] }],
  ['inspection_required', { inspections: [] }],
  [
    'alcohol_blocked',
    { rollCalls: [buildRollCall({ at: buildTime('05:40'), alcoholMgL: 0.1 }), buildRollCall()] },
  ],
  ['shift_already_open', { reports: [buildReport()] }],
  ['defects_not_acknowledged', { openDefects: [buildDefect()] }],
  ['vehicle_not_found', { vehicles: [] }],
])('refuses with %s', async (code, rows) => {
  const { services } = await createTestServices({ ...CHECKS, ...rows });

  expect(() => startShift(services, { vehicleId: VEHICLE_ID })).toThrow(matchErrorCode(code));
});

it('stays blocked at the end of the date on which a reading was positive', async () => {
  const { services } = await createTestServices({
    ...CHECKS,
    now: buildTime('23:59'),
    rollCalls: [buildRollCall({ at: buildTime('00:00'), alcoholMgL: 0.1 }), buildRollCall()],
  });

  expect(() => startShift(services, { vehicleId: VEHICLE_ID })).toThrow(matchErrorCode('alcohol_blocked'));
});

it('records the acknowledged defects', async () => {
  const { services } = await createTestServices({
    ...CHECKS,
    openDefects: [buildDefect({ label: 'Wipers' })],
  });

  const { shift } = startShift(services, { vehicleId: VEHICLE_ID, acknowledgedDefects: ['Wipers'] });

  expect(shift.acknowledgedDefects).toEqual(['Wipers']);
});

it("makes the start odometer the vehicle's last reading", async () => {
  const { services, db } = await createTestServices(CHECKS);

  startShift(services, { vehicleId: VEHICLE_ID, startOdometerKm: 128_400 });

  expect(findVehicle(db, VEHICLE_ID).lastOdometerKm).toBe(128_400);
});
