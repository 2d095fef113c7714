import { addCalendarDays, getCalendarDate, getStartOfDate } from './calendar';
import type { Inspection } from './inspection';
import type { RollCall } from './roll-call';
import { addMs, getLatest, HOUR_MS, sortByTime, type Timestamp } from './time';

export interface AlcoholBlock {
  rollCall: RollCall;
  expiresAt: Timestamp;
}

export interface StartContext {
  at: Timestamp;
  timeZone: string;
  vehicleId: string | null;
}

/** The records that a start would use. Work can start when both exist and there is no `alcoholBlock`. */
export interface StartChecks {
  alcoholBlock: AlcoholBlock | null;
  preRollCall: RollCall | null;
  inspection: Inspection | null;
}

/** The length of the longest date. An older check neither serves nor blocks a start. */
export const MAX_CHECK_AGE_MS = 25 * HOUR_MS;

const MIN_ALCOHOL_BLOCK_MS = 12 * HOUR_MS;

function getBlockExpiry({ at }: RollCall, timeZone: string): Timestamp {
  const nextDate = addCalendarDays(getCalendarDate(at, timeZone), 1);
  return getLatest(getStartOfDate(nextDate, timeZone), addMs(at, MIN_ALCOHOL_BLOCK_MS));
}

/** A positive pre-duty reading blocks for the rest of its date and at least 12 hours, or until a re-test is allowed. */
export function findAlcoholBlock(
  rollCalls: RollCall[],
  at: Timestamp,
  timeZone: string,
): AlcoholBlock | null {
  const blocks = sortByTime(rollCalls)
    .filter(({ type, alcoholMgL, review }) => type === 'pre' && alcoholMgL > 0 && !review?.retestAllowed)
    .map((rollCall) => ({ rollCall, expiresAt: getBlockExpiry(rollCall, timeZone) }));
  return blocks.filter(({ expiresAt }) => at < expiresAt).at(-1) ?? null;
}

function matchesStart(check: RollCall | Inspection, { at, timeZone, vehicleId }: StartContext): boolean {
  return (
    check.vehicleId === vehicleId && getCalendarDate(check.at, timeZone) === getCalendarDate(at, timeZone)
  );
}

// A reading from before a positive one cannot serve as its re-test.
function findUsableRollCall(rollCalls: RollCall[], context: StartContext): RollCall | null {
  const candidates = rollCalls.filter(
    (rollCall) =>
      rollCall.type === 'pre' &&
      (rollCall.alcoholMgL > 0 || (rollCall.shiftId === null && matchesStart(rollCall, context))),
  );
  const latestRollCall = sortByTime(candidates).at(-1);
  return latestRollCall?.alcoholMgL === 0 ? latestRollCall : null;
}

/** `rollCalls` and `inspections` are one driver's records of at least the last `MAX_CHECK_AGE_MS`. */
export function getStartChecks(
  rollCalls: RollCall[],
  inspections: Inspection[],
  context: StartContext,
): StartChecks {
  const usableInspections = inspections.filter((inspection) => matchesStart(inspection, context));
  return {
    alcoholBlock: findAlcoholBlock(rollCalls, context.at, context.timeZone),
    preRollCall: findUsableRollCall(rollCalls, context),
    inspection: sortByTime(usableInspections).at(-1) ?? null,
  };
}
