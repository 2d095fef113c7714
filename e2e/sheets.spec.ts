import { openSetting } from './support/account-steps';
import { getButton } from './support/driver-steps';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { dragFingers, getCenter } from './support/touch-gestures';

test.use({ contextOptions: { reducedMotion: 'no-preference' }, hasTouch: true });

async function openSheet(phone: Phone, settingName: string) {
  await openSetting(phone, settingName);
  const sheet = phone.page.getByRole('dialog', { includeHidden: true });
  await expect(sheet).toBeInViewport({ ratio: 1 });
  return sheet;
}

async function dragSheetDown({ page }: Phone) {
  const start = await getCenter(page.getByRole('dialog').getByRole('heading'));
  await dragFingers(page, { start, offset: { x: 0, y: 160 } });
}

test('a tap on the backdrop closes a sheet', async ({ driverPhone: phone }) => {
  const sheet = await openSheet(phone, 'Appearance');

  await phone.page.touchscreen.tap(100, 100);

  await expect(sheet).not.toBeAttached();
});

test('the close button works inside the draggable header', async ({ driverPhone: phone }) => {
  const sheet = await openSheet(phone, 'Appearance');

  await getButton(phone, 'Close').tap();

  await expect(sheet).not.toBeAttached();
});

test('a drag down closes a sheet', async ({ driverPhone: phone }) => {
  const sheet = await openSheet(phone, 'Appearance');

  await dragSheetDown(phone);

  await expect(sheet).not.toBeAttached();
});

test('a dragged form returns to its position when the user keeps editing', async ({ driverPhone: phone }) => {
  const sheet = await openSheet(phone, 'edit name');
  await sheet.getByRole('textbox').fill('Kenji Sato');
  await dragSheetDown(phone);

  await getButton(phone, 'Keep editing').click();

  await expect(getButton(phone, 'Save')).toBeInViewport({ ratio: 1 });
});
