import { getDemoAccount } from '../support/accounts';
import { captureScene } from '../support/capture-scene';
import { createEmptyCompany } from '../support/company';
import { getButton } from '../support/driver-steps';
import { expect, test } from '../support/fixtures';
import {
  answerConfirmation,
  openCompanySetting,
  openOptions,
  selectAction,
  selectTab,
} from '../support/manager-steps';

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

  await getButton(phone, /\d km/).first().hover();
  await page.mouse.wheel(0, 400);
  await captureScene(phone, 'vehicle-history');

  await getButton(phone, 'Close defect').first().click();
  await captureScene(phone, 'vehicle-close-defect');
  await getButton(phone, 'Close').click();

  await getButton(phone, 'Back').click();
  await getButton(phone, /^Isuzu Giga/).click();
  await selectTab(phone, 'Closed defects');
  await expect(page.getByText('Repaired').first()).toBeVisible();
  await captureScene(phone, 'vehicle-closed-defects');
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

  await phone.failRequests('/defects');
  await phone.setOnline(true);
  await expect(page.getByText('Could not load')).toBeVisible();
  await captureScene(phone, 'vehicle-detail-error');

  await phone.stallRequests('/defects');
  await getButton(phone, 'Retry').click();
  await captureScene(phone, 'vehicle-detail-loading');
});

test('unused and archived vehicle', async ({ company, managerPhone: phone }) => {
  await selectTab(phone, 'Company');
  await selectTab(phone, 'Vehicles');
  await selectAction(phone, company.vehicle.plate, 'Archive');
  await answerConfirmation(phone, 'Archive');
  await expect(phone.page.getByRole('heading', { name: 'Archived' })).toBeVisible();
  await captureScene(phone, 'company-archived');

  await getButton(phone, /^Isuzu Giga/).click();
  await expect(phone.page.getByText('No shifts yet')).toBeVisible();
  await captureScene(phone, 'vehicle-detail-empty');
});

test('new company', async ({ openPhone }) => {
  const phone = await openPhone((await createEmptyCompany()).manager);
  await selectTab(phone, 'Company');
  await selectTab(phone, 'Vehicles');
  await captureScene(phone, 'company-new');

  await getButton(phone, 'Add vehicle').click();
  await captureScene(phone, 'company-vehicle-form');
});

test('member menus', async ({ managerPhone: phone }) => {
  await selectTab(phone, 'Company');
  await openOptions(phone, 'Mika Tanaka');
  await captureScene(phone, 'company-last-manager');
  await getButton(phone, 'Close').click();

  await selectAction(phone, 'Ken Sato', 'Deactivate');
  await answerConfirmation(phone, 'Deactivate');
  await answerConfirmation(phone, 'Keep code');
  await captureScene(phone, 'company-deactivated');

  await captureScene(phone, 'company-new-code-offer', { trigger: getButton(phone, 'New invite code') });
});

test('inspection item sheets', async ({ managerPhone: phone }) => {
  await selectTab(phone, 'Company');
  await selectTab(phone, 'Inspection items');
  await getButton(phone, 'Add item').click();
  await captureScene(phone, 'company-item-form');
  await getButton(phone, 'Close').click();

  await selectAction(phone, 'Brake fluid level', 'Move');
  await captureScene(phone, 'company-item-move');
});

test('hour limits', async ({ managerPhone: phone }) => {
  await openCompanySetting(phone, 'Hour limits');
  await captureScene(phone, 'company-hour-limits');

  await phone.page.getByRole('switch', { name: 'Daily maximum' }).click();
  await phone.page.getByRole('textbox', { name: 'Monthly time on duty' }).fill('310');
  await phone.page.getByRole('textbox', { name: 'Daily time on duty' }).fill('25');
  await captureScene(phone, 'company-hour-limits-invalid', { trigger: getButton(phone, 'Save') });
});

test('company details', async ({ openPhone }) => {
  const phone = await openPhone(await getDemoAccount('mika.tanaka'));
  await selectTab(phone, 'Company');
  await getButton(phone, 'Company settings').click();
  await captureScene(phone, 'company-settings-menu');

  await getButton(phone, /^Company details/).click();
  await captureScene(phone, 'company-details');

  await getButton(phone, /^Time zone/).click();
  await expect(phone.page.getByRole('radio', { name: 'Asia/Tokyo' })).toBeVisible();
  await phone.page.getByRole('textbox', { name: 'Search by city' }).fill('asia/t');
  await captureScene(phone, 'company-time-zone');

  await phone.page.getByRole('textbox', { name: 'Search by city' }).fill('Osaka');
  await captureScene(phone, 'company-time-zone-empty');
  await getButton(phone, 'Close').click();

  await phone.setOnline(false);
  await captureScene(phone, 'company-details-offline', { trigger: getButton(phone, 'Save') });
});
