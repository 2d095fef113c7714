import { listRollCallFlags, type RollCall } from './roll-call';
import { DAY_MS, getElapsedMs, sortByTime } from './time';

export function needsReview(rollCall: RollCall): boolean {
  return rollCall.review === null && listRollCallFlags(rollCall).length > 0;
}

/** Also after a review that kept the driver blocked. */
export function canAllowRetest({ type, alcoholMgL, review }: RollCall): boolean {
  return type === 'pre' && alcoholMgL > 0 && !review?.retestAllowed;
}

/** A re-test is a driver's next pre-duty roll-call, within a day, after a reading for which a manager allowed one. */
export function listRetestIds(rollCalls: RollCall[]): Set<string> {
  const retestIds = new Set<string>();
  const previousByDriverId = new Map<string, RollCall>();
  for (const rollCall of sortByTime(rollCalls.filter(({ type }) => type === 'pre'))) {
    const previous = previousByDriverId.get(rollCall.driverId);
    if (previous?.review?.retestAllowed && getElapsedMs(previous.at, rollCall.at) < DAY_MS) {
      retestIds.add(rollCall.id);
    }
    previousByDriverId.set(rollCall.driverId, rollCall);
  }
  return retestIds;
}
