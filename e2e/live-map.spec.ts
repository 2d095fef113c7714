import { updateMe, updateMember } from '@/api/generated';

import { addDriver } from './support/company';
import { endWork, getButton, getEventRow, startWork, tapEvent } from './support/driver-steps';
import { expect, test } from './support/fixtures';
import { getLiveMap, getMarker, selectTab } from './support/manager-steps';
import { DEPOT } from './support/route';

test("an open map follows a driver's status", async ({ driverPhone, managerPhone }) => {
  const marker = getMarker(managerPhone, 'Ken Sato');
  await selectTab(managerPhone, 'Live map');
  await expect(managerPhone.page.getByText('No trucks on the road')).toBeVisible();

  await startWork(driverPhone);
  await expect(marker).toContainText(/On duty · \d\d:\d\d/);

  await tapEvent(driverPhone, 'Start break');
  await expect(marker).toContainText('Break');

  await tapEvent(driverPhone, 'End break');
  await endWork(driverPhone);
  await expect(managerPhone.page.getByRole('heading', { name: 'Finished' })).toBeVisible();
  await expect(managerPhone.page.getByText('No trucks on the road')).toBeVisible();
});

test("an open report follows a driver's taps", async ({ driverPhone, managerPhone }) => {
  await startWork(driverPhone);
  await selectTab(managerPhone, 'Live map');
  await getMarker(managerPhone, 'Ken Sato').click();
  await expect(getEventRow(managerPhone, 'Start work')).toBeVisible();

  await tapEvent(driverPhone, 'Start break');

  await expect(getEventRow(managerPhone, 'Start break')).toBeVisible();
});

test('the map shows a change that happened while a report covered it', async ({
  driverPhone,
  managerPhone,
}) => {
  await startWork(driverPhone);
  await selectTab(managerPhone, 'Live map');
  await getMarker(managerPhone, 'Ken Sato').click();
  await tapEvent(driverPhone, 'Start break');

  await getButton(managerPhone, 'Back').click();

  await expect(getMarker(managerPhone, 'Ken Sato')).toContainText('Break');
});

test("an update and a reconnection keep the manager's pan", async ({ driverPhone, managerPhone }) => {
  const marker = getMarker(managerPhone, 'Ken Sato');
  const getMarkerX = async () => (await marker.boundingBox())?.x ?? NaN;
  await startWork(driverPhone);
  await selectTab(managerPhone, 'Live map');
  // Leaflet pans by 80 px for an arrow key.
  const pannedX = (await getMarkerX()) + 80;
  await getLiveMap(managerPhone).locator('#map').press('ArrowLeft');
  await expect.poll(getMarkerX).toBe(pannedX);

  await managerPhone.reopenApp();
  await tapEvent(driverPhone, 'Start break');

  await expect(marker).toContainText('Break');
  await expect.poll(getMarkerX).toBe(pannedX);
});

test('an untouched map keeps a moving truck in view', async ({ driverPhone, managerPhone }) => {
  await startWork(driverPhone);
  await selectTab(managerPhone, 'Live map');
  await expect(getMarker(managerPhone, 'Ken Sato')).toBeVisible();

  await driverPhone.driveRoute([DEPOT, { lat: DEPOT.lat + 0.04, lon: DEPOT.lon }]);

  await expect(managerPhone.page.getByRole('button', { name: /Ken Sato.* [34]\.\d km/ })).toBeVisible();
  await expect(getMarker(managerPhone, 'Ken Sato')).toBeInViewport();
});

test('the map requests only the API', async ({ driverPhone, managerPhone }) => {
  const requestedOrigins = new Set<string>();
  managerPhone.page.on('request', (request) => {
    if (request.frame().parentFrame()) requestedOrigins.add(new URL(request.url()).origin);
  });
  await startWork(driverPhone);

  await selectTab(managerPhone, 'Live map');

  await expect(getLiveMap(managerPhone).locator('.leaflet-tile-loaded').first()).toBeVisible();
  expect([...requestedOrigins]).toEqual([process.env.API_URL]);
});

test('markers and the scale bar are drawn without tiles', async ({ driverPhone, managerPhone }) => {
  await startWork(driverPhone);
  await managerPhone.failRequests('/tiles');

  await selectTab(managerPhone, 'Live map');

  await expect(managerPhone.page.getByText('Street map unavailable')).toBeVisible();
  await expect(getMarker(managerPhone, 'Ken Sato')).toBeVisible();
  await expect(getLiveMap(managerPhone).getByText(/^\d+ m$/)).toBeVisible();
});

test('a marker shows markup in a name as text', async ({ company, driverPhone, managerPhone }) => {
  const displayName = '</script><img src=x onerror=alert(1)>';
  await updateMe({ client: company.driver.api, body: { displayName } });
  await startWork(driverPhone);

  await selectTab(managerPhone, 'Live map');

  await expect(getMarker(managerPhone, displayName)).toContainText(displayName);
  await expect(getLiveMap(managerPhone).locator('img')).toHaveCount(0);
});

test('a cluster lists the drivers at one location', async ({
  company,
  openPhone,
  driverPhone,
  managerPhone,
}) => {
  await startWork(driverPhone);
  await startWork(await openPhone(await addDriver(company.inviteCode, 'Aya Mori')));
  await selectTab(managerPhone, 'Live map');

  await getLiveMap(managerPhone).getByRole('button', { name: 'Drivers close together: 2' }).click();

  await expect(managerPhone.page.getByRole('dialog', { name: '2 drivers here' })).toContainText(
    /Aya Mori.*Ken Sato/s,
  );
});

test('a demoted manager loses the open map', async ({ company, managerPhone }) => {
  const { manager, driver } = company;
  await updateMember({
    client: manager.api,
    path: { member_id: driver.member.id },
    body: { role: 'manager' },
  });
  await selectTab(managerPhone, 'Live map');
  await expect(managerPhone.page.getByText('Live', { exact: true })).toBeVisible();

  await updateMember({
    client: driver.api,
    path: { member_id: manager.member.id },
    body: { role: 'driver' },
  });

  await expect(managerPhone.page.getByRole('tab', { name: 'Live map' })).toBeHidden();
});
