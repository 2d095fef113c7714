import { fireEvent, screen } from '@testing-library/react-native';

import { findEventRow } from '@/database/events';
import { findLocalReport } from '@/database/reports';
import type { ShiftEvent } from '@/domain/shift-event';
import { addMs, SECOND_MS } from '@/domain/time';
import { buildEvent, buildReport, buildTime, SHIFT_ID } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { pressButton } from '@testing/screen-actions';
import { createTestServices } from '@testing/services';

import { EventSheets } from './EventSheets';

const SHIPPER_LOCATION = {
  lat: 35.58,
  lon: 139.74,
  address: '1 Test Street',
  addressState: 'resolved',
} as const;
const START = buildEvent('start', '06:00');
const FIRST_ARRIVAL = buildEvent('arriveLoad', '07:00', { ...SHIPPER_LOCATION, customer: 'Cold Storage' });
const ARRIVAL = buildEvent('arriveLoad', '09:00', SHIPPER_LOCATION);
const REPORT = buildReport({ events: [START, FIRST_ARRIVAL, ARRIVAL] });

async function openEventMenu(event: ShiftEvent, { isLocal = true } = {}) {
  const context = await createTestServices({ now: buildTime('10:00'), reports: isLocal ? [REPORT] : [] });
  await renderScreen(<EventSheets {...REPORT} event={event} onClose={jest.fn()} />, context);
  return context;
}

async function pressButtons(...names: string[]) {
  for (const name of names) await pressButton(new RegExp(name));
}

async function correctTime(time: string) {
  await pressButtons('Correct time', 'Time, time');
  await fireEvent(screen.getByTestId('date-time-picker'), 'change', buildTime(time));
  await pressButtons('Tapped late', 'Save');
}

it('edits a note without a reason', async () => {
  const { db } = await openEventMenu(ARRIVAL);

  await pressButtons('Edit note');
  await fireEvent.changeText(screen.getByLabelText('Note'), '12 pallets');
  await pressButtons('Save');

  expect(findEventRow(db, ARRIVAL.id)?.record.note).toBe('12 pallets');
});

it('names the event before it is deleted', async () => {
  await openEventMenu(ARRIVAL);

  await pressButtons('Delete event');

  expect(screen.getByText(/^“Arrive loading · 09:00” stays in the report/)).toBeOnTheScreen();
});

it('refuses to delete without a reason', async () => {
  await openEventMenu(ARRIVAL);

  await pressButtons('Delete event', 'Delete event');

  expect(screen.getByText('Reason required')).toBeOnTheScreen();
});

it('does not offer to delete the start', async () => {
  await openEventMenu(START);

  expect(screen.queryByText('Delete event')).toBeNull();
});

it('keeps the original of a corrected time', async () => {
  const { db } = await openEventMenu(ARRIVAL);

  await correctTime('08:45');

  expect(findLocalReport(db, SHIFT_ID)?.corrections).toMatchObject([
    { previousAt: buildTime('09:00'), at: buildTime('08:45'), reason: 'Tapped late' },
  ]);
});

it('refuses a future time with its cause', async () => {
  await openEventMenu(ARRIVAL);

  await correctTime('10:30');

  expect(screen.getByText(/That time is in the future/)).toBeOnTheScreen();
});

it('refuses a correction to the same minute', async () => {
  await openEventMenu({ ...ARRIVAL, at: addMs(ARRIVAL.at, 23 * SECOND_MS) });

  await correctTime('09:00');

  expect(screen.getByText('Choose a different time')).toBeOnTheScreen();
});

it("sends the correction of another driver's shift to the server", async () => {
  const { http } = await openEventMenu(ARRIVAL, { isLocal: false });
  const route = `POST /reports/${SHIFT_ID}/corrections`;
  http.stub(route, REPORT);

  await correctTime('08:45');

  expect(http.listRequests(route)).toMatchObject([
    { body: { changes: [{ eventId: ARRIVAL.id, at: buildTime('08:45') }] } },
  ]);
});

it("deletes an event of another driver's shift on the server", async () => {
  const { http } = await openEventMenu(ARRIVAL, { isLocal: false });
  const route = `POST /reports/${SHIFT_ID}/events/${ARRIVAL.id}/delete`;
  http.stub(route, REPORT);

  await pressButtons('Delete event', 'Tapped twice', 'Delete event');

  expect(http.listRequests(route)).toMatchObject([{ body: { deleteReason: 'Tapped twice' } }]);
});

it('stores a typed location where none was recorded', async () => {
  const { db } = await openEventMenu(START);

  await pressButtons('Enter location');
  await fireEvent.changeText(screen.getByLabelText('Location'), 'Katsushima depot');
  await pressButtons('No GPS signal', 'Save');

  expect(findEventRow(db, START.id)?.record.address).toBe('Katsushima depot');
});

it('does not offer to replace a recorded location', async () => {
  await openEventMenu(ARRIVAL);

  expect(screen.queryByText('Enter location')).toBeNull();
});

it('suggests the customer of the last stop at the same location', async () => {
  const { db } = await openEventMenu(ARRIVAL);

  await pressButtons('Stop details', 'Cold Storage', 'Save');

  expect(findEventRow(db, ARRIVAL.id)?.record.customer).toBe('Cold Storage');
});
