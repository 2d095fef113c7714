import type { ApiClient } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import { reverseGeocode } from '@/api/generated';
import { getVerifiedBody } from '@/api/verified-body';
import { listPendingEventRows, setAddressRefusalCount, updatePendingEvent } from '@/database/events';
import type { UserDatabase } from '@/database/local-store';
import type { Coordinates } from '@/domain/geo';

interface AddressLookup {
  eventId: string;
  position: Coordinates;
  refusalCount: number;
}

const REFUSAL_STATUSES = [404, 422];
const MAX_REFUSAL_COUNT = 3;

export function listAddressLookups(db: UserDatabase): AddressLookup[] {
  return listPendingEventRows(db).flatMap(({ id, record: { lat, lon }, addressRefusalCount }) =>
    lat === null || lon === null
      ? []
      : { eventId: id, position: { lat, lon }, refusalCount: addressRefusalCount },
  );
}

function countRefusal(db: UserDatabase, { eventId, refusalCount }: AddressLookup): void {
  setAddressRefusalCount(db, eventId, refusalCount + 1);
  if (refusalCount + 1 >= MAX_REFUSAL_COUNT) updatePendingEvent(db, eventId, { addressState: 'failed' });
}

/** Stores the address or counts the refusal. Throws when the server gave neither. */
export async function lookUpAddress(api: ApiClient, db: UserDatabase, lookup: AddressLookup): Promise<void> {
  try {
    const response = await reverseGeocode({ client: api, query: lookup.position });
    const { address } = getVerifiedBody(response, 'address');
    db.write(() => updatePendingEvent(db, lookup.eventId, { address, addressState: 'resolved' }));
  } catch (error) {
    if (!(error instanceof ApiError && error.hasStatus(REFUSAL_STATUSES))) throw error;
    db.write(() => countRefusal(db, lookup));
  }
}
