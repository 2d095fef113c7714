import { getUnsentItems } from '@/database/unsent-items';
import type { Report } from '@/domain/report';

import type { Scenario } from './test-company';

/** The phone also keeps the points outside the shift's bounds, which the server does not return. */
function toExpectedServerReport({ shift, trackPoints, ...records }: Report) {
  return {
    ...records,
    shift: { ...shift, distanceKm: expect.closeTo(shift.distanceKm, 6) },
    trackPoints: trackPoints.filter(({ at }) => at >= shift.startedAt && at <= (shift.endedAt ?? at)),
    revision: expect.any(Number),
  };
}

/** Expects that nothing is unsent and that the server's report of a closed shift equals the phone's. Returns it. */
export async function expectSyncedReport({ phone, fetchServerReport }: Scenario, shiftId: string) {
  await phone.waitUntilIdle();
  expect(getUnsentItems(phone.db)).toEqual({ waiting: [], failedGroups: [], photos: [] });
  const serverReport = await fetchServerReport(shiftId);
  expect(serverReport).toEqual(toExpectedServerReport(phone.getLocalReport(shiftId)));
  return serverReport;
}

export function listEventTypes({ events }: Report) {
  return events.map(({ type }) => type);
}
