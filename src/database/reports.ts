import { and, desc, eq, isNotNull } from 'drizzle-orm';
import differenceBy from 'lodash/differenceBy';

import { type Duty, listDuties } from '@/domain/duty-span';
import type { Report, ReportSummary } from '@/domain/report';

import { listCorrections, replaceCorrections } from './corrections';
import { listEvents, upsertEvent } from './events';
import { getInspection, upsertInspection } from './inspections';
import type { UserDatabase } from './local-store';
import { listShiftRollCalls, upsertRollCall } from './roll-calls';
import { shiftsTable } from './schema';
import { findShift, upsertShift } from './shifts';
import { insertTrackPoints, listTrackPoints } from './track-points';
import { getUnsentRecordIds, isReportSynced, listUnsentStartShiftIds } from './unsent-items';

export interface LocalReportSummary extends ReportSummary {
  /** The shift has no unsent item or photo. */
  isSynced: boolean;
  /** The server acknowledged the shift's start, so its lists and totals include the shift. */
  isOnServer: boolean;
}

const RECENT_DUTY_COUNT = 10;

export function findLocalReport(db: UserDatabase, shiftId: string): Report | null {
  const shift = findShift(db, shiftId);
  if (!shift) return null;
  return {
    shift,
    events: listEvents(db, shiftId),
    rollCalls: listShiftRollCalls(db, shift),
    inspection: getInspection(db, shift.inspectionId),
    corrections: listCorrections(db, shiftId),
    trackPoints: listTrackPoints(db, shiftId),
  };
}

/** Stores the server's copy of a report. It deletes no local event or point. */
export function upsertReport(db: UserDatabase, report: Report): void {
  const { shift, events } = report;
  for (const rollCall of report.rollCalls) upsertRollCall(db, rollCall);
  upsertInspection(db, report.inspection);
  upsertShift(db, shift, events);
  for (const event of events) upsertEvent(db, event);
  replaceCorrections(db, shift.id, report.corrections);
  // The phone that recorded the shift has every point, and reading one costs far less than inserting it.
  const newPoints = differenceBy(report.trackPoints, listTrackPoints(db, shift.id), 'at');
  insertTrackPoints(db, shift.id, newPoints, { isEnqueued: true });
}

/** Newest first. Pruning bounds the list. */
export function listLocalSummaries(db: UserDatabase): LocalReportSummary[] {
  const unsentRecordIds = getUnsentRecordIds(db);
  const unsentStartShiftIds = listUnsentStartShiftIds(db);
  return db.sqlite
    .select({ summary: shiftsTable.summary })
    .from(shiftsTable)
    .where(eq(shiftsTable.userId, db.userId))
    .orderBy(desc(shiftsTable.startedAt))
    .all()
    .map(({ summary }) => ({
      ...summary,
      isSynced: isReportSynced(summary, unsentRecordIds),
      isOnServer: !unsentStartShiftIds.includes(summary.id),
    }));
}

export function findLastClosedSummary(db: UserDatabase): ReportSummary | null {
  const row = db.sqlite
    .select({ summary: shiftsTable.summary })
    .from(shiftsTable)
    .where(and(eq(shiftsTable.userId, db.userId), isNotNull(shiftsTable.endedAt)))
    .orderBy(desc(shiftsTable.endedAt))
    .limit(1)
    .get();
  return row?.summary ?? null;
}

/** Returns the duty of the unclosed shift, which ends at that shift's start, or else the last finished duty. */
export function findLatestDuty(db: UserDatabase): Duty | null {
  const rows = db.sqlite
    .select({ dutyTimes: shiftsTable.dutyTimes })
    .from(shiftsTable)
    .where(eq(shiftsTable.userId, db.userId))
    .orderBy(desc(shiftsTable.startedAt))
    .limit(RECENT_DUTY_COUNT)
    .all();
  return listDuties(rows.map(({ dutyTimes }) => dutyTimes).reverse()).at(-1) ?? null;
}
