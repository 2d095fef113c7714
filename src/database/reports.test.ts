import { randomUUID } from 'node:crypto';

import { recordEvent } from '@/commands/record-event';
import { startShift } from '@/commands/start-shift';
import {
  buildInspection,
  buildReport,
  buildRollCall,
  buildShift,
  buildTime,
  SHIFT_ID,
  VEHICLE_ID,
} from '@testing/factories';
import { createTestServices } from '@testing/services';

import { enqueueOperation } from './queue';
import { findLatestDuty, findLocalReport, listLocalSummaries } from './reports';

function buildClosedReport(date) {
  const times = { startedAt: buildTime('06:00', date), endedAt: buildTime('15:00', date) };
  return buildReport({ shift: buildShift({ id: randomUUID(), state: 'closed', date, ...times }) });
}

it("does not return another user's report", async () => {
  const { db } = await createTestServices({ reports: [buildReport()] });

  expect(findLocalReport({ ...db, userId: randomUUID() }, SHIFT_ID)).toBeNull();
});

it('summarizes a downloaded shift as synced', async () => {
  const { db } = await createTestServices({ reports: [buildReport()] });

  expect(listLocalSummaries(db)).toMatchObject([{ id: SHIFT_ID, isSynced: true, isOnServer: true }]);
});

it('includes an unsent tap in the summary', async () => {
  const { services, db } = await createTestServices({ reports: [buildReport()] });

  recordEvent(services, 'arriveLoad');

  expect(listLocalSummaries(db)).toMatchObject([{ stopCount: 1, isSynced: false, isOnServer: true }]);
});

it("summarizes a shift as not synced until its photo's attachment is sent", async () => {
  const report = buildReport();
  const { db } = await createTestServices({ reports: [report] });
  const payload = { inspectionId: report.inspection.id, itemId: 'item', photoKey: 'photo-key' };

  enqueueOperation(db, report.inspection.id, { kind: 'inspection.attachPhoto', payload });

  expect(listLocalSummaries(db)).toMatchObject([{ isSynced: false }]);
});

it('summarizes a shift with an unsent start as not on the server', async () => {
  const { services, db } = await createTestServices({
    rollCalls: [buildRollCall()],
    inspections: [buildInspection()],
  });

  startShift(services, { vehicleId: VEHICLE_ID });

  expect(listLocalSummaries(db)).toMatchObject([{ isOnServer: false }]);
});

it("gives the unclosed shift's duty, which starts at its first check", async () => {
  const { db } = await createTestServices({ reports: [buildReport(), buildClosedReport('2027-01-21')] });

  expect(findLatestDuty(db).startAt).toBe(buildTime('05:50'));
});
