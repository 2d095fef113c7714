import { getEventLocation } from '@/domain/shift-event';

import { expectSyncedReport } from './support/assertions';
import { driveMinutes, finishWork, startWork, workShift } from './support/driver-actions';
import { createScenario } from './support/test-company';

function listLocationKinds({ events }) {
  return events.map((event) => getEventLocation(event).kind);
}

it.each([
  { access: 'granted', locationKind: 'address', routeIncomplete: false },
  { access: 'foregroundOnly', locationKind: 'address', routeIncomplete: true },
  { access: 'approximate', locationKind: 'none', routeIncomplete: true },
  { access: 'denied', locationKind: 'none', routeIncomplete: true },
  { access: 'servicesOff', locationKind: 'none', routeIncomplete: true },
] as const)(
  'reports location=$locationKind and routeIncomplete=$routeIncomplete for access=$access',
  async ({ access, locationKind, routeIncomplete }) => {
    const scenario = await createScenario();
    scenario.phone.platform.location.setAccess(access);

    const report = await expectSyncedReport(scenario, await workShift(scenario.phone));

    expect(listLocationKinds(report)).toEqual([locationKind, locationKind, locationKind]);
    expect(report.shift.routeIncomplete).toBe(routeIncomplete);
  },
);

it('keeps what was recorded before access was revoked mid-shift', async () => {
  const scenario = await createScenario();
  const { phone } = scenario;
  const shiftId = await startWork(phone);
  await driveMinutes(phone, 2);

  phone.platform.location.setAccess('denied');
  await driveMinutes(phone, 2);
  await finishWork(phone);

  const report = await expectSyncedReport(scenario, shiftId);
  expect(listLocationKinds(report)).toEqual(['address', 'none']);
  expect(report.shift).toMatchObject({ routeIncomplete: true, distanceKm: expect.closeTo(2) });
});

it.each([
  { gapMinutes: 10, routeIncomplete: false },
  { gapMinutes: 11, routeIncomplete: true },
])(
  'reports routeIncomplete=$routeIncomplete after a tracking gap of $gapMinutes minutes',
  async ({ gapMinutes, routeIncomplete }) => {
    const scenario = await createScenario();
    const { phone } = scenario;
    const shiftId = await startWork(phone);
    await driveMinutes(phone, 1);

    await phone.platform.location.stopTracking();
    await driveMinutes(phone, gapMinutes);
    await phone.reopenApp();
    await driveMinutes(phone, 1);
    await finishWork(phone);

    expect((await expectSyncedReport(scenario, shiftId)).shift.routeIncomplete).toBe(routeIncomplete);
  },
);

it('reports the route incomplete when tracking was killed and never resumed before End work', async () => {
  const scenario = await createScenario();
  const { phone } = scenario;
  const shiftId = await startWork(phone);
  await driveMinutes(phone, 1);

  await phone.platform.location.stopTracking();
  await driveMinutes(phone, 11);
  await finishWork(phone);

  expect((await expectSyncedReport(scenario, shiftId)).shift.routeIncomplete).toBe(true);
});
