import { insertCorrection } from '@/database/corrections';
import { upsertEvent } from '@/database/events';
import { enqueueOperation } from '@/database/queue';
import { countOverlappingShifts, saveShiftWithRoute } from '@/database/shifts';
import { getCalendarDate } from '@/domain/calendar';
import {
  applyEventChanges,
  type Correction,
  type CorrectionRequest,
  type EventChange,
  findCorrectionError,
  getWorkStart,
} from '@/domain/correction';
import { listActiveEvents, type ShiftEvent } from '@/domain/shift-event';
import { deriveShiftProgress } from '@/domain/shift-totals';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { AppError } from '@/errors';

import { type CommandServices, getCommandContext, requireShift } from './command-context';
import { checkRange, cleanOptionalText, cleanRequiredText } from './input-rules';

function cleanChange(events: ShiftEvent[], change: EventChange): EventChange {
  if (change.kind === 'addEvent') {
    if (change.type === 'start' || change.type === 'end') {
      throw new AppError('validation_error', `A correction cannot add an event of type=${change.type}`);
    }
    checkRange('fuelLitres', change.fuelLitres, INPUT_LIMITS.fuelLitres);
    return { ...change, note: cleanOptionalText('note', change.note) };
  }

  const event = listActiveEvents(events).find(({ id }) => id === change.eventId);
  if (!event)
    throw new AppError('event_not_found', `eventId=${change.eventId} is deleted or in another shift`);
  if (change.kind === 'time') return change;

  if (event.address !== null)
    throw new AppError('location_already_recorded', `eventId=${event.id} has an address`);
  return { ...change, address: cleanRequiredText('address', change.address, INPUT_LIMITS.addressLength) };
}

function describeChange(
  previousEvents: ShiftEvent[],
  change: EventChange,
): Pick<Correction, 'id' | 'eventId' | 'kind' | 'previousAt' | 'at' | 'address'> {
  const previousAt = previousEvents.find(({ id }) => id === change.eventId)?.at ?? null;
  return {
    id: change.id,
    eventId: change.eventId,
    kind: change.kind,
    previousAt: change.kind === 'time' ? previousAt : null,
    at: change.kind === 'location' ? null : change.at,
    address: change.kind === 'location' ? change.address : null,
  };
}

export function correctShift(services: CommandServices, shiftId: string, request: CorrectionRequest): void {
  const { db, now, author } = getCommandContext(services);
  const { shift, events } = requireShift(db, shiftId);
  if (request.changes.length === 0) throw new AppError('validation_error', 'changes is empty');
  const changes = request.changes.map((change) => cleanChange(events, change));
  const correctionError = findCorrectionError(shift, events, changes, now);
  if (correctionError) throw new AppError(correctionError, `shiftId=${shiftId} cannot take the correction`);

  const correctedEvents = applyEventChanges(shiftId, events, changes);
  const startedAt = getWorkStart(shift, correctedEvents);
  const { endedAt } = deriveShiftProgress(shift, correctedEvents);
  // Shifts from two phones can overlap already, and must stay correctable.
  if (countOverlappingShifts(db, { ...shift, startedAt, endedAt }) > countOverlappingShifts(db, shift)) {
    throw new AppError('overlapping_shifts', `shiftId=${shiftId} would overlap another shift`);
  }
  const header = { shiftId, reason: cleanRequiredText('reason', request.reason), correctedAt: now };

  db.write(() => {
    for (const event of correctedEvents) upsertEvent(db, event);
    for (const change of changes) {
      insertCorrection(db, {
        ...header,
        ...describeChange(events, change),
        correctedByName: author.driverName,
      });
    }
    saveShiftWithRoute(db, { ...shift, startedAt, date: getCalendarDate(startedAt, shift.timeZone) });
    enqueueOperation(db, shiftId, { kind: 'correction.create', payload: { ...header, changes } });
  });
  void services.sync.flush();
}
