import { test as base, type BrowserContext, expect } from '@playwright/test';

import type { Account } from './accounts';
import { createTestCompany, type TestCompany } from './company';
import { Phone } from './phone';

const METRO_SOCKET_PATTERN = /\/(hot|message)$/;

interface Fixtures {
  /** A new company with a manager, a driver, a vehicle and the default inspection items. */
  company: TestCompany;
  /** Launches the app on a new phone, signed in as `account` or else signed out. */
  openPhone: (account?: Account) => Promise<Phone>;
  driverPhone: Phone;
  managerPhone: Phone;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  company: async ({}, provide) => provide(await createTestCompany()),

  openPhone: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      // When PREVIEW_URL is a running Metro, saving a file would otherwise reload the app during a test.
      await context.routeWebSocket(METRO_SOCKET_PATTERN, () => undefined);

      const phone = new Phone(await context.newPage());
      await phone.launchApp();
      if (account !== undefined) await phone.signIn(account);
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  driverPhone: async ({ company, openPhone }, provide) => provide(await openPhone(company.driver)),

  managerPhone: async ({ company, openPhone }, provide) => provide(await openPhone(company.manager)),
});

export { expect };
