import { confirmRollCalls, listRollCalls, signOut } from '@/api/generated';

import { createDirectClient, type Scenario } from '../support/test-company';

export type DisruptionName = keyof typeof DISRUPTIONS;

/** What can happen between two actions. Unless it waits, the previous action's requests are still in flight. */
export const DISRUPTIONS = {
  waitUntilIdle: ({ phone }) => phone.waitUntilIdle(),
  continueAtOnce: () => {},
  restartApp: ({ phone }) => phone.restartApp(),
  reopenApp: ({ phone }) => phone.platform.lifecycle.reopenApp(),
  goOffline: ({ phone }) => phone.platform.connectivity.setOnline(false),
  goOnline: ({ phone }) => phone.platform.connectivity.setOnline(true),
  deliverTimedOutRequests: ({ phone }) => phone.network.deliverTimedOutRequests(),
  expireToken: async ({ phone }) => {
    const client = createDirectClient(await phone.platform.tokenStorage.readToken());
    await signOut({ client, throwOnError: false });
  },
  confirmRollCalls: async ({ managerClient: client }) => {
    const rollCallIds = (await listRollCalls({ client })).data.items.map(({ id }) => id);
    if (rollCallIds.length > 0) await confirmRollCalls({ client, body: { rollCallIds } });
  },
} satisfies Record<string, (scenario: Scenario) => unknown>;
