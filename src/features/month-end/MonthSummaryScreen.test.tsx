import { fireEvent, screen } from '@testing-library/react-native';

import type { DriverMonthSummary } from '@/api/generated';
import { buildCompany, DRIVER_ID, VEHICLE_ID } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { pressButton } from '@testing/screen-actions';
import { createTestServices, type TestServicesOptions } from '@testing/services';

import { MonthSummaryScreen } from './MonthSummaryScreen';

const MONTH = '2027-01';
const KEN: DriverMonthSummary = {
  driverId: DRIVER_ID,
  driverName: 'Ken Sato',
  shiftCount: 15,
  distanceKm: 2804.3,
  dutySpanMinutes: 142 * 60,
  breakMinutes: 900,
  waitingMinutes: 250,
};
const VEHICLE = {
  vehicleId: VEHICLE_ID,
  vehiclePlate: '品川 100 あ 12-34',
  vehicleName: 'Isuzu Giga 10 t',
  usedDayCount: 15,
  distanceKm: 2804.3,
  fuelLitres: 719,
  kmPerLitre: 3.9,
};

async function renderSummary(
  drivers: DriverMonthSummary[],
  options: TestServicesOptions = { member: { role: 'manager' } },
) {
  const { services, http } = await createTestServices(options);
  http.stub('GET /month-summary', ({ query }) =>
    query.month === MONTH ? { drivers, vehicles: [VEHICLE] } : { drivers: [], vehicles: [] },
  );
  const navigation = await renderScreen(<MonthSummaryScreen route={{ params: { month: MONTH } }} />, {
    services,
  });
  await screen.findByText('Ken Sato');
  return navigation;
}

it('totals the shifts and the distance of all drivers', async () => {
  await renderSummary([
    KEN,
    { ...KEN, driverId: 'aya', driverName: 'Aya Mori', shiftCount: 5, distanceKm: 200 },
  ]);

  expect(screen.getByText('20 shifts')).toBeOnTheScreen();
  expect(screen.getByText('3,004.3 km')).toBeOnTheScreen();
});

it('draws the duty span as a fraction of the monthly limit', async () => {
  await renderSummary([KEN]);

  expect(screen.getByRole('progressbar', { name: 'Time on duty' })).toHaveAccessibilityValue({ now: 50 });
});

it.each([
  [284 * 60, '0:00 left'],
  [284 * 60 + 1, '0:01 over'],
])('tags a duty span of %i minutes with "%s"', async (dutySpanMinutes, tag) => {
  await renderSummary([{ ...KEN, dutySpanMinutes }]);

  expect(screen.getByText(tag)).toBeOnTheScreen();
});

it('shows only the figure when the monthly limit is off', async () => {
  await renderSummary([KEN], {
    company: { hourLimits: { ...buildCompany().hourLimits, monthlyDutySpanMinutes: null } },
  });

  expect(screen.getByText('142:00')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

it("shows a vehicle's fuel and kilometres per litre", async () => {
  await renderSummary([KEN]);

  await fireEvent.press(screen.getByRole('tab', { name: 'Vehicles' }));

  expect(screen.getByText('719.0 L')).toBeOnTheScreen();
  expect(screen.getByText('3.9 km/L')).toBeOnTheScreen();
});

it('says when a month has no shifts', async () => {
  await renderSummary([KEN]);

  await pressButton('Previous month');

  expect(await screen.findByText('No shifts in December')).toBeOnTheScreen();
});

it("opens the month's audit check for a manager", async () => {
  const { requestedRoutes } = await renderSummary([KEN]);

  await pressButton('Audit check');

  expect(requestedRoutes).toEqual([{ name: 'AuditCheck', params: { month: MONTH } }]);
});

it('offers no audit check to a driver', async () => {
  await renderSummary([KEN], { member: { role: 'driver' } });

  expect(screen.queryByRole('button', { name: 'Audit check' })).toBeNull();
});
