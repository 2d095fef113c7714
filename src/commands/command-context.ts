import { findVehicle } from '@/database/company-lists';
import { findEventRow, listEvents } from '@/database/events';
import type { UserDatabase } from '@/database/local-store';
import { findShift, findUnclosedShift, type ShiftWithEvents } from '@/database/shifts';
import type { Vehicle } from '@/domain/company';
import type { Shift } from '@/domain/shift';
import type { ShiftEvent } from '@/domain/shift-event';
import type { Timestamp } from '@/domain/time';
import { AppError } from '@/errors';
import type { PhotoStore } from '@/platform/photo-store';
import type { SessionStore } from '@/session/session-store';
import type { SyncService } from '@/sync/sync-service';
import type { TrackingService } from '@/tracking/tracking-service';

export interface CommandServices {
  session: SessionStore;
  sync: SyncService;
  tracking: TrackingService;
  photoStore: PhotoStore;
}

export interface CommandContext {
  db: UserDatabase;
  now: Timestamp;
  timeZone: string;
  author: Pick<Shift, 'companyId' | 'driverId' | 'driverName'>;
}

export function getCommandContext({ session }: CommandServices): CommandContext {
  const { member, company } = session.getMembership();
  const db = session.getUserDatabase();
  const author = { companyId: company.id, driverId: member.id, driverName: member.displayName };
  return { db, now: db.clock.now(), timeZone: company.timeZone, author };
}

export function requireVehicle(db: UserDatabase, vehicleId: string): Vehicle {
  const vehicle = findVehicle(db, vehicleId);
  if (!vehicle)
    throw new AppError('vehicle_not_found', `vehicleId=${vehicleId} is not in the company's list`);
  return vehicle;
}

export function requireShift(db: UserDatabase, shiftId: string): ShiftWithEvents {
  const shift = findShift(db, shiftId);
  if (!shift) throw new AppError('shift_not_found', `shiftId=${shiftId} is not in the local database`);
  return { shift, events: listEvents(db, shiftId) };
}

export function requireUnclosedShift(db: UserDatabase): ShiftWithEvents {
  const unclosedShift = findUnclosedShift(db);
  if (!unclosedShift) throw new AppError('shift_closed', `userId=${db.userId} has no unclosed shift`);
  return unclosedShift;
}

export function requireEvent(db: UserDatabase, eventId: string): ShiftEvent {
  const row = findEventRow(db, eventId);
  if (!row) throw new AppError('event_not_found', `eventId=${eventId} is not in the local database`);
  return row.record;
}
