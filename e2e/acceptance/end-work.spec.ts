import {
  endWork,
  getButton,
  getHeading,
  openLastReport,
  saveRollCall,
  startWork,
  tapEvent,
} from '../support/driver-steps';
import { expect, test } from '../support/fixtures';
import { generateRoundTrip } from '../support/route';
import { fetchLatestReport } from '../support/server-reports';

test.beforeEach(({ driverPhone }) => startWork(driverPhone));

test('6. End needs post roll-call', async ({ driverPhone: phone, company }) => {
  await getButton(phone, 'End work').click();
  await expect(getHeading(phone, 'Post-duty roll-call')).toBeVisible();
  await phone.synchronize();
  expect((await fetchLatestReport(company.manager)).shift.state).toBe('open');

  await saveRollCall(phone);
  await expect(phone.page.getByText('Off duty')).toBeVisible();
  await phone.synchronize();
  expect((await fetchLatestReport(company.manager)).shift.state).toBe('closed');
});

test('8. Distance', async ({ driverPhone: phone, company }) => {
  await phone.driveRoute(generateRoundTrip(12.3));

  await endWork(phone);

  await expect(phone.page.getByText('12.3 km').first()).toBeVisible();
  await phone.synchronize();
  expect((await fetchLatestReport(company.manager)).shift.distanceKm).toBeCloseTo(12.3, 1);
});

test('11. PDF', async ({ driverPhone: phone }) => {
  await tapEvent(phone, 'Arrive loading');
  await endWork(phone);
  await openLastReport(phone);

  await getButton(phone, 'Export PDF').click();

  const { mimeType, content } = await phone.readShareSheet();
  expect(mimeType).toBe('application/pdf');
  for (const text of [
    'Ken Sato',
    '品川 100 あ 12-34',
    'Arrive loading',
    'Pre-duty',
    'Post-duty',
    'M. Tanaka',
    'Tyre pressure',
  ]) {
    expect(content).toContain(text);
  }
});
