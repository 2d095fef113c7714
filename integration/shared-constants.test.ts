// The app and the server each declare these values.

import { saveStopDetails } from '@/commands/edit-event';
import { saveOdometer } from '@/commands/edit-shift';
import { recordEvent } from '@/commands/record-event';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { STANDARD_HOURS, toHourLimitInputs } from '@/features/company/hour-limits-form';

import { expectSyncedReport } from './support/assertions';
import { finishWork, startWork } from './support/driver-actions';
import { createScenario } from './support/test-company';

it('gives a new company the hour limits that the app calls standard', async () => {
  const { phone } = await createScenario();

  const { hourLimits } = phone.services.session.getMembership().company;

  expect(toHourLimitInputs(hourLimits)).toEqual(STANDARD_HOURS);
});

it("accepts records at the app's input limits", async () => {
  const scenario = await createScenario();
  const { services } = scenario.phone;
  const { nameLength, noteLength, odometerKm, fuelLitres, weightKg } = INPUT_LIMITS;
  const name = '荷'.repeat(nameLength);
  const shiftId = await startWork(scenario.phone);

  const arrival = recordEvent(services, 'arriveLoad');
  saveStopDetails(services, arrival.id, { customer: name, cargo: name, weightKg, appointedAt: null });
  recordEvent(services, 'refuel', { fuelLitres, note: '荷'.repeat(noteLength) });
  saveOdometer(services, shiftId, { startOdometerKm: odometerKm });
  await finishWork(scenario.phone);

  await expectSyncedReport(scenario, shiftId);
});
