import { updateEvent, upsertEvent } from '@/database/events';
import { enqueueOperation } from '@/database/queue';
import { saveShift } from '@/database/shifts';
import type { EventUpdate } from '@/database/sync-operation';
import { listEventIdsToDelete } from '@/domain/event-deletion';
import { canResumeWork } from '@/domain/shift-close';
import { findEndEvent, type StopDetails } from '@/domain/shift-event';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { AppError } from '@/errors';

import {
  type CommandServices,
  getCommandContext,
  requireEvent,
  requireShift,
  requireUnclosedShift,
} from './command-context';
import { checkRange, cleanOptionalText, cleanRequiredText } from './input-rules';

function saveEventFields(services: CommandServices, eventId: string, fields: EventUpdate): void {
  const { db } = getCommandContext(services);
  const event = requireEvent(db, eventId);
  db.write(() => updateEvent(db, event, fields));
  void services.sync.flush();
}

export function editEventNote(services: CommandServices, eventId: string, note: string | null): void {
  saveEventFields(services, eventId, { note: cleanOptionalText('note', note) });
}

export function saveStopDetails(services: CommandServices, eventId: string, details: StopDetails): void {
  checkRange('weightKg', details.weightKg, INPUT_LIMITS.weightKg);
  saveEventFields(services, eventId, {
    customer: cleanOptionalText('customer', details.customer, INPUT_LIMITS.nameLength),
    appointedAt: details.appointedAt,
    cargo: cleanOptionalText('cargo', details.cargo, INPUT_LIMITS.nameLength),
    weightKg: details.weightKg,
  });
}

/** Keeps the event, with its reason. Deleting a `breakStart` also deletes its `breakEnd`. */
export function deleteEvent(services: CommandServices, eventId: string, reason: string): void {
  const { db, now } = getCommandContext(services);
  const event = requireEvent(db, eventId);
  const { shift, events } = requireShift(db, event.shiftId);
  const deleteReason = cleanRequiredText('reason', reason);
  const eventIds = listEventIdsToDelete(shift, events, eventId);
  if (eventIds.length === 0)
    throw new AppError('event_not_deletable', `eventId=${eventId} cannot be deleted`);
  if (event.type === 'end' && !canResumeWork(event, now)) {
    throw new AppError('resume_expired', `shiftId=${shift.id} ended too long ago to resume`);
  }

  db.write(() => {
    for (const deletedEvent of events.filter(({ id }) => eventIds.includes(id))) {
      upsertEvent(db, { ...deletedEvent, deleted: true, deleteReason });
    }
    saveShift(db, shift);
    enqueueOperation(db, shift.id, { kind: 'event.delete', payload: { id: eventId, deleteReason } });
  });
  void services.sync.flush();
}

/** Undoes End work by deleting the `end` event. */
export function resumeWork(services: CommandServices, reason: string): void {
  const { shift, events } = requireUnclosedShift(getCommandContext(services).db);
  const endEvent = findEndEvent(events);
  if (!endEvent) throw new AppError('shift_not_ended', `shiftId=${shift.id} has no end event`);
  deleteEvent(services, endEvent.id, reason);
}
