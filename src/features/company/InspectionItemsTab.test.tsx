import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listInspectionItems } from '@/database/company-lists';
import { describeErrorCode } from '@/i18n/describe-error';
import { buildInspectionItem } from '@testing/factories';
import { renderCompanyScreen, selectAction } from '@testing/render-company-screen';
import { fillFields, pressButton } from '@testing/screen-actions';

const ITEMS = ['Brakes', 'Tyres', 'Lamps', 'Horn'].map((label, order) =>
  buildInspectionItem({ id: label, label, order, archived: label === 'Horn' }),
);

async function renderItems() {
  const { http, db } = await renderCompanyScreen('Inspection items', { inspectionItems: ITEMS });
  http.stub('POST /inspection-items', ({ body }) => buildInspectionItem({ ...body, order: ITEMS.length }));
  http.stub('PUT /inspection-items/order', null, { status: 204 });
  for (const item of ITEMS)
    http.stub(`PATCH /inspection-items/${item.id}`, ({ body }) => ({ ...item, ...body }));

  const expectChecklist = (labels: string[]) =>
    waitFor(() => expect(listInspectionItems(db).map(({ label }) => label)).toEqual(labels));
  return { http, expectChecklist };
}

async function moveItem(label: string, position: string) {
  await selectAction(label, 'Move');
  await fireEvent.press(screen.getByRole('radio', { name: position }));
}

it('adds an item at the end of the checklist', async () => {
  const { expectChecklist } = await renderItems();

  await pressButton('Add item');
  await fillFields({ 'What to check': 'Tail lift' });
  await pressButton('Save');

  await expectChecklist(['Brakes', 'Tyres', 'Lamps', 'Tail lift']);
});

it('renames an item', async () => {
  const { expectChecklist } = await renderItems();

  await selectAction('Tyres', 'Rename');
  await fillFields({ 'What to check': 'Tyre pressure' });
  await pressButton('Save');

  await expectChecklist(['Brakes', 'Tyre pressure', 'Lamps']);
});

it.each([
  ['Lamps', 'First in the list', ['Lamps', 'Brakes', 'Tyres']],
  ['Brakes', 'After “Tyres”', ['Tyres', 'Brakes', 'Lamps']],
  ['Brakes', 'After “Lamps”', ['Tyres', 'Lamps', 'Brakes']],
])('moves %s to "%s"', async (label, position, expectedLabels) => {
  const { expectChecklist } = await renderItems();

  await moveItem(label, position);

  await expectChecklist(expectedLabels);
});

it('keeps the order when a move fails', async () => {
  const { http, expectChecklist } = await renderItems();
  http.removeStub('PUT /inspection-items/order');

  await moveItem('Lamps', 'First in the list');
  await screen.findByText(describeErrorCode('network_unavailable'));

  await expectChecklist(['Brakes', 'Tyres', 'Lamps']);
});

it('archives an item', async () => {
  const { expectChecklist } = await renderItems();

  await selectAction('Tyres', 'Archive');
  await pressButton('Archive');

  await expectChecklist(['Brakes', 'Lamps']);
});

it('restores an item', async () => {
  const { expectChecklist } = await renderItems();

  await selectAction('Horn', 'Restore');

  await expectChecklist(['Brakes', 'Tyres', 'Lamps', 'Horn']);
});
