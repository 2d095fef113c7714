import { and, desc, eq, gt, gte, isNull, lt, ne, or, type SQL } from 'drizzle-orm';

import type { DutyTimes } from '@/domain/duty-span';
import type { Inspection } from '@/domain/inspection';
import { summarizeReport } from '@/domain/report';
import type { RollCall } from '@/domain/roll-call';
import { buildShiftRoute } from '@/domain/route';
import type { Shift } from '@/domain/shift';
import type { ShiftEvent } from '@/domain/shift-event';
import { deriveShiftProgress, findWorkEnd } from '@/domain/shift-totals';
import type { Timestamp } from '@/domain/time';

import { listEvents } from './events';
import { getInspection } from './inspections';
import type { UserDatabase } from './local-store';
import { listShiftRollCalls } from './roll-calls';
import { shiftsTable } from './schema';
import { listTrackPoints } from './track-points';

export interface ShiftWithEvents {
  shift: Shift;
  events: ShiftEvent[];
}

const IS_UNCLOSED = isNull(shiftsTable.endedAt);

function selectShifts(db: UserDatabase, ...conditions: (SQL | undefined)[]): Shift[] {
  return db.sqlite
    .select({ record: shiftsTable.record })
    .from(shiftsTable)
    .where(and(eq(shiftsTable.userId, db.userId), ...conditions))
    .all()
    .map(({ record }) => record);
}

function selectShift(db: UserDatabase, ...conditions: SQL[]): Shift | null {
  return selectShifts(db, ...conditions)[0] ?? null;
}

export function findShift(db: UserDatabase, shiftId: string): Shift | null {
  return selectShift(db, eq(shiftsTable.id, shiftId));
}

export function findUnclosedShift(db: UserDatabase): ShiftWithEvents | null {
  const shift = selectShift(db, IS_UNCLOSED);
  return shift && { shift, events: listEvents(db, shift.id) };
}

/** Returns the unclosed shift, unless its work has ended here or on the server. */
export function findShiftInProgress(db: UserDatabase): Shift | null {
  return selectShift(
    db,
    IS_UNCLOSED,
    eq(shiftsTable.hasWorkEnded, false),
    eq(shiftsTable.isClosedOnServer, false),
  );
}

export function findLatestShift(db: UserDatabase): Shift | null {
  const row = db.sqlite
    .select({ record: shiftsTable.record })
    .from(shiftsTable)
    .where(eq(shiftsTable.userId, db.userId))
    .orderBy(desc(shiftsTable.startedAt))
    .limit(1)
    .get();
  return row?.record ?? null;
}

export function listShiftsStartedSince(db: UserDatabase, earliestAt: Timestamp): Shift[] {
  return selectShifts(db, gte(shiftsTable.startedAt, earliestAt));
}

/** An unclosed shift overlaps every later one. */
export function countOverlappingShifts(db: UserDatabase, { id, startedAt, endedAt }: Shift): number {
  return selectShifts(
    db,
    ne(shiftsTable.id, id),
    or(IS_UNCLOSED, gt(shiftsTable.endedAt, startedAt)),
    endedAt === null ? undefined : lt(shiftsTable.startedAt, endedAt),
  ).length;
}

function buildDutyTimes(shift: Shift, rollCalls: RollCall[], inspection: Inspection): DutyTimes {
  return {
    date: shift.date,
    startedAt: shift.startedAt,
    endedAt: shift.endedAt ?? shift.startedAt,
    preRollCallAt: rollCalls.find(({ type }) => type === 'pre')?.at ?? shift.startedAt,
    inspectionAt: inspection.at,
    postRollCallAt: rollCalls.find(({ type }) => type === 'post')?.at ?? null,
  };
}

/** Stores `record` as it is. Its roll-calls and inspection must be stored first. */
export function upsertShift(db: UserDatabase, record: Shift, events: ShiftEvent[]): void {
  const rollCalls = listShiftRollCalls(db, record);
  const inspection = getInspection(db, record.inspectionId);
  const fields = {
    record,
    summary: summarizeReport({ shift: record, events, rollCalls, inspection }),
    dutyTimes: buildDutyTimes(record, rollCalls, inspection),
    hasWorkEnded: findWorkEnd(record, events) !== null,
  };
  db.sqlite
    .insert(shiftsTable)
    .values({ id: record.id, userId: db.userId, ...fields })
    .onConflictDoUpdate({ target: shiftsTable.id, set: fields })
    .run();
}

/** Stores `shift` with the state and the break total that its stored events give. */
export function saveShift(db: UserDatabase, shift: Shift): void {
  const events = listEvents(db, shift.id);
  upsertShift(db, { ...shift, ...deriveShiftProgress(shift, events) }, events);
}

/** `saveShift`, with the distance recomputed. It reads every point, so an ordinary tap does not call it. */
export function saveShiftWithRoute(db: UserDatabase, shift: Shift): void {
  const { distanceKm, hasGap } = buildShiftRoute(
    shift,
    listEvents(db, shift.id),
    listTrackPoints(db, shift.id),
  );
  saveShift(db, { ...shift, distanceKm, routeIncomplete: shift.locationRestricted || hasGap });
}

/** Maps the id of each local shift to its revision, which is `null` before the first download. */
export function getShiftRevisions(db: UserDatabase): Map<string, number | null> {
  const rows = db.sqlite
    .select({ id: shiftsTable.id, revision: shiftsTable.revision })
    .from(shiftsTable)
    .where(eq(shiftsTable.userId, db.userId))
    .all();
  return new Map(rows.map(({ id, revision }) => [id, revision]));
}

export function setShiftRevision(db: UserDatabase, shiftId: string, revision: number): void {
  db.sqlite.update(shiftsTable).set({ revision }).where(eq(shiftsTable.id, shiftId)).run();
}

export function markShiftClosedOnServer(db: UserDatabase, shiftId: string): void {
  db.sqlite.update(shiftsTable).set({ isClosedOnServer: true }).where(eq(shiftsTable.id, shiftId)).run();
}
