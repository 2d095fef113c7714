import { listActiveEvents, type ShiftEvent, type ShiftEventType } from './shift-event';
import { listBreaks } from './shift-totals';
import {
  getDurationMs,
  getLatest,
  roundToMinutes,
  sumOverlapMs,
  type TimeInterval,
  type Timestamp,
} from './time';

type StopKind = 'load' | 'delivery';
type StopStep = 'arrival' | 'handlingStart' | 'handlingEnd' | 'departure';

export interface Stop extends TimeInterval {
  kind: StopKind;
  arrival: ShiftEvent;
  handlingStart: ShiftEvent | null;
  handlingEnd: ShiftEvent | null;
  departure: ShiftEvent | null;
  /** The driver is still waiting or handling cargo here. */
  isCurrent: boolean;
  /** From arrival to `endAt`, breaks included. `null` when the arrival is the stop's only event. */
  stopMinutes: number | null;
  /** Less breaks. `null` without a `handlingStart` event, which is what splits waiting from handling. */
  waitingMinutes: number | null;
  handlingMinutes: number | null;
}

export const LONG_WAIT_MINUTES = 30;

export const STOP_EVENT_TYPES = {
  load: {
    arrival: 'arriveLoad',
    handlingStart: 'loadStart',
    handlingEnd: 'loadDone',
    departure: 'departLoad',
  },
  delivery: {
    arrival: 'arriveDelivery',
    handlingStart: 'deliveryStart',
    handlingEnd: 'deliveryDone',
    departure: 'departDelivery',
  },
} as const satisfies Record<StopKind, Record<StopStep, ShiftEventType>>;

function isStep({ type }: Pick<ShiftEvent, 'type'>, step: StopStep): boolean {
  return type === STOP_EVENT_TYPES.load[step] || type === STOP_EVENT_TYPES.delivery[step];
}

export function isArrival(event: Pick<ShiftEvent, 'type'>): boolean {
  return isStep(event, 'arrival');
}

/** Returns the events that belong to a stop: up to its departure, or until the next arrival. */
function takeStopEvents(eventsAfterArrival: ShiftEvent[]): ShiftEvent[] {
  const stopEvents: ShiftEvent[] = [];
  for (const event of eventsAfterArrival) {
    if (isArrival(event)) break;
    stopEvents.push(event);
    if (isStep(event, 'departure')) break;
  }
  return stopEvents;
}

function computeMinutesLessBreaks(interval: TimeInterval, events: ShiftEvent[]): number {
  return roundToMinutes(getDurationMs(interval) - sumOverlapMs(interval, listBreaks(events, interval.endAt)));
}

/** Waiting runs from the arrival, or from the appointed time if that is later. */
export function getWaitingStart({ at, appointedAt }: ShiftEvent): Timestamp {
  return getLatest(at, appointedAt ?? at);
}

export function computeWaitingMinutes(arrival: ShiftEvent, until: Timestamp, events: ShiftEvent[]): number {
  return computeMinutesLessBreaks({ startAt: getWaitingStart(arrival), endAt: until }, events);
}

function buildStop(arrival: ShiftEvent, activeEvents: ShiftEvent[], now: Timestamp | null): Stop {
  const laterEvents = activeEvents.slice(activeEvents.indexOf(arrival) + 1);
  const stopEvents = takeStopEvents(laterEvents);
  const handlingStart = stopEvents.find((event) => isStep(event, 'handlingStart')) ?? null;
  const handlingEnd = stopEvents.find((event) => isStep(event, 'handlingEnd')) ?? null;
  const departure = stopEvents.find((event) => isStep(event, 'departure')) ?? null;

  const isCurrent =
    now !== null && handlingEnd === null && departure === null && !laterEvents.some(isArrival);
  const lastEvent = departure ?? handlingEnd ?? handlingStart ?? arrival;
  const interval = { startAt: arrival.at, endAt: isCurrent ? getLatest(now, lastEvent.at) : lastEvent.at };
  const handling = handlingStart && { startAt: handlingStart.at, endAt: handlingEnd?.at ?? interval.endAt };

  return {
    ...interval,
    kind: arrival.type === 'arriveLoad' ? 'load' : 'delivery',
    arrival,
    handlingStart,
    handlingEnd,
    departure,
    isCurrent,
    stopMinutes: isCurrent || lastEvent !== arrival ? roundToMinutes(getDurationMs(interval)) : null,
    waitingMinutes: handlingStart && computeWaitingMinutes(arrival, handlingStart.at, activeEvents),
    handlingMinutes: handling && computeMinutesLessBreaks(handling, activeEvents),
  };
}

/**
 * Pass `now` while work goes on, and `null` after it ended. The current stop lasts until `now`.
 * Any other stop without a departure ends at its last event, so a missed tap cannot hide driving time.
 */
export function listStops(events: ShiftEvent[], now: Timestamp | null): Stop[] {
  const activeEvents = listActiveEvents(events);
  return activeEvents.filter(isArrival).map((arrival) => buildStop(arrival, activeEvents, now));
}

export function isLongWait(waitingMinutes: number | null): boolean {
  return waitingMinutes !== null && waitingMinutes >= LONG_WAIT_MINUTES;
}
