import { recordEvent } from '@/commands/record-event';
import { type InspectionResultInput, saveInspection } from '@/commands/save-inspection';
import { savePostRollCall, savePreRollCall } from '@/commands/save-roll-call';
import { startShift } from '@/commands/start-shift';
import { listInspectionItems, listOpenDefects } from '@/database/company-lists';
import { getUserState } from '@/database/users';
import type { RollCallAnswers } from '@/domain/roll-call';
import type { ShiftEventType } from '@/domain/shift-event';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { buildRollCallAnswers } from '@testing/factories';
import { METRES_PER_LATITUDE_DEGREE } from '@testing/recordings';

import type { Phone } from './phone';

const FIX_INTERVAL_MS = 30 * SECOND_MS;
const FIX_STEP_M = 500;

/** The scenario's company has one vehicle, which can be archived. */
function getVehicleId(phone: Phone) {
  return getUserState(phone.db).vehicles?.[0]?.id ?? '';
}

export function takePreRollCall(phone: Phone, answers: Partial<RollCallAnswers> = {}) {
  return savePreRollCall(phone.services, {
    vehicleId: getVehicleId(phone),
    answers: buildRollCallAnswers(answers),
  });
}

/** Marks every item OK, and applies `firstResult` to the first. */
export function inspectVehicle(phone: Phone, firstResult: Partial<InspectionResultInput> = {}) {
  const results = listInspectionItems(phone.db).map(({ id, label }, index): InspectionResultInput => ({
    itemId: id,
    label,
    result: 'ok',
    note: null,
    photoFileName: null,
    ...(index === 0 && firstResult),
  }));
  return saveInspection(phone.services, { vehicleId: getVehicleId(phone), results });
}

export function tapStartWork(phone: Phone, startOdometerKm: number | null = null) {
  const acknowledgedDefects = listOpenDefects(phone.db).map(({ label }) => label);
  return startShift(phone.services, { vehicleId: getVehicleId(phone), startOdometerKm, acknowledgedDefects })
    .shift.id;
}

/** Makes both checks, starts a shift, and returns its id. */
export async function startWork(phone: Phone) {
  takePreRollCall(phone);
  inspectVehicle(phone);
  const shiftId = tapStartWork(phone);
  await phone.waitUntilIdle();
  return shiftId;
}

export async function tapEvent(phone: Phone, type: ShiftEventType) {
  recordEvent(phone.services, type);
  await phone.waitUntilIdle();
}

export async function takePostRollCall(phone: Phone) {
  savePostRollCall(phone.services, { answers: buildRollCallAnswers() });
  await phone.waitUntilIdle();
}

export async function finishWork(phone: Phone) {
  await tapEvent(phone, 'end');
  await takePostRollCall(phone);
}

/** Drives north at 60 km/h, so one minute is one kilometre. Fixes are delivered only while tracking runs. */
export async function driveMinutes({ platform: { clock, location } }: Phone, minuteCount: number) {
  for (let elapsedMs = 0; elapsedMs < minuteCount * MINUTE_MS; elapsedMs += FIX_INTERVAL_MS) {
    await location.deliverCurrentFix();
    const { position } = location.store.getState();
    clock.advanceTime(FIX_INTERVAL_MS);
    await location.setPosition(
      position && { ...position, lat: position.lat + FIX_STEP_M / METRES_PER_LATITUDE_DEGREE },
    );
  }
}

/** Works a shift of 3 km with one stop, and returns its id. */
export async function workShift(phone: Phone) {
  const shiftId = await startWork(phone);
  await driveMinutes(phone, 3);
  await tapEvent(phone, 'arriveDelivery');
  await finishWork(phone);
  return shiftId;
}
