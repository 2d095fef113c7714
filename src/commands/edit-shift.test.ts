import { findLocalReport } from '@/database/reports';
import { findShift } from '@/database/shifts';
import { buildEvent, buildReport, buildShift, buildTime, SHIFT_ID } from '@testing/factories';
import { matchErrorCode } from '@testing/matchers';
import { buildFixes } from '@testing/recordings';
import { createTestServices } from '@testing/services';
import { listQueuedKinds } from '@testing/sync-stubs';

import { closeShiftManually, saveOdometer } from './edit-shift';

function createServicesWithForgottenShift() {
  const report = buildReport({
    shift: buildShift({ startOdometerKm: 128_400 }),
    events: [buildEvent('start', '06:00'), buildEvent('departDelivery', '14:00')],
    trackPoints: buildFixes(buildTime('14:59'), 13),
  });
  return createTestServices({ now: buildTime('22:00'), reports: [report] });
}

function closeShiftAt(services, time) {
  closeShiftManually(services, SHIFT_ID, { endedAt: buildTime(time), reason: 'Forgot End work' });
}

it('closes a shift without inventing an end event or a roll-call', async () => {
  const { services, db } = await createServicesWithForgottenShift();

  closeShiftAt(services, '15:00');

  expect(findLocalReport(db, SHIFT_ID)).toMatchObject({
    shift: { state: 'closed', endedAt: buildTime('15:00'), manualClose: { closedByName: 'Ken Sato' } },
    events: [{ type: 'start' }, { type: 'departDelivery' }],
    rollCalls: [{ type: 'pre' }],
  });
  expect(listQueuedKinds(db)).toEqual(['shift.closeManually']);
});

it('does not count the distance driven after the manual end', async () => {
  const { services, db } = await createServicesWithForgottenShift();

  closeShiftAt(services, '15:00');

  expect(findShift(db, SHIFT_ID).distanceKm).toBeCloseTo(0.9);
});

it.each([
  ['13:59', 'end_before_last_event'],
  ['22:01', 'time_in_future'],
] as const)('refuses a manual end at %s with %s', async (time, code) => {
  const { services } = await createServicesWithForgottenShift();

  expect(() => closeShiftAt(services, time)).toThrow(matchErrorCode(code));
});

it('keeps the odometer reading that is omitted', async () => {
  const { services, db } = await createServicesWithForgottenShift();

  saveOdometer(services, SHIFT_ID, { endOdometerKm: 128_650 });

  expect(findShift(db, SHIFT_ID)).toMatchObject({ startOdometerKm: 128_400, endOdometerKm: 128_650 });
});
