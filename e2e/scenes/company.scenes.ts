import { getDemoAccount } from '../support/accounts';
import { captureScene } from '../support/capture-scene';
import { getButton } from '../support/driver-steps';
import { expect, test } from '../support/fixtures';
import {
  answerConfirmation,
  openCompanySetting,
  openOptions,
  selectAction,
  selectTab,
} from '../support/manager-steps';
import { createEmptyCompany } from '../support/new-company';

test('company lists and vehicle detail', async ({ openPhone }) => {
  const phone = await openPhone(await getDemoAccount('mika.tanaka'));
  const { page } = phone;
  await selectTab(phone, 'Company');
  await expect(page.getByText('Ken Sato')).toBeVisible();
  await captureScene(phone, 'company-members');

  await selectTab(phone, 'Inspection items');
  await captureScene(phone, 'company-items');

  await selectTab(phone, 'Vehicles');
  await captureScene(phone, 'company-vehicles');

  await getButton(phone, /\d defects?$/)
    .first()
    .click();
  await expect(getButton(phone, 'Close defect').first()).toBeVisible();
  await captureScene(phone, 'vehicle-detail');

  await selectTab(phone, 'Shifts');
  await expect(getButton(phone, /\d km/).first()).toBeVisible();
  await page.mouse.wheel(0, 400);
  await captureScene(phone, 'vehicle-history');

  await getButton(phone, 'Close defect').first().click();
  await captureScene(phone, 'vehicle-close-defect');
});

test('company while loading, failing and offline', async ({ managerPhone: phone }) => {
  const { page } = phone;
  await phone.stallRequests('/members');
  await phone.restartApp();
  await selectTab(phone, 'Company');
  await captureScene(phone, 'company-loading');

  await phone.failRequests('/members');
  await phone.restartApp();
  await selectTab(phone, 'Company');
  await expect(page.getByText('Could not load')).toBeVisible();
  await captureScene(phone, 'company-error');

  await phone.setOnline(false);
  await phone.synchronize();
  await selectTab(phone, 'Vehicles');
  await captureScene(phone, 'company-offline');

  await getButton(phone, /^Isuzu Giga/).click();
  await expect(page.getByText('No connection', { exact: true })).toBeVisible();
  await captureScene(phone, 'vehicle-detail-offline');

  await phone.setOnline(true);
  await expect(page.getByText('No closed defects')).toBeVisible();
  await captureScene(phone, 'vehicle-detail-empty');
});

test('new company', async ({ openPhone }) => {
  const phone = await openPhone(await createEmptyCompany());
  await selectTab(phone, 'Company');
  await selectTab(phone, 'Vehicles');
  await captureScene(phone, 'company-new');

  await getButton(phone, 'Add vehicle').click();
  await captureScene(phone, 'company-vehicle-form');
});

test('company menus', async ({ managerPhone: phone }) => {
  await selectTab(phone, 'Company');
  await openOptions(phone, 'Mika Tanaka');
  await captureScene(phone, 'company-last-manager');
  await getButton(phone, 'Close').click();

  await selectAction(phone, 'Ken Sato', 'Deactivate');
  await answerConfirmation(phone, 'Deactivate');
  await expect(getButton(phone, 'Keep code')).toBeVisible();
  await captureScene(phone, 'company-new-code-offer');
  await answerConfirmation(phone, 'Keep code');

  await selectTab(phone, 'Inspection items');
  await selectAction(phone, 'Brake fluid level', 'Move');
  await captureScene(phone, 'company-item-move');
});

test('company settings', async ({ openPhone }) => {
  const phone = await openPhone(await getDemoAccount('mika.tanaka'));
  await openCompanySetting(phone, 'Hour limits');
  await captureScene(phone, 'company-hour-limits');
  await getButton(phone, 'Back').click();

  await openCompanySetting(phone, 'Company details');
  await captureScene(phone, 'company-details');

  await getButton(phone, /^Time zone/).click();
  await expect(phone.page.getByRole('radio', { name: 'Asia/Tokyo' })).toBeVisible();
  await phone.page.getByRole('textbox', { name: 'Search by city' }).fill('asia/t');
  await captureScene(phone, 'company-time-zone');
});
