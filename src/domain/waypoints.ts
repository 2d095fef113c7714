import type { Coordinates } from './geo';
import { listActiveEvents, type ShiftEvent } from './shift-event';
import { isArrival } from './stops';

export interface Waypoint extends Coordinates {
  event: ShiftEvent;
  symbol: string;
}

/** Maps event ids to `S` for the start, the stop's number for an arrival, and `E` for the end. */
export function mapWaypointSymbols(events: ShiftEvent[]): Map<string, string> {
  const symbols = new Map<string, string>();
  let stopCount = 0;
  for (const event of listActiveEvents(events)) {
    if (event.type === 'start') symbols.set(event.id, 'S');
    if (event.type === 'end') symbols.set(event.id, 'E');
    if (isArrival(event)) {
      stopCount += 1;
      symbols.set(event.id, String(stopCount));
    }
  }
  return symbols;
}

/** A stop without coordinates is omitted, and the later stops keep their numbers. */
export function listWaypoints(events: ShiftEvent[]): Waypoint[] {
  const symbols = mapWaypointSymbols(events);
  return events.flatMap((event) => {
    const { id, lat, lon } = event;
    const symbol = symbols.get(id);
    return symbol && lat !== null && lon !== null ? { event, symbol, lat, lon } : [];
  });
}
