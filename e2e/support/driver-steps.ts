import { expect, type Page } from '@playwright/test';

import type { Phone } from './phone';

export function getButton({ page }: Phone, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading({ page }: Phone, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

/** Matches the row of an undeleted event on Today or in a report. */
export function getEventRow(phone: Phone, eventName: string) {
  return getButton(phone, new RegExp(`^\\d\\d:\\d\\d .*${eventName}`));
}

export async function chooseOption(page: Page, groupName: string, optionName: string) {
  await page
    .getByRole('radiogroup', { name: groupName, exact: true })
    .getByRole('radio', { name: optionName, exact: true })
    .click();
}

export async function chooseVehicle(phone: Phone) {
  await getButton(phone, /^(Choose|Change) vehicle$/).click();
  await phone.page.getByRole('radio', { name: 'Isuzu Giga 10 t' }).click();
}

export async function fillRollCall({ page }: Phone, reading = '0.00') {
  await page.getByRole('textbox', { name: 'Alcohol reading' }).fill(reading);
  await chooseOption(page, 'Detector used', 'Yes');
  await chooseOption(page, 'Health', 'Good');
  await chooseOption(page, 'Sleep sufficient', 'Yes');
  await page.getByRole('textbox', { name: "Checker's name" }).fill('M. Tanaka');
}

export async function saveRollCall(phone: Phone, reading?: string) {
  await fillRollCall(phone, reading);
  await getButton(phone, 'Save').click();
}

export async function markItemNg({ page }: Phone, label: string, note: string) {
  await chooseOption(page, label, 'NG');
  await page.getByRole('textbox', { name: `Note for ${label}` }).fill(note);
}

export async function saveInspection(phone: Phone) {
  await getButton(phone, 'Mark the rest OK').click();
  await getButton(phone, 'Save').click();
}

export async function openRollCall(phone: Phone) {
  await getButton(phone, 'Start work').click();
}

export async function openInspection(phone: Phone) {
  await openRollCall(phone);
  await saveRollCall(phone);
}

export async function startWork(phone: Phone) {
  await openInspection(phone);
  await saveInspection(phone);
  await expect(getEventRow(phone, 'Start work')).toBeVisible();
}

export async function tapEvent(phone: Phone, eventName: string) {
  await getButton(phone, eventName).click();
  await expect(phone.page.getByRole('status')).toContainText(eventName);
}

export async function endWork(phone: Phone) {
  await getButton(phone, 'End work').click();
  await saveRollCall(phone);
  await expect(getButton(phone, 'Open daily report')).toBeVisible();
}

export async function openLastReport(phone: Phone) {
  await getButton(phone, 'Open daily report').click();
  await expect(getButton(phone, 'Export PDF')).toBeVisible();
}

/** Opens the time picker of the field named `label`, and sets it to `HH:mm`. */
export async function pickTime(phone: Phone, label: string, time: string) {
  await phone.page.getByRole('button', { name: `${label}, time` }).click();
  await phone.page.getByTestId('date-time-picker').fill(time);
}
