import sum from 'lodash/sum';

import { extractText } from '@testing/documents';

import { getDemoAccount } from './support/accounts';
import { getButton, markItemNg, openInspection, saveInspection } from './support/driver-steps';
import { expect, test } from './support/fixtures';
import { openExportScreen, openReportsTab, selectDriver } from './support/report-steps';

/** The demo driver's shifts have no quoted cell. */
function readNumberColumn(csv: string, header: string) {
  const [headers = [], ...rows] = csv
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  return rows.map((cells) => Number(cells[headers.indexOf(header)]));
}

test("a month's totals agree between the list, the summary, the PDFs and the CSV", async ({ openPhone }) => {
  const phone = await openPhone(await getDemoAccount('mika.tanaka'));
  const { page } = phone;
  await openReportsTab(phone);
  await getButton(phone, 'Previous month').click();
  // This driver is off duty, so the totals do not change during the test.
  await selectDriver(phone, 'Ken Sato');
  const shiftCount = Number.parseInt(await page.getByText(/^\d+ shifts$/).innerText(), 10);
  const distanceText = await page
    .getByText(/^[\d,.]+ km$/)
    .first()
    .innerText();

  await getButton(phone, 'Month summary').click();
  await expect(page.getByText(distanceText, { exact: true }).filter({ visible: true })).toBeVisible();
  await getButton(phone, 'Back').click();

  await getButton(phone, 'Export').click();
  await getButton(phone, 'Export PDF').click();
  expect(extractText((await phone.readShareSheet()).content)).toContain(
    `Total break ${shiftCount} ${distanceText}`,
  );

  await page.getByRole('radio', { name: 'Roll-call register' }).click();
  await getButton(phone, 'Print').click();
  expect((await phone.readPrintDialog()).html.match(/<b>Ken Sato<\/b>/g)).toHaveLength(shiftCount);

  await page.getByRole('radio', { name: 'Shifts' }).click();
  await getButton(phone, 'Export CSV').click();
  const distancesKm = readNumberColumn((await phone.readShareSheet()).content, 'Distance (km)');
  expect(distancesKm).toHaveLength(shiftCount);
  // The list rounds the total to 0.1 km, and the CSV rounds each shift to the metre.
  expect(Math.abs(sum(distancesKm) - Number(distanceText.replace(/[^\d.]/g, '')))).toBeLessThan(
    0.05 + 0.0005 * shiftCount,
  );
});

test("an NG item without a shift reaches the vehicle's monthly inspection sheet as an open defect", async ({
  driverPhone,
  managerPhone,
}) => {
  await openInspection(driverPhone);
  await markItemNg(driverPhone, 'Brake fluid level', 'Below the minimum');
  await saveInspection(driverPhone);
  await driverPhone.synchronize();

  await openExportScreen(managerPhone);
  await managerPhone.page.getByRole('radio', { name: 'Monthly inspection sheet' }).click();
  await getButton(managerPhone, 'Export PDF').click();

  const text = extractText((await managerPhone.readShareSheet()).content);
  expect(text).toMatch(/Brake fluid level Below the minimum .* Open/);
});
