import { getLiveSnapshot } from '@/api/generated';
import { recordEvent } from '@/commands/record-event';
import { saveInspectionDraft } from '@/commands/save-inspection';
import { listInspectionItems } from '@/database/company-lists';
import { findInspectionDraft } from '@/database/inspection-draft';
import { SAMPLE_PHOTO_URI } from '@testing/fake-components';
import { matchErrorCode } from '@testing/matchers';

import { expectSyncedReport, listEventTypes } from './support/assertions';
import { driveMinutes, finishWork, startWork, takePostRollCall } from './support/driver-actions';
import { buildPastTime, createScenario } from './support/test-company';

it('keeps the checklist and its photo when the app is killed with the camera open', async () => {
  const { phone, vehicle } = await createScenario({ now: '2024-06-03T06:00:00+09:00' });
  const [firstItem, secondItem] = listInspectionItems(phone.db);
  const photoFileName = await phone.platform.photoStore.savePhoto(SAMPLE_PHOTO_URI);
  const answers = { [firstItem.id]: { result: 'ng', note: 'Pedal sinks', photoFileName } } as const;
  const draft = { vehicleId: vehicle.id, date: '2024-06-03', answers, cameraItemId: secondItem.id };
  saveInspectionDraft(phone.services, draft);

  phone.restartApp();
  await phone.waitUntilIdle();

  expect(findInspectionDraft(phone.db, vehicle.id, '2024-06-03')).toEqual(draft);
  expect(phone.platform.photoStore.hasPhoto(photoFileName)).toBe(true);
});

it('closes at the End work time when the app is killed before the roll-call', async () => {
  const scenario = await createScenario();
  const { phone } = scenario;
  const shiftId = await startWork(phone);
  await driveMinutes(phone, 2);
  recordEvent(phone.services, 'end');

  phone.restartApp();
  await driveMinutes(phone, 5);
  await takePostRollCall(phone);

  const { shift } = await expectSyncedReport(scenario, shiftId);
  expect(shift).toMatchObject({
    state: 'closed',
    endedAt: buildPastTime('06:02'),
    distanceKm: expect.closeTo(2),
  });
});

it('uploads points and the live position from a headless launch of the location task', async () => {
  const { phone, managerClient, fetchServerReport } = await createScenario();
  const shiftId = await startWork(phone);

  phone.restartApp({ isHeadless: true });
  await driveMinutes(phone, 2);

  expect((await fetchServerReport(shiftId)).trackPoints).toHaveLength(5);
  const { data: snapshot } = await getLiveSnapshot({ client: managerClient });
  expect(snapshot.drivers.flatMap(({ position }) => position ?? [])).toMatchObject([
    { distanceKm: expect.closeTo(2) },
  ]);
});

it('stays signed in and loses nothing while the keychain is unreadable', async () => {
  const scenario = await createScenario();
  const { phone } = scenario;
  const shiftId = await startWork(phone);

  phone.platform.tokenStorage.isReadable = false;
  phone.restartApp({ isHeadless: true });
  await driveMinutes(phone, 3);
  phone.platform.tokenStorage.isReadable = true;
  await finishWork(phone);

  expect((await expectSyncedReport(scenario, shiftId)).shift.distanceKm).toBeCloseTo(3);
});

it('reports a failed tap while the disk is full, and records nothing of it', async () => {
  const scenario = await createScenario();
  const { phone } = scenario;
  const shiftId = await startWork(phone);
  // The note is larger than a page, so the write needs the database file to grow.
  const note = '荷'.repeat(2000);

  phone.platform.database.run('VACUUM');
  phone.platform.database.run('PRAGMA max_page_count = 1');
  expect(() => recordEvent(phone.services, 'incident', { note })).toThrow(matchErrorCode('storage_failed'));
  phone.platform.database.run('PRAGMA max_page_count = 1000000');
  await finishWork(phone);

  expect(listEventTypes(await expectSyncedReport(scenario, shiftId))).toEqual(['start', 'end']);
});
