import { findLastTrackPoint } from '@/database/track-points';
import { computeHaversineM, type Coordinates } from '@/domain/geo';
import { addMs, SECOND_MS } from '@/domain/time';
import type { SessionStore } from '@/session/session-store';
import { findTrackedShift } from '@/tracking/tracked-shift';
import chunk from 'lodash/chunk';

import type { StandIns } from '../stand-ins/stand-ins';

// One fix per 50 m and 4 s is 45 km/h.
const FIX_SPACING_M = 50;
const FIX_INTERVAL_MS = 4 * SECOND_MS;
// Each step of the clock renders the screen, so a drive advances a minute at a time.
const FIXES_PER_BATCH = 15;
const PARKING_DURATION_MS = 30 * SECOND_MS;

/** Returns the vertices, with positions inserted so that none is over `FIX_SPACING_M` from the previous one. */
export function interpolateRoute(vertices: Coordinates[]): Coordinates[] {
  return vertices.flatMap((end, index) => {
    const start = vertices[index - 1];
    if (start === undefined) return [end];
    const stepCount = Math.ceil(computeHaversineM(start, end) / FIX_SPACING_M);
    return Array.from({ length: stepCount }, (_, stepIndex) => {
      const fraction = (stepIndex + 1) / stepCount;
      return {
        lat: start.lat + (end.lat - start.lat) * fraction,
        lon: start.lon + (end.lon - start.lon) * fraction,
      };
    });
  });
}

/** Advances the clock while it delivers fixes along the route, then parks until the last one is sampled. */
export async function driveRoute({ clock, location }: StandIns, vertices: Coordinates[]): Promise<void> {
  for (const positions of chunk(interpolateRoute(vertices), FIXES_PER_BATCH)) {
    const startAt = clock.now();
    clock.advanceTime(positions.length * FIX_INTERVAL_MS);
    await location.passWaypoints(
      positions.map((position, index) => ({
        ...position,
        at: addMs(startAt, (index + 1) * FIX_INTERVAL_MS),
      })),
    );
  }
  clock.advanceTime(PARKING_DURATION_MS);
  await location.deliverCurrentFix();
}

/** Delivers the fixes of a parked truck while tracking runs. */
export function startParkedFixes({ location }: StandIns, session: SessionStore): void {
  setInterval(location.deliverCurrentFix, FIX_INTERVAL_MS);

  // A shift that is adopted from the server continues at its last point instead of jumping to the depot.
  location.store.subscribe(({ isTracking }, previousState) => {
    if (!isTracking || previousState.isTracking) return;
    const tracked = findTrackedShift(session);
    const lastPoint = tracked && findLastTrackPoint(tracked.db, tracked.shift.id);
    if (lastPoint) location.store.setState({ position: { lat: lastPoint.lat, lon: lastPoint.lon } });
  });
}
