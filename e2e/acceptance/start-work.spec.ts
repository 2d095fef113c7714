import { listRollCalls } from '@/api/generated';

import {
  chooseOption,
  getButton,
  getHeading,
  openInspection,
  openRollCall,
  saveInspection,
  saveRollCall,
} from '../support/driver-steps';
import { expect, test } from '../support/fixtures';

test('1. Blocked start', async ({ driverPhone: phone }) => {
  const onDutyChip = phone.page.getByText('On duty', { exact: true });

  await getButton(phone, 'Start work').click();
  await expect(getHeading(phone, 'Pre-duty roll-call')).toBeVisible();

  await saveRollCall(phone);
  await expect(getHeading(phone, 'Vehicle inspection')).toBeVisible();
  await expect(onDutyChip).not.toBeAttached();

  await saveInspection(phone);
  await expect(onDutyChip).toBeVisible();
});

test('2. Alcohol block', async ({ driverPhone: phone, company }) => {
  await openRollCall(phone);

  await saveRollCall(phone, '0.10');

  await expect(getButton(phone, 'Start work')).toBeDisabled();
  await expect(phone.page.getByRole('alert')).toContainText('Work must not start');
  await expect(phone.page.getByRole('alert')).toContainText('The record was sent to your manager.');
  const { data: rollCalls } = await listRollCalls({
    client: company.manager.api,
    query: { needsReview: true },
  });
  expect(rollCalls.items).toMatchObject([{ alcoholMgL: 0.1, shiftId: null }]);
});

test('7. Inspection note', async ({ driverPhone: phone }) => {
  await openInspection(phone);

  await chooseOption(phone.page, 'Tyre pressure', 'NG');
  await saveInspection(phone);

  await expect(phone.page.getByText('Note required')).toBeInViewport();
  await expect(getHeading(phone, 'Vehicle inspection')).toBeVisible();
});
