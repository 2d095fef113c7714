import type { Shift } from './shift';
import { listActiveEvents, type ShiftEvent } from './shift-event';

/** Returns the ids that deleting `eventId` removes, or an empty list when that event cannot be deleted. */
export function listEventIdsToDelete(
  shift: Pick<Shift, 'state'>,
  events: ShiftEvent[],
  eventId: string,
): string[] {
  const activeEvents = listActiveEvents(events);
  const index = activeEvents.findIndex((event) => event.id === eventId);
  const laterEvents = activeEvents.slice(index + 1);

  switch (activeEvents[index]?.type) {
    case undefined:
    case 'start':
      return [];
    case 'end':
      return shift.state === 'closed' ? [] : [eventId];
    case 'breakEnd':
      return laterEvents.length === 0 ? [eventId] : [];
    case 'breakStart': {
      const breakEnd = laterEvents.find((event) => event.type === 'breakEnd');
      return breakEnd ? [eventId, breakEnd.id] : [eventId];
    }
    default:
      return [eventId];
  }
}
