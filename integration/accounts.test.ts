import { updateMember } from '@/api/generated';
import { listLocalSummaries } from '@/database/reports';
import { countUnsentItems } from '@/database/unsent-items';

import { DISRUPTIONS } from './simulation/disruptions';
import { expectSyncedReport, listEventTypes } from './support/assertions';
import { driveMinutes, finishWork, startWork, tapEvent } from './support/driver-actions';
import { buildPastTime, createDriver, createScenario, createSignedInPhone } from './support/test-company';

it('goes on recording after a 401 mid-shift, and syncs everything after sign-in', async () => {
  const scenario = await createScenario();
  const { phone } = scenario;
  const shiftId = await startWork(phone);

  await DISRUPTIONS.expireToken(scenario);
  await tapEvent(phone, 'departLoad');
  await driveMinutes(phone, 3);
  expect(phone.sessionState).toMatchObject({
    status: 'signedOut',
    reason: 'expired',
    isShiftRecording: true,
  });
  await phone.services.session.signIn(scenario.credentials);
  await finishWork(phone);

  const report = await expectSyncedReport(scenario, shiftId);
  expect(listEventTypes(report)).toEqual(['start', 'departLoad', 'end']);
  expect(report.shift.distanceKm).toBeCloseTo(3);
});

describe('a second user on the same phone', () => {
  async function signInSecondUser() {
    const scenario = await createScenario();
    const { phone } = scenario;
    const shiftId = await startWork(phone);
    await DISRUPTIONS.expireToken(scenario);
    await tapEvent(phone, 'arriveLoad');
    await phone.services.session.signIn(await createDriver(scenario.inviteCode, 'Aya Mori'));
    await phone.waitUntilIdle();
    return { scenario, phone, shiftId };
  }

  it("sees none of the first user's records", async () => {
    const { phone } = await signInSecondUser();

    expect(listLocalSummaries(phone.db)).toEqual([]);
    expect(countUnsentItems(phone.db)).toBe(0);
  });

  it("leaves the first user's queue for their next sign-in", async () => {
    const { scenario, phone, shiftId } = await signInSecondUser();

    await phone.services.session.signOut();
    await phone.services.session.signIn(scenario.credentials);
    await finishWork(phone);

    expect(listEventTypes(await expectSyncedReport(scenario, shiftId))).toEqual([
      'start',
      'arriveLoad',
      'end',
    ]);
  });
});

it("continues a shift on a new phone, with the first phone's events and points", async () => {
  const scenario = await createScenario();
  const oldPhone = scenario.phone;
  const shiftId = await startWork(oldPhone);
  await driveMinutes(oldPhone, 2);
  await tapEvent(oldPhone, 'arriveLoad');
  await oldPhone.reopenApp();

  const phone = await createSignedInPhone(scenario.credentials, oldPhone.platform.clock.now());
  await phone.platform.location.setPosition(await oldPhone.platform.location.getCurrentFix());
  await driveMinutes(phone, 3);
  await finishWork(phone);

  const report = await expectSyncedReport({ ...scenario, phone }, shiftId);
  expect(listEventTypes(report)).toEqual(['start', 'arriveLoad', 'end']);
  expect(report.shift.distanceKm).toBeCloseTo(5);
});

it('accepts the whole shift of a driver who was deactivated while offline', async () => {
  const scenario = await createScenario();
  const { phone, managerClient } = scenario;
  const shiftId = await startWork(phone);
  await phone.setOnline(false);
  const path = { member_id: phone.services.session.getMembership().member.id };
  await updateMember({ client: managerClient, path, body: { active: false } });
  await driveMinutes(phone, 3);
  await finishWork(phone);

  await phone.setOnline(true);
  await phone.reopenApp();

  const report = await scenario.fetchServerReport(shiftId);
  expect(report).toMatchObject({
    shift: { distanceKm: expect.closeTo(3) },
    rollCalls: [{ type: 'pre' }, { type: 'post' }],
  });
  expect(countUnsentItems(phone.db)).toBe(0);
  expect(phone.sessionState.status).toBe('deactivated');
});

it("keeps the old phone's End work as deleted when the new phone closed the shift first", async () => {
  const scenario = await createScenario();
  const oldPhone = scenario.phone;
  const shiftId = await startWork(oldPhone);
  await oldPhone.setOnline(false);
  await finishWork(await createSignedInPhone(scenario.credentials, buildPastTime('15:00')));
  oldPhone.platform.clock.setTime(buildPastTime('15:30'));
  await finishWork(oldPhone);

  await oldPhone.setOnline(true);
  await oldPhone.reopenApp();

  const { shift, events } = await expectSyncedReport(scenario, shiftId);
  expect(shift.endedAt).toBe(buildPastTime('15:00'));
  expect(events.at(-1)).toMatchObject({ type: 'end', at: buildPastTime('15:30'), deleted: true });
});
