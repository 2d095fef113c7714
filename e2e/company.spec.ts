import { getCompany } from '@/api/generated';

import { addDriver, createEmptyCompany } from './support/company';
import { chooseOption, getButton, getHeading, openInspection } from './support/driver-steps';
import { expect, test } from './support/fixtures';
import { answerConfirmation, openCompanySetting, selectAction, selectTab } from './support/manager-steps';

test('a new company is guided to its first vehicle and driver', async ({ openPhone }) => {
  const phone = await openPhone((await createEmptyCompany()).manager);
  await getButton(phone, /^Add your first vehicle/).click();
  await phone.page.getByRole('textbox', { name: 'Plate number' }).fill('品川 100 あ 12-34');
  await getButton(phone, 'Save').click();

  await getButton(phone, /^Invite your first driver/).click();
  const { content: invitation } = await phone.readShareSheet();
  await addDriver(invitation.slice(-6), 'Ken Sato');

  await selectTab(phone, 'Company');
  await expect(phone.page.getByText('Ken Sato')).toBeVisible();
  await expect(getHeading(phone, 'Set up your company')).toBeHidden();
});

test('a duplicate plate is refused by name', async ({ managerPhone: phone }) => {
  await selectTab(phone, 'Company');
  await selectTab(phone, 'Vehicles');
  await getButton(phone, 'Add vehicle').click();

  await phone.page.getByRole('textbox', { name: 'Plate number' }).fill('品川１００あ１２３４');
  await getButton(phone, 'Save').click();

  await expect(phone.page.getByText('品川100あ1234 is already registered')).toBeVisible();
});

test('a deactivation offers a new invite code', async ({ company, managerPhone: phone }) => {
  await selectTab(phone, 'Company');

  await selectAction(phone, 'Ken Sato', 'Deactivate');
  await answerConfirmation(phone, 'Deactivate');
  await answerConfirmation(phone, 'New code');

  await expect(phone.page.getByText(company.inviteCode)).toBeHidden();
  await expect(addDriver(company.inviteCode, 'Ken Sato')).rejects.toMatchObject({ status: 404 });
});

test("an item that is added and moved to the top is first in the driver's checklist", async ({
  managerPhone,
  driverPhone,
}) => {
  const { page } = managerPhone;
  await selectTab(managerPhone, 'Company');
  await selectTab(managerPhone, 'Inspection items');
  await getButton(managerPhone, 'Add item').click();
  await page.getByRole('textbox', { name: 'What to check' }).fill('Tail lift');
  await getButton(managerPhone, 'Save').click();
  await page.getByText('Brake fluid level').hover();
  await page.mouse.wheel(0, 3000);
  await selectAction(managerPhone, 'Tail lift', 'Move');
  await page.getByRole('radio', { name: 'First in the list' }).click();
  await expect(page.getByRole('status')).toContainText('Moved to number 1');

  await driverPhone.synchronize();
  await openInspection(driverPhone);

  await expect(driverPhone.page.getByRole('radiogroup').first()).toHaveAccessibleName('Tail lift');
});

test('the name, time zone and language are saved', async ({ company, managerPhone: phone }) => {
  const { page } = phone;
  await openCompanySetting(phone, 'Company details');
  await page.getByRole('textbox', { name: 'Company name' }).fill('Hudson Freight');
  await getButton(phone, /^Time zone/).click();
  await page.getByRole('textbox', { name: 'Search by city' }).fill('new york');
  await page.getByRole('radio', { name: 'America/New York' }).click();
  await chooseOption(page, 'Document language', '日本語');
  await getButton(phone, 'Save').click();

  await expect(getHeading(phone, 'Hudson Freight')).toBeVisible();
  const { data } = await getCompany({ client: company.manager.api });
  expect(data).toMatchObject({ timeZone: 'America/New_York', language: 'ja' });
});

test('hour limits can be changed and turned off', async ({ company, managerPhone: phone }) => {
  await openCompanySetting(phone, 'Hour limits');
  await phone.page.getByRole('textbox', { name: 'Daily time on duty' }).fill('12.5');
  await phone.page.getByRole('switch', { name: 'Continuous driving' }).click();
  await getButton(phone, 'Save').click();

  await expect(phone.page.getByRole('status')).toContainText('Settings saved');
  const { data } = await getCompany({ client: company.manager.api });
  expect(data.hourLimits).toMatchObject({ dutySpanMinutes: 750, continuousDrivingMinutes: null });
});
