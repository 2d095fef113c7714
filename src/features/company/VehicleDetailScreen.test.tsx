import { fireEvent, screen } from '@testing-library/react-native';

import { listOpenDefects } from '@/database/company-lists';
import { summarizeReport } from '@/domain/report';
import { buildDefect, buildReport, buildTime, SHIFT_ID, VEHICLE_ID } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { fillFields, pressButton } from '@testing/screen-actions';
import { createTestServices } from '@testing/services';

import { VehicleDetailScreen } from './VehicleDetailScreen';

const VEHICLE_DETAIL = <VehicleDetailScreen route={{ params: { vehicleId: VEHICLE_ID } }} />;

async function renderVehicleWithDefect() {
  let defect = buildDefect();
  const { services, http, db } = await createTestServices({
    member: { role: 'manager' },
    openDefects: [defect],
  });
  http.stub('GET /defects', ({ query }) => ({
    items: [defect].filter(({ state }) => !query.state || state === query.state),
    nextCursor: null,
  }));
  http.stub(`POST /defects/${defect.id}/close`, ({ body }) => {
    defect = {
      ...defect,
      state: body.state,
      closeNote: body.note,
      closedAt: buildTime('10:00'),
      closedByName: 'Mika Tanaka',
    };
    return defect;
  });
  http.stub('GET /reports', { items: [summarizeReport(buildReport())], nextCursor: null });
  const { requestedRoutes } = await renderScreen(VEHICLE_DETAIL, { services });
  await screen.findByText('1 open defect');
  return { db, requestedRoutes };
}

async function closeDefect(note: string) {
  await pressButton('Close defect');
  await fireEvent.press(screen.getByRole('radio', { name: 'Repaired' }));
  await fillFields({ Note: note });
  await pressButton('Close defect');
}

it('shows who reported a defect, and when', async () => {
  await renderVehicleWithDefect();

  expect(screen.getByText('Aya Mori')).toBeOnTheScreen();
  expect(screen.getByText('21 Jan 2027 05:55')).toBeOnTheScreen();
});

it('moves a closed defect to the history', async () => {
  await renderVehicleWithDefect();

  await closeDefect('Replaced the hose');

  expect(await screen.findByText('No open defects')).toBeOnTheScreen();
  expect(await screen.findByText('Replaced the hose')).toBeOnTheScreen();
});

it("removes a closed defect from the phone's list without a download", async () => {
  const { db } = await renderVehicleWithDefect();

  await closeDefect('Replaced the hose');
  await screen.findByText('No open defects');

  expect(listOpenDefects(db)).toEqual([]);
});

it('requires a note to close a defect', async () => {
  await renderVehicleWithDefect();

  await closeDefect('');

  expect(await screen.findByText('Note required')).toBeOnTheScreen();
});

it("opens a report from the vehicle's shifts", async () => {
  const { requestedRoutes } = await renderVehicleWithDefect();

  await fireEvent.press(screen.getByRole('tab', { name: 'Shifts' }));
  await fireEvent.press(await screen.findByRole('button', { name: /Ken Sato/ }));

  expect(requestedRoutes).toEqual([{ name: 'ReportDetail', params: { shiftId: SHIFT_ID } }]);
});

it('does not report a failed load as no defects', async () => {
  await renderScreen(VEHICLE_DETAIL);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText('No open defects')).toBeNull();
});
