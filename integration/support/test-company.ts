import { randomUUID } from 'node:crypto';

import { buildAuthHeaders } from '@/api/api-client';
import * as api from '@/api/generated';
import { createClient } from '@/api/generated/client';
import { addCalendarDays, getCalendarDate } from '@/domain/calendar';
import type { Timestamp } from '@/domain/time';
import type { Credentials } from '@/session/session-service';
import { buildTime, TEST_TIME_ZONE } from '@testing/factories';

import { Phone } from './phone';

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** The server runs on the real clock, so scenarios take place on past dates. */
export function buildPastTime(time: string, daysAgo = 1) {
  return buildTime(
    time,
    addCalendarDays(getCalendarDate(new Date().toISOString(), TEST_TIME_ZONE), -daysAgo),
  );
}

/** Returns a client that reaches the server directly, with no phone and no fault. */
export function createDirectClient(token: string | null) {
  return createClient({
    baseURL: process.env.TEST_API_URL,
    headers: buildAuthHeaders(token),
    throwOnError: true,
  });
}

async function signUpUser() {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const { data } = await api.signUp({ client: createDirectClient(null), body: credentials });
  return { credentials, client: createDirectClient(data.token) };
}

export async function createDriver(inviteCode: string, displayName: string) {
  const { credentials, client } = await signUpUser();
  await api.joinCompany({ client, body: { inviteCode, displayName } });
  return credentials;
}

export async function createSignedInPhone(credentials: Credentials, now: Timestamp) {
  const phone = await Phone.create(now);
  await phone.services.session.signIn(credentials);
  await phone.waitUntilIdle();
  return phone;
}

/** Creates a company with a manager, one vehicle, and a driver whose phone is signed in. */
export async function createScenario({ now = buildPastTime('06:00'), timeZone = TEST_TIME_ZONE } = {}) {
  const { client } = await signUpUser();
  const companyFields = {
    name: 'Keihin Freight',
    displayName: 'Mika Tanaka',
    timeZone,
    language: 'en',
  } as const;
  const { data: account } = await api.createCompany({ client, body: companyFields });
  const { data: vehicle } = await api.createVehicle({
    client,
    body: { plate: '品川 100 あ 12-34', name: 'Isuzu Giga' },
  });
  const inviteCode = account.company?.inviteCode ?? '';
  const credentials = await createDriver(inviteCode, 'Ken Sato');
  const phone = await createSignedInPhone(credentials, now);

  async function fetchServerReport(shiftId: string) {
    return (await api.getReport({ client, path: { shift_id: shiftId } })).data;
  }
  return { phone, credentials, inviteCode, vehicle, managerClient: client, fetchServerReport };
}
