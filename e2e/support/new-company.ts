import { createCompany } from '@/api/generated';

import { createAccount } from './accounts';

/** Returns the manager of a company that has no vehicle and no driver. */
export async function createEmptyCompany() {
  const account = await createAccount();
  await createCompany({
    client: account.api,
    body: { name: 'Keihin Freight', displayName: 'Mika Tanaka', timeZone: 'Asia/Tokyo', language: 'en' },
  });
  return account;
}
