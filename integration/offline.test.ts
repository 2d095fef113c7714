import { randomUUID } from 'node:crypto';

import { closeReport, correctReport, getPhoto, updateVehicle } from '@/api/generated';
import { getUnsentItems } from '@/database/unsent-items';
import { DAY_MS } from '@/domain/time';
import { SAMPLE_PHOTO_URI } from '@testing/fake-components';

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
import { buildPastTime, createScenario } from './support/test-company';

it('syncs seven days of shifts after seven days offline', async () => {
  const scenario = await createScenario({ now: buildPastTime('06:00', 8) });
  const { phone } = scenario;
  await phone.setOnline(false);
  const shiftIds = [];
  for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
    shiftIds.push(await workShift(phone));
    phone.platform.clock.advanceTime(DAY_MS);
    phone.restartApp();
  }

  await phone.setOnline(true);

  for (const shiftId of shiftIds) {
    const { events } = await expectSyncedReport(scenario, shiftId);
    expect(events.map(({ addressState }) => addressState)).toEqual(['resolved', 'resolved', 'resolved']);
  }
});

it('accepts a shift on a vehicle that was archived while the phone was offline', async () => {
  const scenario = await createScenario();
  const { phone, vehicle, managerClient } = scenario;
  await phone.setOnline(false);
  await updateVehicle({ client: managerClient, path: { vehicle_id: vehicle.id }, body: { archived: true } });
  const shiftId = await workShift(phone);

  await phone.setOnline(true);

  expect((await expectSyncedReport(scenario, shiftId)).shift.vehiclePlate).toBe(vehicle.plate);
});

it("supersedes a manager's close with a late End work and roll-call", async () => {
  const scenario = await createScenario();
  const { phone, managerClient } = scenario;
  const shiftId = await startWork(phone);
  await phone.setOnline(false);
  const manualClose = { endedAt: buildPastTime('06:01'), reason: 'No contact' };
  await closeReport({ client: managerClient, path: { shift_id: shiftId }, body: manualClose });
  await driveMinutes(phone, 3);
  await finishWork(phone);

  await phone.setOnline(true);
  await phone.reopenApp();

  const { shift } = await expectSyncedReport(scenario, shiftId);
  expect(shift).toMatchObject({
    endedAt: buildPastTime('06:03'),
    distanceKm: expect.closeTo(3),
    manualClose,
  });
});

describe("a manager's correction while the phone is offline", () => {
  function buildBreakChanges(startTime, endTime) {
    return Object.entries({ breakStart: startTime, breakEnd: endTime }).map(([type, time]) => ({
      kind: 'addEvent',
      id: randomUUID(),
      eventId: randomUUID(),
      type,
      at: buildPastTime(time),
      note: null,
      fuelLitres: null,
    }));
  }

  async function addBreakAsManager() {
    const scenario = await createScenario();
    const shiftId = await startWork(scenario.phone);
    await scenario.phone.setOnline(false);
    const body = { reason: 'Reported by radio', changes: buildBreakChanges('07:00', '07:30') };
    await correctReport({ client: scenario.managerClient, path: { shift_id: shiftId }, body });
    return { scenario, phone: scenario.phone, shiftId };
  }

  async function finishWorkOnline(phone) {
    phone.platform.clock.setTime(buildPastTime('09:00'));
    await finishWork(phone);
    await phone.setOnline(true);
    await phone.reopenApp();
  }

  it("merges with the phone's queued events", async () => {
    const { scenario, phone, shiftId } = await addBreakAsManager();
    phone.platform.clock.setTime(buildPastTime('08:00'));

    await tapEvent(phone, 'arriveLoad');
    await finishWorkOnline(phone);

    const report = await expectSyncedReport(scenario, shiftId);
    expect(listEventTypes(report)).toEqual(['start', 'breakStart', 'breakEnd', 'arriveLoad', 'end']);
  });

  it("accepts a queued break that precedes the manager's", async () => {
    const { scenario, phone, shiftId } = await addBreakAsManager();
    await tapEvent(phone, 'breakStart');
    phone.platform.clock.setTime(buildPastTime('06:15'));

    await tapEvent(phone, 'breakEnd');
    await finishWorkOnline(phone);

    expect((await expectSyncedReport(scenario, shiftId)).shift.breakMinutes).toBe(45);
  });

  it('rejects a conflicting tap until the manager moves the break', async () => {
    const { scenario, phone, shiftId } = await addBreakAsManager();
    phone.platform.clock.setTime(buildPastTime('07:20'));
    await tapEvent(phone, 'arriveLoad');
    await finishWorkOnline(phone);
    expect(getUnsentItems(phone.db).failedGroups).toMatchObject([{ errorCode: 'event_during_break' }]);

    const breakEnd = (await scenario.fetchServerReport(shiftId)).events[2];
    const changes = [{ kind: 'time', id: randomUUID(), eventId: breakEnd.id, at: buildPastTime('07:15') }];
    await correctReport({
      client: scenario.managerClient,
      path: { shift_id: shiftId },
      body: { reason: 'Shorter', changes },
    });
    await phone.services.sync.retryFailedItems();

    expect(listEventTypes(await expectSyncedReport(scenario, shiftId))).toContain('arriveLoad');
  });
});

describe('a photo that cannot upload', () => {
  async function workShiftWithUnsentPhoto() {
    const scenario = await createScenario();
    const { phone } = scenario;
    phone.network.selectFault = (route) => (route === 'POST /media' ? 'status503' : 'none');
    const photoFileName = await phone.platform.photoStore.savePhoto(SAMPLE_PHOTO_URI);
    takePreRollCall(phone);
    inspectVehicle(phone, { result: 'ng', note: 'Pedal sinks', photoFileName });
    const shiftId = tapStartWork(phone);
    await finishWork(phone);
    return { scenario, phone, shiftId };
  }

  it('stays listed as unsent, and delays no record', async () => {
    const { scenario, phone, shiftId } = await workShiftWithUnsentPhoto();

    expect(getUnsentItems(phone.db)).toMatchObject({
      waiting: [],
      failedGroups: [],
      photos: [{ errorCode: null }],
    });
    expect((await scenario.fetchServerReport(shiftId)).shift.state).toBe('closed');
  });

  it('is attached when uploads work again', async () => {
    const { scenario, phone, shiftId } = await workShiftWithUnsentPhoto();

    phone.network.selectFault = () => 'none';
    phone.restartApp();

    const { photoKey } = (await expectSyncedReport(scenario, shiftId)).inspection.results[0];
    const response = await getPhoto({ client: scenario.managerClient, path: { photo_key: photoKey } });
    expect(response.headers['content-type']).toBe('image/jpeg');
  });
});
