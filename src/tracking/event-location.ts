import { listPendingEventRows, updatePendingEvent } from '@/database/events';
import type { UserDatabase } from '@/database/local-store';
import { findShift } from '@/database/shifts';
import type { EventUpdate } from '@/database/sync-operation';
import { findLastTrackPoint, listTrackPoints } from '@/database/track-points';
import { buildRoute } from '@/domain/route';
import { isAccurateFix, type LocationFix } from '@/domain/sampling';
import { addMs, getElapsedMs, SECOND_MS, type Timestamp } from '@/domain/time';
import type { LocationService } from '@/platform/location';

import { markLocationRestricted } from './tracked-shift';

const MAX_FIX_OFFSET_MS = 60 * SECOND_MS;
const FIX_TIMEOUT_MS = 20 * SECOND_MS;
// Looser than a track point's limit, to admit a Wi-Fi fix inside a warehouse. An approximate fix names a wrong street.
const MAX_POSITION_ACCURACY_M = 200;

export function isUsablePosition(fix: LocationFix): boolean {
  return isAccurateFix(fix, MAX_POSITION_ACCURACY_M);
}

export function isNearInTime(first: Timestamp, second: Timestamp): boolean {
  return Math.abs(getElapsedMs(first, second)) <= MAX_FIX_OFFSET_MS;
}

function findNearestFix(candidates: (LocationFix | null)[], tappedAt: Timestamp): LocationFix | undefined {
  const getOffsetMs = (fix: LocationFix): number => Math.abs(getElapsedMs(fix.at, tappedAt));
  return candidates
    .filter((fix) => fix !== null)
    .filter((fix) => isUsablePosition(fix) && isNearInTime(fix.at, tappedAt))
    .sort((first, second) => getOffsetMs(first) - getOffsetMs(second))[0];
}

function toEventUpdate(fix: LocationFix | undefined): EventUpdate {
  return fix ? { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM } : { addressState: 'failed' };
}

// If the system killed tracking and End work came before the next fix, no later point reveals the gap.
function checkFinalGap(db: UserDatabase, shiftId: string, endFix: LocationFix): void {
  const shift = findShift(db, shiftId);
  const lastPoint = findLastTrackPoint(db, shiftId);
  if (shift && lastPoint && buildRoute([lastPoint, endFix]).hasGap) markLocationRestricted({ db, shift });
}

/** Gives each event that was tapped on this phone a fix from within 60 s of the tap, or else "no location". */
export async function locatePendingEvents(
  db: UserDatabase,
  location: LocationService,
  findLatestFix: (shiftId: string) => LocationFix | null,
): Promise<void> {
  for (const { id, shiftId, record, tappedAt } of listPendingEventRows(db)) {
    if (record.lat !== null || tappedAt === null) continue;

    const interval = {
      startAt: addMs(tappedAt, -MAX_FIX_OFFSET_MS),
      endAt: addMs(tappedAt, MAX_FIX_OFFSET_MS),
    };
    let fix = findNearestFix([findLatestFix(shiftId), ...listTrackPoints(db, shiftId, interval)], tappedAt);
    if (!fix && isNearInTime(tappedAt, db.clock.now())) {
      fix = findNearestFix([await location.getCurrentFix(FIX_TIMEOUT_MS), findLatestFix(shiftId)], tappedAt);
    }
    db.write(() => updatePendingEvent(db, id, toEventUpdate(fix)));
    if (fix && record.type === 'end') checkFinalGap(db, shiftId, fix);
  }
}
