import { findSelectedVehicle } from '@/database/company-lists';
import { listRecentInspections } from '@/database/inspections';
import type { UserDatabase } from '@/database/local-store';
import { findLastClosedSummary, findLatestDuty } from '@/database/reports';
import { listRecentRollCalls } from '@/database/roll-calls';
import { getCalendarDate } from '@/domain/calendar';
import type { Vehicle } from '@/domain/company';
import type { Duty } from '@/domain/duty-span';
import type { ReportSummary } from '@/domain/report';
import type { RollCallReview } from '@/domain/roll-call';
import { getStartChecks, type StartChecks } from '@/domain/start-checks';
import { addMs, getLatest, HOUR_MS, sortByTime, type Timestamp } from '@/domain/time';

export interface OffDutyState extends StartChecks {
  vehicle: Vehicle | null;
  lastShift: ReportSummary | null;
  /** The duty that just ended, until the driver begins the checks for the next one. */
  finishedDuty: Duty | null;
  /** Set while the latest roll-call is a positive one whose re-test was allowed. */
  retestReview: RollCallReview | null;
  /** The latest roll-call or inspection was made before midnight, so it is no longer valid for a start. */
  hasExpiredCheck: boolean;
}

/** How long a finished duty or an unused check is still mentioned on Today. */
const RECENT_PERIOD_MS = 11 * HOUR_MS;

export function readOffDutyState(db: UserDatabase, now: Timestamp, timeZone: string): OffDutyState {
  const vehicle = findSelectedVehicle(db);
  const rollCalls = listRecentRollCalls(db);
  const inspections = listRecentInspections(db);
  const lastDuty = findLatestDuty(db);

  const recentStartAt = addMs(now, -RECENT_PERIOD_MS);
  const preparationStartAt = getLatest(recentStartAt, lastDuty?.endAt ?? recentStartAt);
  const newRollCall = sortByTime(rollCalls).findLast(
    ({ type, at }) => type === 'pre' && at > preparationStartAt,
  );
  const newInspection = sortByTime(inspections).findLast(({ at }) => at > preparationStartAt);
  const newChecks = [newRollCall, newInspection].filter((check) => check !== undefined);

  return {
    ...getStartChecks(rollCalls, inspections, { at: now, timeZone, vehicleId: vehicle?.id ?? null }),
    vehicle,
    lastShift: findLastClosedSummary(db),
    finishedDuty: lastDuty && lastDuty.endAt > recentStartAt && newChecks.length === 0 ? lastDuty : null,
    retestReview: newRollCall?.review?.retestAllowed ? newRollCall.review : null,
    hasExpiredCheck: newChecks.some(({ date }) => date < getCalendarDate(now, timeZone)),
  };
}
