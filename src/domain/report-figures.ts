import type { Report } from './report';
import type { RollCall, RollCallType } from './roll-call';
import { computeLegDistancesKm, type Route } from './route';
import type { Shift } from './shift';
import { listActiveEvents, type ShiftEvent } from './shift-event';
import { isArrival } from './stops';

/** A leg ends at an arrival or at the end of work. The map's keys are the ids of those events. */
export function mapLegDistancesKm(
  { shift, events }: Pick<Report, 'shift' | 'events'>,
  route: Route,
): Map<string, number> {
  if (route.points.length === 0) return new Map();

  const legEnds = listActiveEvents(events).filter((event) => isArrival(event) || event.type === 'end');
  const distancesKm = computeLegDistancesKm(
    route,
    legEnds.map(({ at }, index) => ({ startAt: legEnds[index - 1]?.at ?? shift.startedAt, endAt: at })),
  );
  return new Map(legEnds.map(({ id }, index) => [id, distancesKm[index] ?? 0]));
}

/** Returns `null` when no refuel has a quantity, which differs from 0 litres. */
export function sumFuelLitres(events: ShiftEvent[]): number | null {
  const quantities = listActiveEvents(events).flatMap(({ fuelLitres }) => fuelLitres ?? []);
  return quantities.length > 0 ? quantities.reduce((total, litres) => total + litres) : null;
}

/** Negative when the end reading is below the start reading. */
export function computeOdometerDistanceKm({ startOdometerKm, endOdometerKm }: Shift): number | null {
  return startOdometerKm === null || endOdometerKm === null ? null : endOdometerKm - startOdometerKm;
}

export function findShiftRollCall(
  { shift, rollCalls }: Pick<Report, 'shift' | 'rollCalls'>,
  type: RollCallType,
): RollCall | null {
  const rollCallId = type === 'pre' ? shift.preRollCallId : shift.postRollCallId;
  return rollCalls.find(({ id }) => id === rollCallId) ?? null;
}
