// Each generated day runs on two phones. One suffers the faults and disruptions. The other is the reference:
// it stays offline and never restarts, so no download can hide a record that the first one lost.
// SIMULATED_DAY_COUNT and SIMULATION_SEED select other days than the default ones.

import fc from 'fast-check';

import { listLocalSummaries } from '@/database/reports';
import type { Report } from '@/domain/report';
import { addMs, HOUR_MS, SECOND_MS } from '@/domain/time';
import { AppError } from '@/errors';
import { flushPromises } from '@testing/sync-stubs';

import { ACTIONS } from './actions';
import { DISRUPTIONS } from './disruptions';
import { type Step, type WorkingDay, workingDay } from './working-day';
import { expectSyncedReport } from '../support/assertions';
import { Phone } from '../support/phone';
import { buildPastTime, createScenario, createSignedInPhone, type Scenario } from '../support/test-company';

const DAY_COUNT = Number(process.env.SIMULATED_DAY_COUNT ?? 15);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const STEP_DURATION_MS = 10 * SECOND_MS;
const DAY_TIMEOUT_MS = 60 * SECOND_MS;

// Ids are random, and the other fields come from the server.
const PHONE_SPECIFIC_FIELD = /^(id|address|addressState|photoKey|confirmation)$|Id$/;

/** After a restart, an event can get another of the fixes near its tap, so its position is left out too. */
function omitPhoneSpecificFields(report: Report) {
  const events = report.events.map(({ lat, lon, accuracyM, ...event }) => event);
  const shift = { ...report.shift, distanceKm: report.shift.distanceKm.toFixed(3) };
  const replacer = (key: string, value: unknown) => (PHONE_SPECIFIC_FIELD.test(key) ? undefined : value);
  return JSON.parse(JSON.stringify({ ...report, shift, events }, replacer));
}

function listReports(phone: Phone) {
  return listLocalSummaries(phone.db).map(({ id }) => phone.getLocalReport(id));
}

/** Returns the code of a refusal, or `null`. */
async function performAction(phone: Phone, { action, input }: Step) {
  phone.platform.clock.advanceTime(STEP_DURATION_MS);
  try {
    await ACTIONS[action](phone, input);
    return null;
  } catch (error) {
    if (error instanceof AppError) return error.code;
    throw error;
  }
}

async function signInIfExpired({ phone, credentials }: Scenario) {
  if (phone.sessionState.status !== 'signedOut') return;
  phone.network.selectFault = () => 'none';
  await phone.setOnline(true);
  await phone.services.session.signIn(credentials);
}

async function recoverPhone(scenario: Scenario) {
  const { phone } = scenario;
  phone.network.selectFault = () => 'none';
  await phone.setOnline(true);
  await phone.reopenApp();
  await signInIfExpired(scenario);
  await phone.waitUntilIdle();
  await phone.network.deliverTimedOutRequests();
}

async function simulateDay({ startHour, steps }: WorkingDay) {
  const now = addMs(buildPastTime('00:30'), startHour * HOUR_MS);
  const scenario = await createScenario({ now });
  const { phone } = scenario;
  const referencePhone = await createSignedInPhone(scenario.credentials, now);
  await referencePhone.setOnline(false);

  for (const step of steps) {
    const expectedRefusal = await performAction(referencePhone, step);
    await flushPromises();
    // Driving needs no sign-in, because the shift goes on recording.
    if (step.action !== 'drive') await signInIfExpired(scenario);
    const remainingFaults = [...step.faults];
    phone.network.selectFault = () => remainingFaults.shift() ?? 'none';

    expect(await performAction(phone, step)).toBe(expectedRefusal);
    await DISRUPTIONS[step.disruption](scenario);
  }
  await recoverPhone(scenario);

  const reports = listReports(phone);
  for (const { shift } of reports) await expectSyncedReport(scenario, shift.id);
  expect(reports.map(omitPhoneSpecificFields)).toEqual(
    listReports(referencePhone).map(omitPhoneSpecificFields),
  );
  expect(
    reports.flatMap(({ events }) => events).filter(({ addressState }) => addressState === 'pending'),
  ).toEqual([]);
  expect(phone.platform.crashReporter.reportError).not.toHaveBeenCalled();
}

it(
  `loses, duplicates and reorders nothing in ${DAY_COUNT} working days with faults`,
  async () => {
    const property = fc.asyncProperty(workingDay, simulateDay).afterEach(Phone.killAll);
    await fc.assert(property, { numRuns: DAY_COUNT, seed: SEED, endOnFailure: true });
  },
  DAY_COUNT * DAY_TIMEOUT_MS,
);
