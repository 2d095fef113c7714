import { fireEvent, screen } from '@testing-library/react-native';

import { buildReport, buildShift, buildVehicle, SHIFT_ID } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { pressButton } from '@testing/screen-actions';
import { createTestServices } from '@testing/services';

import { OdometerSheet } from './OdometerSheet';

it("shows the vehicle's last reading without prefilling it", async () => {
  const context = await createTestServices({ vehicles: [buildVehicle({ lastOdometerKm: 128_400 })] });

  await renderScreen(<OdometerSheet shift={buildShift()} onClose={jest.fn()} />, context);

  expect(screen.getByText('Last reading: 128,400 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Odometer at start')).toHaveDisplayValue('');
});

it('sends only the reading that was changed', async () => {
  const context = await createTestServices();
  const route = `PATCH /reports/${SHIFT_ID}/odometer`;
  context.http.stub(route, buildReport());
  await renderScreen(
    <OdometerSheet shift={buildShift({ state: 'closed', startOdometerKm: 100 })} onClose={jest.fn()} />,
    context,
  );

  await fireEvent.changeText(screen.getByLabelText('Odometer at end'), '250');
  await pressButton('Save');

  expect(context.http.listRequests(route).map(({ body }) => body)).toEqual([{ endOdometerKm: 250 }]);
});
