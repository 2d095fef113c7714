import { fillFields, openSetting } from '../support/account-steps';
import { captureScene } from '../support/capture-scene';
import { getButton, markItemNg, openInspection, saveInspection, startWork } from '../support/driver-steps';
import { expect, test } from '../support/fixtures';
import { selectTab } from '../support/manager-steps';
import { startRejectedShift } from '../support/rejected-shift';
import { generateRoundTrip } from '../support/route';

test('settings', async ({ driverPhone: phone }) => {
  const { page } = phone;
  await selectTab(phone, 'Settings');
  await captureScene(phone, 'settings');

  await page.getByRole('button', { name: 'Appearance' }).click();
  await captureScene(phone, 'settings-appearance');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'edit name' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Kenji Sato');
  await captureScene(phone, 'settings-profile-name');

  await captureScene(phone, 'settings-discard', { trigger: page.getByRole('button', { name: 'Close' }) });
});

test('account screens', async ({ driverPhone: phone }) => {
  const { page } = phone;
  await selectTab(phone, 'Settings');
  for (const [rowTitle, sceneName] of [
    ['What is tracked', 'settings-tracking-info'],
    ['Change password', 'settings-change-password'],
    ['Delete account', 'settings-delete-account'],
  ] as const) {
    await page.getByRole('button', { name: rowTitle }).click();
    await captureScene(phone, sceneName);
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await captureScene(phone, 'settings-sign-out', { trigger: page.getByRole('button', { name: 'Sign out' }) });
});

test('account screens offline', async ({ driverPhone: phone }) => {
  await phone.setOnline(false);
  await getButton(phone, /Vehicle inspection/).click();
  await saveInspection(phone);
  await openSetting(phone, 'Delete account');
  await captureScene(phone, 'settings-delete-account-unsent');

  await getButton(phone, 'Back').click();
  await openSetting(phone, 'Change password');
  await fillFields(phone, { 'Current password': 'a passphrase', 'New password': 'a new passphrase' });
  await captureScene(phone, 'settings-change-password-offline', { trigger: getButton(phone, 'Save') });
});

test('waiting items', async ({ driverPhone: phone }) => {
  await phone.setOnline(false);
  await startWork(phone);
  await phone.driveRoute(generateRoundTrip(1));
  await selectTab(phone, 'Settings');
  await captureScene(phone, 'unsent-offline');

  await getButton(phone, 'Show all').click();
  await captureScene(phone, 'unsent-list');

  await phone.setOnline(true);
  await expect(getButton(phone, 'Send now')).toBeHidden();
  await captureScene(phone, 'unsent-empty');
});

test('rejected photo', async ({ driverPhone: phone }) => {
  await phone.page.route('**/media', (route) =>
    route.fulfill({ status: 422, json: { code: 'invalid_photo', detail: 'file is not an image' } }),
  );
  await openInspection(phone);
  await markItemNg(phone, 'Tyre pressure', 'Rear left is low');
  await getButton(phone, 'Add photo of Tyre pressure').click();
  await getButton(phone, 'Take photo').click();
  await saveInspection(phone);
  await getButton(phone, 'Start anyway').click();
  await selectTab(phone, 'Settings');
  await expect(getButton(phone, 'Remove photo')).toBeVisible();
  await captureScene(phone, 'unsent-photo');
});

test('recovery from a rendering error', async ({ driverPhone: phone }) => {
  await phone.page.evaluate(() => {
    Object.defineProperty(window.preview.services.device, 'appVersion', {
      get: () => {
        throw new Error('appVersion is unreadable');
      },
    });
  });
  await selectTab(phone, 'Settings');
  await expect(getButton(phone, 'Reopen Haulbook')).toBeVisible();
  await captureScene(phone, 'recovery');
});

test('rejected shift', async ({ company, driverPhone: phone, openPhone }) => {
  await startRejectedShift(phone, await openPhone(company.driver));
  await captureScene(phone, 'today-rejected');

  await selectTab(phone, 'Settings');
  await captureScene(phone, 'unsent-rejected');

  await getButton(phone, 'Delete account').click();
  await captureScene(phone, 'settings-delete-account-on-duty');
});
