import { sortByTime, type Timestamp } from './time';

export type ShiftEventType =
  | 'start'
  | 'arriveLoad'
  | 'loadStart'
  | 'loadDone'
  | 'departLoad'
  | 'arriveDelivery'
  | 'deliveryStart'
  | 'deliveryDone'
  | 'departDelivery'
  | 'breakStart'
  | 'breakEnd'
  | 'refuel'
  | 'incident'
  | 'end';

type AddressState = 'pending' | 'resolved' | 'failed';

/** Set only on `arriveLoad` and `arriveDelivery` events. */
export interface StopDetails {
  customer: string | null;
  appointedAt: Timestamp | null;
  cargo: string | null;
  weightKg: number | null;
}

export interface ShiftEvent extends StopDetails {
  id: string;
  shiftId: string;
  type: ShiftEventType;
  at: Timestamp;
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  address: string | null;
  addressState: AddressState;
  note: string | null;
  /** Set only on `refuel` events. */
  fuelLitres: number | null;
  deleted: boolean;
  deleteReason: string | null;
}

type EventLocation =
  | { kind: 'address'; address: string }
  | { kind: 'pending' }
  | { kind: 'coordinates'; lat: number; lon: number }
  | { kind: 'none' };

type RequiredEventFields = Pick<ShiftEvent, 'id' | 'shiftId' | 'type' | 'at' | 'addressState'>;

export function createShiftEvent(fields: RequiredEventFields & Partial<ShiftEvent>): ShiftEvent {
  return {
    lat: null,
    lon: null,
    accuracyM: null,
    address: null,
    note: null,
    customer: null,
    appointedAt: null,
    cargo: null,
    weightKg: null,
    fuelLitres: null,
    deleted: false,
    deleteReason: null,
    ...fields,
  };
}

/** Returns the undeleted events in time order. All state and totals derive from this list. */
export function listActiveEvents(events: ShiftEvent[]): ShiftEvent[] {
  return sortByTime(events.filter((event) => !event.deleted));
}

export function findEndEvent(events: ShiftEvent[]): ShiftEvent | undefined {
  return events.find((event) => event.type === 'end' && !event.deleted);
}

/** An event is `pending` while it waits for a fix or an address, and `failed` when either cannot be had. */
export function getEventLocation({ address, addressState, lat, lon }: ShiftEvent): EventLocation {
  if (address !== null) return { kind: 'address', address };
  if (addressState === 'pending') return { kind: 'pending' };
  if (lat !== null && lon !== null) return { kind: 'coordinates', lat, lon };
  return { kind: 'none' };
}
