import { and, asc, desc, eq, isNotNull, type SQL, sql } from 'drizzle-orm';

import { computeHaversineM, type Coordinates } from '@/domain/geo';
import type { ShiftEvent } from '@/domain/shift-event';
import type { Timestamp } from '@/domain/time';

import type { UserDatabase } from './local-store';
import { enqueueOperation } from './queue';
import { eventsTable, shiftsTable } from './schema';
import type { EventUpdate } from './sync-operation';

export type EventRow = typeof eventsTable.$inferSelect;

const RECENT_CUSTOMER_STOP_COUNT = 500;
const SAME_STOP_RADIUS_M = 200;

function matchUser(db: UserDatabase): SQL {
  const ownerId = db.sqlite
    .select({ userId: shiftsTable.userId })
    .from(shiftsTable)
    .where(eq(shiftsTable.id, eventsTable.shiftId));
  return sql`${ownerId} = ${db.userId}`;
}

/** In time order, deleted events included. */
export function listEvents(db: UserDatabase, shiftId: string): ShiftEvent[] {
  return db.sqlite
    .select({ record: eventsTable.record })
    .from(eventsTable)
    .where(eq(eventsTable.shiftId, shiftId))
    .orderBy(asc(eventsTable.at), sql`rowid`)
    .all()
    .map(({ record }) => record);
}

export function findEventRow(db: UserDatabase, eventId: string): EventRow | null {
  const condition = and(eq(eventsTable.id, eventId), matchUser(db));
  return db.sqlite.select().from(eventsTable).where(condition).get() ?? null;
}

/** Returns the events that wait for a fix or an address. */
export function listPendingEventRows(db: UserDatabase): EventRow[] {
  const condition = and(eq(eventsTable.addressState, 'pending'), matchUser(db));
  return db.sqlite.select().from(eventsTable).where(condition).all();
}

/** Returns the customer of the driver's last stop at `position`. */
export function findCustomerNear(db: UserDatabase, position: Coordinates): string | null {
  const arrivals = db.sqlite
    .select({ record: eventsTable.record })
    .from(eventsTable)
    .where(and(isNotNull(eventsTable.customer), matchUser(db)))
    .orderBy(desc(eventsTable.at))
    .limit(RECENT_CUSTOMER_STOP_COUNT)
    .all()
    .map(({ record }) => record);
  const arrival = arrivals.find(
    ({ lat, lon, deleted }) =>
      !deleted &&
      lat !== null &&
      lon !== null &&
      computeHaversineM({ lat, lon }, position) <= SAME_STOP_RADIUS_M,
  );
  return arrival?.customer ?? null;
}

export function upsertEvent(db: UserDatabase, record: ShiftEvent): void {
  db.sqlite
    .insert(eventsTable)
    .values({ id: record.id, shiftId: record.shiftId, record })
    .onConflictDoUpdate({ target: eventsTable.id, set: { record } })
    .run();
}

/** Writes a new event, and enqueues it. */
export function insertTappedEvent(db: UserDatabase, event: ShiftEvent, tappedAt: Timestamp): void {
  db.sqlite
    .insert(eventsTable)
    .values({ id: event.id, shiftId: event.shiftId, record: event, tappedAt })
    .run();
  enqueueOperation(db, event.shiftId, { kind: 'event.create', payload: event });
}

/** Writes `fields` to the event, and enqueues them. */
export function updateEvent(db: UserDatabase, event: ShiftEvent, fields: EventUpdate): void {
  upsertEvent(db, { ...event, ...fields });
  enqueueOperation(db, event.shiftId, { kind: 'event.update', payload: { id: event.id, ...fields } });
}

/** Does nothing if a correction or a download settled the event's location while the caller was waiting. */
export function updatePendingEvent(db: UserDatabase, eventId: string, fields: EventUpdate): void {
  const event = findEventRow(db, eventId)?.record;
  if (event?.addressState === 'pending') updateEvent(db, event, fields);
}

export function setAddressRefusalCount(db: UserDatabase, eventId: string, addressRefusalCount: number): void {
  db.sqlite.update(eventsTable).set({ addressRefusalCount }).where(eq(eventsTable.id, eventId)).run();
}
