import { openSetting } from './support/account-steps';
import { chooseOption, getButton, openInspection } from './support/driver-steps';
import { expect, test } from './support/fixtures';

test('a tap on the backdrop closes an animated sheet', async ({ driverPhone: phone }) => {
  await phone.page.emulateMedia({ reducedMotion: 'no-preference' });
  await phone.restartApp();
  await openSetting(phone, 'Appearance');
  const sheet = phone.page.getByRole('dialog', { includeHidden: true });
  await expect(sheet).toBeInViewport({ ratio: 1 });

  await phone.page.mouse.click(100, 100);

  await expect(sheet).not.toBeAttached();
});

test('a refused save scrolls to the first error', async ({ driverPhone: phone }) => {
  await openInspection(phone);
  await chooseOption(phone.page, 'Tread depth', 'NG');
  await chooseOption(phone.page, 'Wiper action', 'NG');
  await getButton(phone, 'Mark the rest OK').click();

  await getButton(phone, 'Save').click();

  await expect(phone.page.getByText('Note required').first()).toBeInViewport();
});
