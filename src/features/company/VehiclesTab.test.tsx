import { screen, waitFor } from '@testing-library/react-native';

import { listVehicles } from '@/database/company-lists';
import type { Vehicle } from '@/domain/company';
import { buildDefect, buildVehicle, VEHICLE_ID } from '@testing/factories';
import { renderCompanyScreen, selectAction } from '@testing/render-company-screen';
import { fillFields, pressButton } from '@testing/screen-actions';

const PLATE = buildVehicle().plate;

async function renderVehicles(overrides: Partial<Vehicle> = {}) {
  const vehicle = buildVehicle(overrides);
  const context = await renderCompanyScreen('Vehicles', { vehicles: [vehicle] });
  context.http.stub('POST /vehicles', ({ body }) => buildVehicle({ id: 'new-vehicle', ...body }));
  context.http.stub(`PATCH /vehicles/${VEHICLE_ID}`, ({ body }) => ({ ...vehicle, ...body }));
  return context;
}

async function addVehicle(plate: string) {
  await pressButton('Add vehicle');
  await fillFields({ 'Plate number': plate });
  await pressButton('Save');
}

it('tags a vehicle with the number of its own open defects', async () => {
  await renderCompanyScreen('Vehicles', {
    openDefects: [buildDefect(), buildDefect({ vehicleId: 'other-vehicle' })],
  });

  expect(screen.getByText('1 defect')).toBeOnTheScreen();
});

it('opens the detail of a vehicle', async () => {
  const { requestedRoutes } = await renderVehicles();

  await pressButton(/Isuzu Giga/);

  expect(requestedRoutes).toEqual([{ name: 'VehicleDetail', params: { vehicleId: VEHICLE_ID } }]);
});

it("stores an added vehicle in the phone's list without a download", async () => {
  const { db } = await renderVehicles();

  await addVehicle(' 川崎 １３０ う 90-12 ');

  await waitFor(() =>
    expect(listVehicles(db).at(-1)).toMatchObject({ plate: '川崎 130 う 90-12', name: '' }),
  );
});

it('requires a plate', async () => {
  await renderVehicles();

  await addVehicle(' ');

  expect(await screen.findByText('Enter the plate number')).toBeOnTheScreen();
});

it('names a duplicate plate', async () => {
  const { http } = await renderVehicles();
  http.stubError('POST /vehicles', 409, 'duplicate_plate');

  await addVehicle(PLATE);

  expect(await screen.findByText(new RegExp(`^${PLATE} is already registered`))).toBeOnTheScreen();
});

it('keeps the plate after a failed save', async () => {
  const { http } = await renderVehicles();
  http.stubError('POST /vehicles', 409, 'duplicate_plate');

  await addVehicle(PLATE);
  await screen.findByText(/already registered/);

  expect(screen.getByLabelText('Plate number')).toHaveDisplayValue(PLATE);
});

it('shows an edited name in the list', async () => {
  await renderVehicles();

  await selectAction(PLATE, 'Edit vehicle');
  await fillFields({ Name: 'Truck 3' });
  await pressButton('Save');

  expect(await screen.findByText('Truck 3')).toBeOnTheScreen();
});

it("removes an archived vehicle from the picker's list", async () => {
  const { db } = await renderVehicles();

  await selectAction(PLATE, 'Archive');
  await pressButton('Archive');

  await waitFor(() => expect(listVehicles(db)).toEqual([]));
});

it('restores an archived vehicle', async () => {
  const { db } = await renderVehicles({ archived: true });

  await selectAction(PLATE, 'Restore');

  await waitFor(() => expect(listVehicles(db)).toHaveLength(1));
});
