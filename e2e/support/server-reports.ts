import assert from 'node:assert';

import { listReportDetails } from '@/api/generated';

import type { Account } from './accounts';

/** Returns the server's copy of the oldest report that `account` can read. */
export async function fetchFirstReport({ api }: Account) {
  const { data } = await listReportDetails({ client: api, query: { limit: 1 } });
  const [report] = data.items;
  assert(report, 'The server has no report');
  return report;
}
