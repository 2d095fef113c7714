import type { CalendarDate } from './calendar';
import type { Timestamp } from './time';

export type ShiftState = 'open' | 'onBreak' | 'closed';

/** A close without a post-duty roll-call. It stays on record when a late `end` event supersedes it. */
export interface ManualClose {
  endedAt: Timestamp;
  reason: string;
  closedAt: Timestamp;
  closedByName: string;
}

export interface Shift {
  id: string;
  companyId: string;
  driverId: string;
  driverName: string;
  vehicleId: string;
  vehiclePlate: string;
  vehicleName: string;
  date: CalendarDate;
  timeZone: string;
  state: ShiftState;
  startedAt: Timestamp;
  /** `null` until the shift is closed. */
  endedAt: Timestamp | null;
  distanceKm: number;
  breakMinutes: number;
  preRollCallId: string;
  postRollCallId: string | null;
  inspectionId: string;
  /** The phone could not track at some time during the shift. */
  locationRestricted: boolean;
  /** `locationRestricted`, or the route has a gap. */
  routeIncomplete: boolean;
  startOdometerKm: number | null;
  endOdometerKm: number | null;
  /** Labels of the open defects that the driver acknowledged at the start. */
  acknowledgedDefects: string[];
  manualClose: ManualClose | null;
}

/** The fields that, with the events, give the start and the end of work. */
export type WorkBounds = Pick<Shift, 'startedAt' | 'manualClose'>;
