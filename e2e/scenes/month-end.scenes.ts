import type { MonthSummary } from '@/api/generated';

import { getDemoAccount } from '../support/accounts';
import { captureScene } from '../support/capture-scene';
import { getButton } from '../support/driver-steps';
import { expect, test } from '../support/fixtures';
import { openMonthEnd, selectTab } from '../support/manager-steps';

const SCREENS = [
  { title: 'Month summary', sceneName: 'month-summary', path: '/month-summary' },
  { title: 'Audit check', sceneName: 'audit-check', path: '/audit-check' },
] as const;

test('month summary and audit check', async ({ openPhone }) => {
  const phone = await openPhone(await getDemoAccount('mika.tanaka'));
  const { page } = phone;
  await openMonthEnd(phone, 'Month summary');
  await getButton(phone, 'Previous month').click();
  await expect(page.getByRole('heading', { name: 'Aya Mori' })).toBeVisible();
  await captureScene(phone, 'month-summary-drivers');

  await selectTab(phone, 'Vehicles');
  await captureScene(phone, 'month-summary-vehicles');

  await getButton(phone, 'Next month').click();
  await getButton(phone, 'Audit check').click();
  await expect(page.getByText(/shifts? checked/)).toBeVisible();
  await captureScene(phone, 'audit-check');

  // The demo company has no clean month.
  await page.route('**/audit-check?*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), findings: [] } });
  });
  await getButton(phone, 'Previous month').click();
  await expect(page.getByText('No findings in')).toBeVisible();
  await captureScene(phone, 'audit-check-clean');
});

test("driver's month summary over the limit", async ({ openPhone }) => {
  const phone = await openPhone(await getDemoAccount('ken.sato'));
  // No demo driver exceeds the monthly limit.
  await phone.page.route('**/month-summary?*', async (route) => {
    const response = await route.fetch();
    const summary: MonthSummary = await response.json();
    const drivers = summary.drivers.map((driver) => ({ ...driver, dutySpanMinutes: 290 * 60 }));
    await route.fulfill({ response, json: { ...summary, drivers } });
  });
  await openMonthEnd(phone, 'Month summary');
  await expect(phone.page.getByText('6:00 over')).toBeVisible();
  await captureScene(phone, 'month-summary-over-limit');
});

for (const { title, sceneName, path } of SCREENS) {
  test(`${title} while empty, loading, failing and offline`, async ({ managerPhone: phone }) => {
    const { page } = phone;
    await openMonthEnd(phone, title);
    await expect(page.getByText(/^No shifts in [A-Z]/).last()).toBeVisible();
    await captureScene(phone, `${sceneName}-empty`);

    await phone.stallRequests(path);
    await getButton(phone, 'Previous month').click();
    await captureScene(phone, `${sceneName}-loading`);

    await phone.failRequests(path);
    await getButton(phone, 'Previous month').click();
    await expect(page.getByText('Could not load')).toBeVisible();
    await captureScene(phone, `${sceneName}-error`);

    await phone.setOnline(false);
    await getButton(phone, 'Retry').click();
    await expect(page.getByText('No connection', { exact: true })).toBeVisible();
    await captureScene(phone, `${sceneName}-offline`);
  });
}
