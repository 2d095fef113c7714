import { fireEvent, screen } from '@testing-library/react-native';

import { findSelectedVehicle } from '@/database/company-lists';
import type { Role } from '@/domain/company';
import { buildDefect, buildMember, buildVehicle } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { buildAccount, createTestServices, type TestServices } from '@testing/services';
import { stubDownload } from '@testing/sync-stubs';

import { VehiclePickerScreen } from './VehiclePickerScreen';

const RANGER = buildVehicle({ id: 'ranger-id', name: 'Hino Ranger 4 t' });

function renderPicker(context: TestServices) {
  return renderScreen(<VehiclePickerScreen route={{ params: {} }} />, context);
}

async function renderEmptyPicker(role: Role) {
  const context = await createTestServices({ member: { role }, vehicles: [] });
  stubDownload(context.http, { vehicles: [] });
  context.http.stub('GET /me', buildAccount({ member: buildMember({ role }) }));
  await renderPicker(context);
}

it('remembers the chosen vehicle', async () => {
  const context = await createTestServices({ vehicles: [buildVehicle(), RANGER] });
  await renderPicker(context);

  await fireEvent.press(screen.getByRole('radio', { name: /Hino Ranger/ }));

  expect(findSelectedVehicle(context.db)).toEqual(RANGER);
});

it('goes back after a choice', async () => {
  const { hasGoneBack } = await renderPicker(await createTestServices());

  await fireEvent.press(screen.getByRole('radio'));

  expect(hasGoneBack()).toBe(true);
});

it('continues to the roll-call when Start work opened it', async () => {
  const route = { params: { isStartFlow: true } };
  const { requestedRoutes } = await renderScreen(<VehiclePickerScreen route={route} />);

  await fireEvent.press(screen.getByRole('radio'));

  expect(requestedRoutes).toMatchObject([{ name: 'PreRollCall' }]);
});

it('omits an archived vehicle', async () => {
  await renderPicker(await createTestServices({ vehicles: [buildVehicle(), { ...RANGER, archived: true }] }));

  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

it('shows the open defects of a vehicle', async () => {
  await renderPicker(await createTestServices({ openDefects: [buildDefect()] }));

  expect(screen.getByText('1 open defect')).toBeOnTheScreen();
});

it('offers a manager to add the first vehicle', async () => {
  await renderEmptyPicker('manager');

  expect(await screen.findByRole('button', { name: 'Add vehicle' })).toBeOnTheScreen();
});

it('tells a driver to ask for a vehicle', async () => {
  await renderEmptyPicker('driver');

  expect(await screen.findByText('Ask your manager to add your vehicle.')).toBeOnTheScreen();
});

it('does not show a failed download as an empty list', async () => {
  await renderPicker(await createTestServices({ vehicles: [] }));

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
