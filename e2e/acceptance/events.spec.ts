import { MINUTE_MS } from '@/domain/time';

import { getButton, getEventRow, startWork, tapEvent } from '../support/driver-steps';
import { expect, test } from '../support/fixtures';
import { DEPOT } from '../support/route';
import { fetchLatestReport } from '../support/server-reports';

test.beforeEach(({ driverPhone }) => startWork(driverPhone));

test('3. Event with address', async ({ driverPhone: phone }) => {
  await tapEvent(phone, 'Arrive loading');

  await expect(getEventRow(phone, 'Arrive loading')).toContainText(DEPOT.address, { timeout: 10_000 });
});

test('4. Offline event', async ({ driverPhone: phone, company }) => {
  await phone.setOnline(false);

  await tapEvent(phone, 'Arrive delivery');
  await expect(getEventRow(phone, 'Arrive delivery')).toContainText('address pending');

  await phone.setOnline(true);
  await expect(getEventRow(phone, 'Arrive delivery')).toContainText(DEPOT.address);
  await expect(phone.page.getByText('All sent')).toBeVisible();
  const { events } = await fetchLatestReport(company.manager);
  expect(events.at(-1)).toMatchObject({ type: 'arriveDelivery', address: DEPOT.address });
});

test('5. Break', async ({ driverPhone: phone, company }) => {
  await tapEvent(phone, 'Start break');
  await phone.advanceTime(5 * MINUTE_MS);
  for (const eventName of ['Arrive loading', 'Loading done', 'Depart loading']) {
    await expect(getButton(phone, eventName)).toBeDisabled();
  }

  await tapEvent(phone, 'End break');

  await phone.synchronize();
  const { shift } = await fetchLatestReport(company.manager);
  expect(shift.breakMinutes).toBe(5);
});
