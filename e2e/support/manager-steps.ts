import type { Phone } from './phone';

export function selectTab({ page }: Phone, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function getLiveMap({ page }: Phone) {
  return page.getByTitle('Map of drivers on duty').contentFrame();
}

export function getMarker(phone: Phone, driverName: string) {
  return getLiveMap(phone).getByRole('button', { name: driverName });
}

/** Opens the menu of a member, a vehicle or an inspection item. */
export function openOptions({ page }: Phone, rowName: string) {
  return page.getByRole('button', { name: `Options for ${rowName}` }).click();
}

export async function selectAction(phone: Phone, rowName: string, actionName: string) {
  await openOptions(phone, rowName);
  await phone.page.getByRole('dialog').getByRole('button', { name: actionName }).click();
}

export function answerConfirmation({ page }: Phone, buttonName: string) {
  return page.getByRole('alertdialog').getByRole('button', { name: buttonName }).click();
}

export async function openCompanySetting(phone: Phone, name: 'Company details' | 'Hour limits') {
  await selectTab(phone, 'Company');
  await phone.page.getByRole('button', { name: 'Company settings' }).click();
  await phone.page.getByRole('button', { name }).click();
}

export async function openMonthEnd(phone: Phone, name: 'Month summary' | 'Audit check') {
  await selectTab(phone, 'Reports');
  await phone.page.getByRole('button', { name }).click();
}
