import assert from 'node:assert';

import { createCompany, createVehicle, joinCompany } from '@/api/generated';
import type { Member, Vehicle } from '@/domain/company';

import { type Account, createAccount } from './accounts';

const LOCAL_START_HOUR = 8;

export interface MemberAccount extends Account {
  member: Member;
}

export interface TestCompany {
  inviteCode: string;
  timeZone: string;
  manager: MemberAccount;
  driver: MemberAccount;
  vehicle: Vehicle;
}

/** Returns the zone in which it is now between 08:00 and 09:00, so that no test crosses midnight by chance. */
export function findMorningTimeZone() {
  const offsetHours = ((LOCAL_START_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in an Etc/GMT name is the opposite of the offset's.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

export async function addDriver(inviteCode: string, displayName: string): Promise<MemberAccount> {
  const account = await createAccount();
  const { data } = await joinCompany({ client: account.api, body: { inviteCode, displayName } });
  assert(data.member);
  return { ...account, member: data.member };
}

/** Creates a company that has no vehicle and no driver. */
export async function createEmptyCompany(): Promise<Omit<TestCompany, 'driver' | 'vehicle'>> {
  const account = await createAccount();
  const timeZone = findMorningTimeZone();
  const { data: me } = await createCompany({
    client: account.api,
    body: { name: 'Keihin Freight', displayName: 'Mika Tanaka', timeZone, language: 'en' },
  });
  assert(me.member && me.company?.inviteCode);
  return { inviteCode: me.company.inviteCode, timeZone, manager: { ...account, member: me.member } };
}

export async function createTestCompany(): Promise<TestCompany> {
  const company = await createEmptyCompany();
  const { data: vehicle } = await createVehicle({
    client: company.manager.api,
    body: { plate: '品川 100 あ 12-34', name: 'Isuzu Giga 10 t' },
  });
  return { ...company, driver: await addDriver(company.inviteCode, 'Ken Sato'), vehicle };
}
