import { findCustomerNear, findEventRow } from '@/database/events';
import { findUnclosedShift } from '@/database/shifts';
import { buildEvent, buildReport, buildShift, buildTime } from '@testing/factories';
import { matchErrorCode } from '@testing/matchers';
import { createTestServices } from '@testing/services';
import { listQueuedOperations } from '@testing/sync-stubs';

import { deleteEvent, editEventNote, resumeWork, saveStopDetails } from './edit-event';

const START = buildEvent('start', '06:00');
const ARRIVAL = buildEvent('arriveLoad', '07:00', { lat: 35.58, lon: 139.74 });
const BREAK_START = buildEvent('breakStart', '12:00');
const BREAK_END = buildEvent('breakEnd', '12:45');
const END = buildEvent('end', '15:00');

function createServicesAt(time = '15:10') {
  const events = [START, ARRIVAL, BREAK_START, BREAK_END, END];
  const reports = [buildReport({ shift: buildShift({ breakMinutes: 45 }), events })];
  return createTestServices({ now: buildTime(time), reports });
}

it('enqueues only the edited note', async () => {
  const { services, db } = await createServicesAt();

  editEventNote(services, ARRIVAL.id, ' Gate 4 ');

  expect(findEventRow(db, ARRIVAL.id).record.note).toBe('Gate 4');
  expect(listQueuedOperations(db)).toEqual([
    { kind: 'event.update', payload: { id: ARRIVAL.id, note: 'Gate 4' } },
  ]);
});

it.each([
  { distance: '110 m', lat: 35.581, expectedCustomer: 'Ota Foods' },
  { distance: '330 m', lat: 35.583, expectedCustomer: null },
])('suggests $expectedCustomer at $distance from a stop with details', async ({ lat, expectedCustomer }) => {
  const { services, db } = await createServicesAt();

  saveStopDetails(services, ARRIVAL.id, {
    customer: 'Ota Foods',
    appointedAt: null,
    cargo: null,
    weightKg: null,
  });

  expect(findCustomerNear(db, { lat, lon: 139.74 })).toBe(expectedCustomer);
});

it('deletes a whole break, and keeps both events with the reason', async () => {
  const { services, db } = await createServicesAt();

  deleteEvent(services, BREAK_START.id, 'Wrong button');

  const { shift, events } = findUnclosedShift(db);
  expect(shift.breakMinutes).toBe(0);
  expect(events.filter(({ deleted }) => deleted)).toMatchObject([
    { id: BREAK_START.id, deleteReason: 'Wrong button' },
    { id: BREAK_END.id, deleteReason: 'Wrong button' },
  ]);
});

it('refuses to delete the start event', async () => {
  const { services } = await createServicesAt();

  expect(() => deleteEvent(services, START.id, 'Wrong button')).toThrow(
    matchErrorCode('event_not_deletable'),
  );
});

it('refuses to delete without a reason', async () => {
  const { services } = await createServicesAt();

  expect(() => deleteEvent(services, ARRIVAL.id, '')).toThrow(matchErrorCode('validation_error'));
});

it('resumes work 60 minutes after End work', async () => {
  const { services, db } = await createServicesAt('16:00');

  resumeWork(services, 'One more delivery');

  expect(findEventRow(db, END.id).record).toMatchObject({ deleted: true, deleteReason: 'One more delivery' });
});

it('refuses to resume work after 60 minutes', async () => {
  const { services } = await createServicesAt('16:01');

  expect(() => resumeWork(services, 'One more delivery')).toThrow(matchErrorCode('resume_expired'));
});
