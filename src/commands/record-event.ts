import { findEventRow, insertTappedEvent } from '@/database/events';
import type { UserDatabase } from '@/database/local-store';
import { saveShift, saveShiftWithRoute } from '@/database/shifts';
import { findEventOrderError, getNextEventTime } from '@/domain/event-order';
import {
  createShiftEvent,
  listActiveEvents,
  type ShiftEvent,
  type ShiftEventType,
} from '@/domain/shift-event';
import { getElapsedMs, SECOND_MS, type Timestamp } from '@/domain/time';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { AppError } from '@/errors';

import { type CommandServices, getCommandContext, requireUnclosedShift } from './command-context';
import { checkRange, cleanOptionalText } from './input-rules';

const DOUBLE_TAP_WINDOW_MS = 2 * SECOND_MS;

function isDoubleTap(db: UserDatabase, events: ShiftEvent[], type: ShiftEventType, now: Timestamp): boolean {
  const lastEvent = listActiveEvents(events).at(-1);
  const tappedAt = lastEvent?.type === type ? findEventRow(db, lastEvent.id)?.tappedAt : null;
  return tappedAt ? Math.abs(getElapsedMs(tappedAt, now)) < DOUBLE_TAP_WINDOW_MS : false;
}

/** Saves the event at once; its fix and address follow. Returns `null` for an ignored double tap. */
export function recordEvent(
  services: CommandServices,
  type: ShiftEventType,
  { note, fuelLitres = null }: Partial<Pick<ShiftEvent, 'note' | 'fuelLitres'>> = {},
): ShiftEvent | null {
  const { db, now } = getCommandContext(services);
  const { shift, events } = requireUnclosedShift(db);
  if (isDoubleTap(db, events, type, now)) return null;

  checkRange('fuelLitres', fuelLitres, INPUT_LIMITS.fuelLitres);
  const event = createShiftEvent({
    id: db.generateId(),
    shiftId: shift.id,
    type,
    at: getNextEventTime(events, now),
    addressState: 'pending',
    note: cleanOptionalText('note', note),
    fuelLitres,
  });
  const orderError = findEventOrderError(shift.startedAt, [...events, event]);
  if (orderError) throw new AppError(orderError, `shiftId=${shift.id} cannot take an event of type=${type}`);

  db.write(() => {
    insertTappedEvent(db, event, now);
    if (type === 'end') saveShiftWithRoute(db, shift);
    else saveShift(db, shift);
  });
  void services.tracking.locateEvents();
  void services.sync.uploadRecords();
  return event;
}
