import { closeReport, getLiveSnapshot, updateMember } from '@/api/generated';
import { closeShiftManually } from '@/commands/edit-shift';
import { trackPointsTable } from '@/database/schema';
import { MINUTE_MS } from '@/domain/time';

import { driveMinutes, finishWork, startWork, tapEvent } from './support/driver-actions';
import { createDriver, createScenario, type Scenario } from './support/test-company';

type TrackingStopCause = [name: string, triggerStop: (scenario: Scenario, shiftId: string) => unknown];

const SHIFT_ENDINGS: TrackingStopCause[] = [
  ['End work', ({ phone }) => tapEvent(phone, 'end')],
  ['the post-duty roll-call', ({ phone }) => finishWork(phone)],
  [
    "the driver's manual close",
    ({ phone }, shiftId) =>
      closeShiftManually(phone.services, shiftId, { endedAt: phone.platform.clock.now(), reason: 'Forgot' }),
  ],
  [
    "a manager's close",
    ({ phone, managerClient }, shiftId) => {
      const body = { endedAt: phone.platform.clock.now(), reason: 'No contact' };
      return closeReport({ client: managerClient, path: { shift_id: shiftId }, body });
    },
  ],
  [
    'deactivation',
    ({ phone, managerClient }) => {
      const path = { member_id: phone.services.session.getMembership().member.id };
      return updateMember({ client: managerClient, path, body: { active: false } });
    },
  ],
];

const USER_CHANGES: TrackingStopCause[] = [
  ['sign-out', ({ phone }) => phone.services.session.signOut()],
  [
    "another user's sign-in",
    async ({ phone, inviteCode }) =>
      phone.services.session.signIn(await createDriver(inviteCode, 'Aya Mori')),
  ],
];

async function driveBeforeAndAfter(triggerStop: TrackingStopCause[1]) {
  const scenario = await createScenario();
  const shiftId = await startWork(scenario.phone);
  await driveMinutes(scenario.phone, 1);
  await scenario.phone.waitUntilIdle();
  await triggerStop(scenario, shiftId);
  // The phone learns of a close on the server from the response to its next live position.
  await driveMinutes(scenario.phone, 1);
  await scenario.phone.waitUntilIdle();
  return scenario;
}

it.each([...SHIFT_ENDINGS, ...USER_CHANGES])('stops tracking after %s', async (_, triggerStop) => {
  const { phone } = await driveBeforeAndAfter(triggerStop);

  expect(phone.platform.location.isTracking()).toBe(false);
});

it.each([...SHIFT_ENDINGS, ...USER_CHANGES])(
  'neither stores nor sends a fix that the system delivers after %s',
  async (_, triggerStop) => {
    const { phone } = await driveBeforeAndAfter(triggerStop);
    const { clock, database, location } = phone.platform;
    const storedPoints = database.select().from(trackPointsTable).all();
    const requestCount = phone.network.routes.length;

    phone.restartApp({ isHeadless: true });
    clock.advanceTime(5 * MINUTE_MS);
    await location.deliverFixes([await location.getCurrentFix()]);

    expect(database.select().from(trackPointsTable).all()).toEqual(storedPoints);
    expect(phone.network.routes.slice(requestCount)).toEqual([]);
  },
);

it.each(SHIFT_ENDINGS)('shows the manager no position after %s', async (_, triggerStop) => {
  const { managerClient } = await driveBeforeAndAfter(triggerStop);

  const { data: snapshot } = await getLiveSnapshot({ client: managerClient });

  expect(snapshot.drivers.flatMap(({ position }) => position ?? [])).toEqual([]);
});
