import { computeDrivingMinutes } from '@/domain/shift-totals';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildTime } from '@testing/factories';
import { matchErrorCode } from '@testing/matchers';

import { expectSyncedReport, listEventTypes } from './support/assertions';
import {
  driveMinutes,
  finishWork,
  inspectVehicle,
  startWork,
  takePreRollCall,
  tapEvent,
  tapStartWork,
  workShift,
} from './support/driver-actions';
import { createScenario } from './support/test-company';

it('keeps a night shift as one report, dated by its start', async () => {
  const scenario = await createScenario({ now: buildTime('23:58', '2024-06-03') });

  const report = await expectSyncedReport(scenario, await workShift(scenario.phone));

  expect(report.shift).toMatchObject({ date: '2024-06-03', distanceKm: expect.closeTo(3) });
  expect(report.rollCalls.map(({ date }) => date)).toEqual(['2024-06-03', '2024-06-04']);
});

it('refuses a start at 00:05 with checks from 23:55', async () => {
  const { phone } = await createScenario({ now: buildTime('23:55', '2024-06-03') });
  takePreRollCall(phone);
  inspectVehicle(phone);

  phone.platform.clock.advanceTime(10 * MINUTE_MS);

  expect(() => tapStartWork(phone)).toThrow(matchErrorCode('roll_call_required'));
});

it('records a second shift in a day with a new roll-call and the same inspection', async () => {
  const scenario = await createScenario();
  const { phone } = scenario;
  const firstShift = (await expectSyncedReport(scenario, await workShift(phone))).shift;
  phone.platform.clock.advanceTime(2 * HOUR_MS);

  const rollCall = takePreRollCall(phone);
  const shiftId = tapStartWork(phone);
  await finishWork(phone);

  const { shift } = await expectSyncedReport(scenario, shiftId);
  expect(shift).toMatchObject({
    date: firstShift.date,
    inspectionId: firstShift.inspectionId,
    preRollCallId: rollCall.id,
  });
});

it('counts elapsed time across a daylight-saving change', async () => {
  const scenario = await createScenario({ timeZone: 'Europe/Vaduz', now: '2024-03-31T01:45:00+01:00' });
  const { phone } = scenario;
  const shiftId = await startWork(phone);

  await tapEvent(phone, 'breakStart');
  phone.platform.clock.setTime('2024-03-31T03:15:00+02:00');
  await tapEvent(phone, 'breakEnd');
  await finishWork(phone);

  expect((await expectSyncedReport(scenario, shiftId)).shift).toMatchObject({
    date: '2024-03-31',
    breakMinutes: 30,
  });
});

it("dates a shift in the company's time zone when the phone is in another", async () => {
  const scenario = await createScenario({
    timeZone: 'America/Los_Angeles',
    now: '2024-06-03T20:00:00-07:00',
  });
  scenario.phone.platform.device.getTimeZone.mockReturnValue('Asia/Tokyo');

  const { shift } = await expectSyncedReport(scenario, await workShift(scenario.phone));

  expect(shift).toMatchObject({ date: '2024-06-03', timeZone: 'America/Los_Angeles' });
});

describe('a clock set back mid-shift', () => {
  it('keeps the events in tap order, with no negative duration', async () => {
    const scenario = await createScenario();
    const { phone } = scenario;
    const shiftId = await startWork(phone);
    await driveMinutes(phone, 2);
    await tapEvent(phone, 'breakStart');

    phone.platform.clock.advanceTime(-HOUR_MS);
    await tapEvent(phone, 'breakEnd');
    await finishWork(phone);

    const report = await expectSyncedReport(scenario, shiftId);
    expect(listEventTypes(report)).toEqual(['start', 'breakStart', 'breakEnd', 'end']);
    expect(report.shift.breakMinutes).toBe(0);
    expect(computeDrivingMinutes(report.shift, report.events, phone.platform.clock.now())).toBe(2);
  });

  it.each([
    { condition: 'catches up', offsetMinutes: -3 },
    { condition: 'never catches up', offsetMinutes: -60 },
  ])('reports the route incomplete when the clock $condition', async ({ offsetMinutes }) => {
    const scenario = await createScenario();
    const { phone } = scenario;
    const shiftId = await startWork(phone);
    await driveMinutes(phone, 4);

    phone.platform.clock.advanceTime(offsetMinutes * MINUTE_MS);
    await driveMinutes(phone, 6);
    await finishWork(phone);

    expect((await expectSyncedReport(scenario, shiftId)).shift.routeIncomplete).toBe(true);
  });
});
