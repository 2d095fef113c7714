import { chooseOption, getButton, openInspection } from './support/driver-steps';
import { expect, test } from './support/fixtures';

test('a refused save scrolls to the first error', async ({ driverPhone: phone }) => {
  await openInspection(phone);
  await chooseOption(phone.page, 'Tread depth', 'NG');
  await chooseOption(phone.page, 'Wiper action', 'NG');
  await getButton(phone, 'Mark the rest OK').click();

  await getButton(phone, 'Save').click();

  await expect(phone.page.getByText('Note required').first()).toBeInViewport();
});
