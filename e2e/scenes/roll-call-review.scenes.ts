import { getDemoAccount } from '../support/accounts';
import { captureScene } from '../support/capture-scene';
import { getButton } from '../support/driver-steps';
import { expect, test } from '../support/fixtures';
import { openReportsTab } from '../support/report-steps';

test('roll-call review', async ({ openPhone }) => {
  const phone = await openPhone(await getDemoAccount('mika.tanaka'));
  const { page } = phone;
  await openReportsTab(phone);
  await page.getByRole('button', { name: /flagged roll-calls? to review/ }).click();
  await expect(page.getByText('Alcohol detected')).toBeVisible();
  await captureScene(phone, 'roll-calls-to-review');

  await page.getByRole('tab', { name: 'All' }).click();
  await captureScene(phone, 'roll-calls-confirm-day', {
    trigger: page.getByRole('button', { name: /^Confirm \d/ }).first(),
  });
  await page.getByRole('button', { name: 'Cancel' }).click();
  await captureScene(phone, 'roll-calls-all');

  await getButton(phone, /Not confirmed$/)
    .first()
    .click();
  await captureScene(phone, 'roll-calls-sheet-unconfirmed');
  await getButton(phone, 'Close').click();

  await page.getByRole('button', { name: /Alcohol detected.*To review/ }).click();
  await captureScene(phone, 'roll-calls-sheet');

  await page.getByRole('button', { name: 'Review', exact: true }).click();
  await page.getByRole('radio', { name: 'Allow a re-test' }).click();
  await captureScene(phone, 'roll-calls-review-form');
});

test('roll-call list without roll-calls', async ({ managerPhone: phone }) => {
  const { page } = phone;
  await openReportsTab(phone);
  await phone.setOnline(false);
  await page.getByRole('button', { name: 'Roll-calls' }).click();
  await expect(page.getByText('No connection', { exact: true }).last()).toBeVisible();
  await captureScene(phone, 'roll-calls-offline');

  await phone.failRequests('/roll-calls');
  await phone.setOnline(true);
  await expect(page.getByText('Could not load')).toBeVisible();
  await captureScene(phone, 'roll-calls-error');

  await phone.restoreRequests();
  await page.getByRole('tab', { name: 'To review' }).click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await captureScene(phone, 'roll-calls-empty');

  await getButton(phone, 'Show all roll-calls').click();
  await expect(page.getByText('No roll-calls found')).toBeVisible();
  await captureScene(phone, 'roll-calls-all-empty');

  await phone.stallRequests('/roll-calls');
  await getButton(phone, /^Dates:/).click();
  await getButton(phone, 'Last month').click();
  await captureScene(phone, 'roll-calls-loading');
});
