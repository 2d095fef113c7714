import { closeReport, reviewRollCall } from '@/api/generated';
import { findShiftRejection } from '@/database/unsent-items';
import { MINUTE_MS } from '@/domain/time';

import { expectSyncedReport, listEventTypes } from './support/assertions';
import {
  driveMinutes,
  finishWork,
  startWork,
  takePreRollCall,
  tapEvent,
  workShift,
} from './support/driver-actions';
import { buildPastTime, createScenario, createSignedInPhone, type Scenario } from './support/test-company';

function allowRetest({ managerClient }: Scenario, rollCallId: string) {
  const body = { note: 'Mouthwash', retestAllowed: true };
  return reviewRollCall({ client: managerClient, path: { roll_call_id: rollCallId }, body });
}

describe("a shift started while another phone's is unclosed", () => {
  async function startRejectedShift() {
    const scenario = await createScenario();
    const { phone } = scenario;
    const otherShiftId = await startWork(
      await createSignedInPhone(scenario.credentials, buildPastTime('05:00')),
    );
    const shiftId = await startWork(phone);
    await driveMinutes(phone, 2);
    await tapEvent(phone, 'arriveLoad');
    return { scenario, phone, shiftId, otherShiftId };
  }

  it('has the cause of its rejection', async () => {
    const { phone, shiftId } = await startRejectedShift();

    await phone.reopenApp();

    expect(findShiftRejection(phone.db, shiftId)).toBe('shift_already_open');
  });

  it('goes on recording', async () => {
    const { phone, shiftId } = await startRejectedShift();

    await phone.reopenApp();

    expect(listEventTypes(phone.getLocalReport(shiftId))).toEqual(['start', 'arriveLoad']);
    expect(phone.platform.location.isTracking()).toBe(true);
  });

  it('syncs with its events and points on Retry, after the other shift is closed', async () => {
    const { scenario, phone, shiftId, otherShiftId } = await startRejectedShift();
    const body = { endedAt: buildPastTime('05:30'), reason: 'The phone broke' };
    await closeReport({ client: phone.services.api, path: { shift_id: otherShiftId }, body });

    await phone.services.sync.retryFailedItems();
    await finishWork(phone);

    const report = await expectSyncedReport(scenario, shiftId);
    expect(listEventTypes(report)).toEqual(['start', 'arriveLoad', 'end']);
    expect(report.shift.distanceKm).toBeCloseTo(2);
  });
});

it("syncs a shift rejected for another phone's positive reading, after the manager allows a re-test", async () => {
  const scenario = await createScenario();
  const { phone } = scenario;
  const otherPhone = await createSignedInPhone(scenario.credentials, buildPastTime('05:00'));
  const positiveRollCall = takePreRollCall(otherPhone, { alcoholMgL: 0.1 });
  await otherPhone.waitUntilIdle();
  const shiftId = await workShift(phone);
  expect(findShiftRejection(phone.db, shiftId)).toBe('alcohol_blocked');

  await allowRetest(scenario, positiveRollCall.id);
  await phone.services.sync.retryFailedItems();

  expect((await expectSyncedReport(scenario, shiftId)).shift.state).toBe('closed');
});

it("lifts the phone's alcohol block when it polls the manager's decision", async () => {
  const scenario = await createScenario();
  const { phone } = scenario;
  const positiveRollCall = takePreRollCall(phone, { alcoholMgL: 0.1 });
  await phone.waitUntilIdle();

  await allowRetest(scenario, positiveRollCall.id);
  phone.platform.clock.advanceTime(MINUTE_MS);
  await phone.waitUntilIdle();

  const { shift } = await expectSyncedReport(scenario, await workShift(phone));
  expect(shift.preRollCallId).not.toBe(positiveRollCall.id);
});
