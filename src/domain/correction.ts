import { type EventOrderError, findEventOrderError } from './event-order';
import type { Shift } from './shift';
import { createShiftEvent, type ShiftEvent, type ShiftEventType } from './shift-event';
import { findWorkEnd } from './shift-totals';
import type { Timestamp } from './time';

/** `id` becomes the id of the stored `Correction`. */
export type EventChange = { id: string; eventId: string } & (
  | { kind: 'addEvent'; type: ShiftEventType; at: Timestamp; note: string | null; fuelLitres: number | null }
  | { kind: 'time'; at: Timestamp }
  | { kind: 'location'; address: string }
);

/** The changes are validated and applied together, so one request adds both events of a missed break. */
export interface CorrectionRequest {
  reason: string;
  changes: EventChange[];
}

/** The history entry of one `EventChange`. */
export interface Correction {
  id: string;
  shiftId: string;
  eventId: string;
  kind: EventChange['kind'];
  reason: string;
  correctedAt: Timestamp;
  correctedByName: string;
  previousAt: Timestamp | null;
  at: Timestamp | null;
  address: string | null;
}

type CorrectionError = EventOrderError | 'time_in_future';

function updateEvent(events: ShiftEvent[], eventId: string, fields: Partial<ShiftEvent>): ShiftEvent[] {
  return events.map((event) => (event.id === eventId ? { ...event, ...fields } : event));
}

function applyEventChange(shiftId: string, events: ShiftEvent[], change: EventChange): ShiftEvent[] {
  switch (change.kind) {
    case 'addEvent': {
      const { eventId, type, at, note, fuelLitres } = change;
      return [
        ...events,
        createShiftEvent({ id: eventId, shiftId, type, at, note, fuelLitres, addressState: 'failed' }),
      ];
    }
    case 'time':
      return updateEvent(events, change.eventId, { at: change.at });
    case 'location':
      return updateEvent(events, change.eventId, { address: change.address, addressState: 'resolved' });
  }
}

export function applyEventChanges(
  shiftId: string,
  events: ShiftEvent[],
  changes: EventChange[],
): ShiftEvent[] {
  return changes.reduce((changedEvents, change) => applyEventChange(shiftId, changedEvents, change), events);
}

/** `startedAt` follows the `start` event, whose time can be corrected. */
export function getWorkStart(shift: Pick<Shift, 'startedAt'>, events: ShiftEvent[]): Timestamp {
  return events.find((event) => event.type === 'start')?.at ?? shift.startedAt;
}

export function findCorrectionError(
  shift: Pick<Shift, 'id' | 'startedAt' | 'manualClose'>,
  events: ShiftEvent[],
  changes: EventChange[],
  now: Timestamp,
): CorrectionError | null {
  const changedTimes = changes.flatMap((change) => (change.kind === 'location' ? [] : change.at));
  if (changedTimes.some((at) => at > now)) return 'time_in_future';

  const changedEvents = applyEventChanges(shift.id, events, changes);
  const workEnd = findWorkEnd(shift, changedEvents);
  if (workEnd !== null && changedTimes.some((at) => at > workEnd)) return 'event_outside_shift';

  return findEventOrderError(getWorkStart(shift, changedEvents), changedEvents);
}
