import { getButton, startWork } from './support/driver-steps';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function showPanel(phone: Phone) {
  await phone.page.setViewportSize({ width: 1200, height: 900 });
  await phone.launchApp({ panel: 'on' });
}

test('the panel switches from one demo user to another', async ({ openPhone }) => {
  const phone = await openPhone();
  await showPanel(phone);
  await getButton(phone, /Mika Tanaka/).click();
  await expect(phone.page.getByRole('tab', { name: 'Live map' })).toBeVisible();

  await getButton(phone, /Shun Abe/).click();

  await expect(phone.page.getByText('Work must not start')).toBeVisible();
});

test('the panel drives the truck to the next stop', async ({ driverPhone }) => {
  await showPanel(driverPhone);
  await startWork(driverPhone);

  await getButton(driverPhone, 'Drive to the next stop').click();

  await expect(driverPhone.page.getByText(/^[1-9]\d*\.\d\s*km$/)).toBeVisible();
});

test('the panel denies location', async ({ driverPhone }) => {
  await showPanel(driverPhone);

  await driverPhone.page.getByLabel('Permission').selectOption('Denied');

  await expect(driverPhone.page.getByText('Location is not allowed')).toBeVisible();
});

test('the panel erases the phone', async ({ driverPhone }) => {
  await showPanel(driverPhone);

  await getButton(driverPhone, 'Erase phone').click();

  await expect(getButton(driverPhone, 'Sign in')).toBeVisible();
});

test('the panel is collapsed at phone width', async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.launchApp({ panel: 'on' });

  await expect(phone.page.getByText('Preview tools')).toBeVisible();
  await expect(phone.page.getByText('Demo users')).toBeHidden();
});
