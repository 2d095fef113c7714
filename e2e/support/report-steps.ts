import type { DateRange } from '@/domain/calendar';

import type { Phone } from './phone';

export async function openReportsTab({ page }: Phone) {
  await page.getByRole('tab', { name: 'Reports' }).click();
}

export async function openExportScreen(phone: Phone) {
  await openReportsTab(phone);
  await phone.page.getByRole('button', { name: 'Export' }).click();
}

export async function selectDateRange({ page }: Phone, { startDate, endDate }: DateRange) {
  await page.getByRole('button', { name: 'Dates:' }).click();
  const sheet = page.getByRole('dialog', { name: 'Dates' });
  for (const [fieldName, date] of [
    [/^From\b/, startDate],
    [/^To\b/, endDate],
  ] as const) {
    await sheet.getByRole('button', { name: fieldName }).click();
    await sheet.getByTestId('date-time-picker').last().fill(date);
  }
  await sheet.getByRole('button', { name: 'Apply' }).click();
}

export async function selectDriver({ page }: Phone, driverName: string) {
  await page.getByLabel('Driver: All drivers').filter({ visible: true }).click();
  await page.getByTestId(driverName).click();
}

/** Matches the rows of the report list, whose names have a distance followed by a time range. */
export function getReportRows({ page }: Phone) {
  return page.getByRole('button', { name: /km \d\d:\d\d – / });
}
