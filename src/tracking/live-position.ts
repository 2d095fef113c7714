import type { ApiClient } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import { updateLivePosition } from '@/api/generated';
import type { LocationFix } from '@/domain/sampling';

import type { TrackedShift } from './tracked-shift';

/** A position is never queued: after a failure, the next one replaces it. */
export async function sendLivePosition(
  api: ApiClient,
  { db, shift }: TrackedShift,
  { lat, lon, at }: LocationFix,
): Promise<'sent' | 'dropped' | 'shiftClosed'> {
  try {
    await updateLivePosition({
      client: api,
      body: {
        shiftId: shift.id,
        lat,
        lon,
        at,
        sentAt: db.clock.now(),
        status: shift.state === 'onBreak' ? 'onBreak' : 'onDuty',
        distanceKm: shift.distanceKm,
      },
    });
    return 'sent';
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return error.code === 'shift_closed' ? 'shiftClosed' : 'dropped';
  }
}
