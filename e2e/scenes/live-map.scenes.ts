import { getDemoAccount } from '../support/accounts';
import { captureScene } from '../support/capture-scene';
import { addDriver, createEmptyCompany } from '../support/company';
import { startWork } from '../support/driver-steps';
import { expect, test } from '../support/fixtures';
import { getLiveMap, selectTab } from '../support/manager-steps';

test('live map', async ({ openPhone }) => {
  const phone = await openPhone(await getDemoAccount('mika.tanaka'));
  const { page } = phone;
  await selectTab(phone, 'Live map');
  await expect(getLiveMap(phone).locator('.leaflet-tile-loaded').first()).toBeVisible();
  await captureScene(phone, 'live-map');

  await page.getByRole('button', { name: 'drivers on duty' }).click();
  await captureScene(phone, 'live-map-panel');

  await page
    .getByRole('button', { name: /^Show (?!everything)/ })
    .first()
    .click();
  await captureScene(phone, 'live-map-driver');

  await phone.setOnline(false);
  await expect(page.getByText('Could not refresh')).toBeVisible();
  await captureScene(phone, 'live-map-offline');
});

test('live map while loading, failing and without tiles', async ({ openPhone }) => {
  const phone = await openPhone(await getDemoAccount('mika.tanaka'));
  const { page } = phone;
  await page.context().routeWebSocket('**/live/updates', () => undefined);
  await phone.stallRequests('/live');
  await selectTab(phone, 'Live map');
  await captureScene(phone, 'live-map-loading');

  await phone.failRequests('/live');
  await phone.restartApp();
  await selectTab(phone, 'Live map');
  await expect(page.getByText('Could not load')).toBeVisible();
  await captureScene(phone, 'live-map-error');

  await phone.restoreRequests();
  await phone.failRequests('/tiles');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Street map unavailable')).toBeVisible();
  await captureScene(phone, 'live-map-no-tiles');
});

test('live map with nobody on duty', async ({ managerPhone: phone }) => {
  await selectTab(phone, 'Live map');
  await expect(phone.page.getByText('No trucks on the road')).toBeVisible();
  await captureScene(phone, 'live-map-empty');
});

test('live map of a driver who denied location', async ({ driverPhone, managerPhone: phone }) => {
  await driverPhone.setLocationAccess('denied');
  await startWork(driverPhone);
  await selectTab(phone, 'Live map');
  await expect(phone.page.getByText('Waiting for positions')).toBeVisible();
  await captureScene(phone, 'live-map-no-positions');
});

test('live map with a cluster', async ({ company, openPhone, driverPhone, managerPhone: phone }) => {
  await startWork(driverPhone);
  await startWork(await openPhone(await addDriver(company.inviteCode, 'Alexandre Takahashi dos Santos')));
  await selectTab(phone, 'Live map');
  await getLiveMap(phone).getByRole('button', { name: 'Drivers close together: 2' }).click();
  await captureScene(phone, 'live-map-cluster');
});

test('live map with no drivers', async ({ openPhone }) => {
  const phone = await openPhone((await createEmptyCompany()).manager);
  await selectTab(phone, 'Live map');
  await expect(phone.page.getByText('No drivers yet')).toBeVisible();
  await captureScene(phone, 'live-map-no-drivers');
});
