import { extractText } from '@testing/documents';

import {
  chooseOption,
  endWork,
  getButton,
  getEventRow,
  openRollCall,
  saveInspection,
  saveRollCall,
  startWork,
} from './support/driver-steps';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { openReportsTab } from './support/report-steps';

async function exportRegisterText(phone: Phone) {
  await getButton(phone, 'Export register').click();
  await getButton(phone, 'Export PDF').click();
  return extractText((await phone.readShareSheet()).content);
}

test('a re-test lets a blocked driver start, and both readings stay in the register', async ({
  driverPhone,
  managerPhone,
}) => {
  await openRollCall(driverPhone);
  await saveRollCall(driverPhone, '0.10');
  await driverPhone.synchronize();

  await openReportsTab(managerPhone);
  await managerPhone.page.getByText('1 flagged roll-call to review').click();
  await getButton(managerPhone, /Ken Sato/).click();
  await getButton(managerPhone, 'Review').click();
  await chooseOption(managerPhone.page, 'Decision', 'Allow a re-test');
  await managerPhone.page.getByRole('textbox', { name: 'Reason for the re-test' }).fill('Used mouthwash');
  await getButton(managerPhone, 'Save review').click();
  await expect(managerPhone.page.getByText('Nothing to review')).toBeVisible();

  await driverPhone.reopenApp();
  await getButton(driverPhone, 'Start work').click();
  await saveRollCall(driverPhone);
  await saveInspection(driverPhone);
  await expect(getEventRow(driverPhone, 'Start work')).toBeVisible();
  await driverPhone.synchronize();

  expect(await exportRegisterText(managerPhone)).toMatch(
    /No shift .* 0\.10 mg\/L .* Used mouthwash .* Re-test OK .* 0\.00 mg\/L/,
  );
});

test("a day's confirmation prints in the register", async ({ driverPhone, managerPhone }) => {
  await startWork(driverPhone);
  await endWork(driverPhone);
  await driverPhone.synchronize();

  await openReportsTab(managerPhone);
  await getButton(managerPhone, 'Roll-calls').click();
  await getButton(managerPhone, 'Confirm 2 roll-calls').click();
  await getButton(managerPhone, 'Confirm').click();
  await expect(managerPhone.page.getByText('Confirmed', { exact: true })).toHaveCount(2);

  expect((await exportRegisterText(managerPhone)).match(/Mika Tanaka/g)).toHaveLength(2);
});
