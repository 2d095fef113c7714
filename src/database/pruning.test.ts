import { editEventNote } from '@/commands/edit-event';
import { addMs, DAY_MS } from '@/domain/time';
import {
  buildEvent,
  buildReport,
  buildShift,
  buildTime,
  buildTrackPoint,
  SHIFT_ID,
} from '@testing/factories';
import { createTestServices } from '@testing/services';

import { insertPhoto, listUnsentPhotos } from './photos';
import { deleteExpiredRecords } from './pruning';
import { findLocalReport } from './reports';
import { eventsTable, inspectionsTable, rollCallsTable, shiftsTable, trackPointsTable } from './schema';

const ENDED_AT = buildTime('15:00');
const CLOSED_REPORT = buildReport({
  shift: buildShift({ state: 'closed', endedAt: ENDED_AT }),
  events: [buildEvent('start', '06:00'), buildEvent('end', '15:00')],
  trackPoints: [buildTrackPoint()],
});

function createServicesAfterDays(dayCount, report = CLOSED_REPORT) {
  return createTestServices({ now: addMs(ENDED_AT, dayCount * DAY_MS), reports: [report] });
}

it('deletes a synced shift and its records after 90 days', async () => {
  const { db } = await createServicesAfterDays(91);

  deleteExpiredRecords(db);

  const tables = [shiftsTable, eventsTable, trackPointsTable, rollCallsTable, inspectionsTable];
  expect(tables.flatMap((table) => db.sqlite.select().from(table).all())).toEqual([]);
});

it('keeps the checks of a shift that ended 90 days ago', async () => {
  const { db } = await createServicesAfterDays(90);

  deleteExpiredRecords(db);

  expect(findLocalReport(db, SHIFT_ID)).toEqual(CLOSED_REPORT);
});

it('keeps an unclosed shift', async () => {
  const { db } = await createServicesAfterDays(91, buildReport());

  deleteExpiredRecords(db);

  expect(findLocalReport(db, SHIFT_ID)).not.toBeNull();
});

it('keeps a shift that has an unsent item', async () => {
  const { services, db } = await createServicesAfterDays(91);
  editEventNote(services, CLOSED_REPORT.events[0].id, 'Gate 4');

  deleteExpiredRecords(db);

  expect(findLocalReport(db, SHIFT_ID)).not.toBeNull();
});

it('keeps an unsent photo', async () => {
  const { db } = await createServicesAfterDays(91);
  const { id: inspectionId, results } = CLOSED_REPORT.inspection;
  insertPhoto(db, { inspectionId, itemId: results[0].itemId, fileName: 'tyre.jpg' });

  deleteExpiredRecords(db);

  expect(listUnsentPhotos(db)).toHaveLength(1);
});
