// A domain record is stored whole in the JSON column `record`. The fields that queries filter or sort by
// are generated columns, so they cannot disagree with it.

import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Vehicle } from '@/domain/company';
import type { Correction } from '@/domain/correction';
import type { DutyTimes } from '@/domain/duty-span';
import type { Defect, Inspection, InspectionItem } from '@/domain/inspection';
import type { ReportSummary } from '@/domain/report';
import type { RollCall } from '@/domain/roll-call';
import type { Shift } from '@/domain/shift';
import type { ShiftEvent } from '@/domain/shift-event';
import type { AppErrorCode } from '@/errors';

import type { Preferences, StoredSession } from './device-state';
import type { InspectionDraft } from './inspection-draft';
import type { SyncKind, SyncOperation } from './sync-operation';

const JSON_MODE = { mode: 'json' } as const;
const BOOLEAN_MODE = { mode: 'boolean' } as const;
const CASCADE = { onDelete: 'cascade' } as const;

/** Has at most one row. */
export const deviceStateTable = sqliteTable('device_state', {
  id: integer('id').primaryKey(),
  session: text('session', JSON_MODE).$type<StoredSession>(),
  preferences: text('preferences', JSON_MODE).$type<Preferences>(),
});

/** One row for each user who signed in on this phone. Every other row belongs to one of them. */
export const usersTable = sqliteTable('users', {
  id: text('id').primaryKey(),
  vehicles: text('vehicles', JSON_MODE).$type<Vehicle[]>(),
  inspectionItems: text('inspection_items', JSON_MODE).$type<InspectionItem[]>(),
  openDefects: text('open_defects', JSON_MODE).$type<Defect[]>(),
  selectedVehicleId: text('selected_vehicle_id'),
  inspectionDraft: text('inspection_draft', JSON_MODE).$type<InspectionDraft>(),
});

export const rollCallsTable = sqliteTable(
  'roll_calls',
  {
    id: text('id').primaryKey(),
    userId: text('user_id')
      .notNull()
      .references(() => usersTable.id, CASCADE),
    record: text('record', JSON_MODE).$type<RollCall>().notNull(),
    shiftId: text('shift_id').generatedAlwaysAs(sql`record ->> 'shiftId'`),
    at: text('at').generatedAlwaysAs(sql`record ->> 'at'`),
  },
  (table) => [
    index('roll_calls_by_time').on(table.userId, table.at),
    index('roll_calls_by_shift').on(table.shiftId),
  ],
);

export const inspectionsTable = sqliteTable(
  'inspections',
  {
    id: text('id').primaryKey(),
    userId: text('user_id')
      .notNull()
      .references(() => usersTable.id, CASCADE),
    record: text('record', JSON_MODE).$type<Inspection>().notNull(),
    at: text('at').generatedAlwaysAs(sql`record ->> 'at'`),
  },
  (table) => [index('inspections_by_time').on(table.userId, table.at)],
);

export const photosTable = sqliteTable(
  'photos',
  {
    inspectionId: text('inspection_id')
      .notNull()
      .references(() => inspectionsTable.id, CASCADE),
    itemId: text('item_id').notNull(),
    fileName: text('file_name').notNull(),
    isUploaded: integer('is_uploaded', BOOLEAN_MODE).notNull().default(false),
    /** Set when the upload was rejected. */
    errorCode: text('error_code').$type<AppErrorCode>(),
  },
  (table) => [
    primaryKey({ columns: [table.inspectionId, table.itemId] }),
    index('photos_by_upload_state').on(table.isUploaded),
  ],
);

export const shiftsTable = sqliteTable(
  'shifts',
  {
    id: text('id').primaryKey(),
    userId: text('user_id')
      .notNull()
      .references(() => usersTable.id, CASCADE),
    record: text('record', JSON_MODE).$type<Shift>().notNull(),
    // The next three derive from the shift's other rows, which frequent queries then need not read.
    summary: text('summary', JSON_MODE).$type<ReportSummary>().notNull(),
    dutyTimes: text('duty_times', JSON_MODE).$type<DutyTimes>().notNull(),
    hasWorkEnded: integer('has_work_ended', BOOLEAN_MODE).notNull(),
    /** The server's revision at the last download of this shift. */
    revision: integer('revision'),
    /** Stops tracking even while unsent items keep the server's copy from replacing `record`. */
    isClosedOnServer: integer('is_closed_on_server', BOOLEAN_MODE).notNull().default(false),
    startedAt: text('started_at').generatedAlwaysAs(sql`record ->> 'startedAt'`),
    endedAt: text('ended_at').generatedAlwaysAs(sql`record ->> 'endedAt'`),
  },
  (table) => [
    index('shifts_by_start').on(table.userId, table.startedAt),
    index('shifts_by_end').on(table.userId, table.endedAt),
  ],
);

export const eventsTable = sqliteTable(
  'events',
  {
    id: text('id').primaryKey(),
    shiftId: text('shift_id')
      .notNull()
      .references(() => shiftsTable.id, CASCADE),
    record: text('record', JSON_MODE).$type<ShiftEvent>().notNull(),
    /** The clock at the tap, which precedes `record.at` if it was set back. `null` unless tapped on this phone. */
    tappedAt: text('tapped_at'),
    addressRefusalCount: integer('address_refusal_count').notNull().default(0),
    at: text('at').generatedAlwaysAs(sql`record ->> 'at'`),
    addressState: text('address_state').generatedAlwaysAs(sql`record ->> 'addressState'`),
    customer: text('customer').generatedAlwaysAs(sql`record ->> 'customer'`),
  },
  (table) => [
    index('events_by_shift').on(table.shiftId, table.at),
    index('events_by_address_state').on(table.addressState),
  ],
);

export const correctionsTable = sqliteTable(
  'corrections',
  {
    sequence: integer('sequence').primaryKey(),
    shiftId: text('shift_id')
      .notNull()
      .references(() => shiftsTable.id, CASCADE),
    record: text('record', JSON_MODE).$type<Correction>().notNull(),
  },
  (table) => [index('corrections_by_shift').on(table.shiftId)],
);

export const trackPointsTable = sqliteTable(
  'track_points',
  {
    shiftId: text('shift_id')
      .notNull()
      .references(() => shiftsTable.id, CASCADE),
    at: text('at').notNull(),
    lat: real('lat').notNull(),
    lon: real('lon').notNull(),
    accuracyM: real('accuracy_m').notNull(),
    speedKmh: real('speed_kmh'),
    /** `false` until the point is in a queue item. Downloaded points are `true`. */
    isEnqueued: integer('is_enqueued', BOOLEAN_MODE).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.shiftId, table.at] }),
    index('track_points_to_enqueue')
      .on(table.shiftId, table.at)
      .where(sql`NOT is_enqueued`),
  ],
);

export const queueItemsTable = sqliteTable(
  'queue_items',
  {
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    clientId: text('client_id').notNull().unique(),
    userId: text('user_id')
      .notNull()
      .references(() => usersTable.id, CASCADE),
    /** The shift that the operation changes or, outside a shift, its roll-call or inspection. */
    recordId: text('record_id').notNull(),
    operation: text('operation', JSON_MODE).$type<SyncOperation>().notNull(),
    /** Equal for the items that the user sees as one: a shift's batches of points, or an event and its updates. */
    groupKey: text('group_key').notNull(),
    pointCount: integer('point_count').notNull(),
    createdAt: text('created_at').notNull(),
    /** Set when the server rejected the item. */
    errorCode: text('error_code').$type<AppErrorCode>(),
    kind: text('kind')
      .$type<SyncKind>()
      .generatedAlwaysAs(sql`operation ->> 'kind'`),
  },
  (table) => [
    index('queue_items_by_user').on(table.userId, table.errorCode),
    index('queue_items_by_group').on(table.userId, table.groupKey),
    index('queue_items_by_record').on(table.recordId, table.errorCode),
    index('queue_items_by_kind').on(table.kind),
  ],
);
