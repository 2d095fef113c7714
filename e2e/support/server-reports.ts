import assert from 'node:assert';

import { getReport, listReports } from '@/api/generated';

import type { Account } from './accounts';

/** Returns the server's copy of the newest report that the account can read. */
export async function fetchLatestReport({ api }: Account) {
  const [summary] = (await listReports({ client: api })).data.items;
  assert(summary, 'The server has no report');
  return (await getReport({ client: api, path: { shift_id: summary.id } })).data;
}
