import { MINUTE_MS } from '@/domain/time';

import { startWork } from '../support/driver-steps';
import { expect, test } from '../support/fixtures';
import { getMarker, selectTab } from '../support/manager-steps';

const GREEN = 'rgb(46, 125, 50)';
const GREY = 'rgb(107, 107, 107)';

test('9. Live map', async ({ driverPhone, managerPhone }) => {
  await startWork(driverPhone);

  await selectTab(managerPhone, 'Live map');
  const markerCircle = getMarker(managerPhone, 'Ken Sato').getByText('KS');
  await expect(markerCircle).toHaveCSS('background-color', GREEN);
  await expect(managerPhone.page.getByText('Live', { exact: true })).toBeVisible();

  await driverPhone.setOnline(false);
  await managerPhone.advanceTime(11 * MINUTE_MS);
  await expect(markerCircle).toHaveCSS('background-color', GREY);
});
