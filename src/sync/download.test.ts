import { randomUUID } from 'node:crypto';

import { recordEvent } from '@/commands/record-event';
import { listVehicles } from '@/database/company-lists';
import { findLocalReport, listLocalSummaries } from '@/database/reports';
import { findRollCall } from '@/database/roll-calls';
import { findShift, findUnclosedShift } from '@/database/shifts';
import {
  buildReport,
  buildRollCall,
  buildShift,
  buildTime,
  buildVehicle,
  SHIFT_ID,
} from '@testing/factories';
import { buildFixes } from '@testing/recordings';
import { MANUAL_CLOSE } from '@testing/report-factories';
import { createTestServices } from '@testing/services';
import { flushPromises, stubDownload, stubUpload } from '@testing/sync-stubs';

const OPEN_REPORT = buildReport();
const CLOSED_REPORT = {
  ...OPEN_REPORT,
  shift: buildShift({
    ...OPEN_REPORT.shift,
    state: 'closed',
    endedAt: MANUAL_CLOSE.endedAt,
    manualClose: MANUAL_CLOSE,
  }),
};
const OTHER_OPEN_REPORT = buildReport({ shift: buildShift({ id: randomUUID() }) });

it("replaces the company's lists", async () => {
  const { services, http, db } = await createTestServices();
  const vehicles = [buildVehicle({ id: randomUUID() })];
  stubDownload(http, { vehicles });

  await services.sync.synchronize();

  expect(listVehicles(db)).toEqual(vehicles);
});

it("adopts the server's open shift with its points", async () => {
  const { services, http, db } = await createTestServices();
  const trackPoints = buildFixes(buildTime('06:00'), 11);
  stubDownload(http, { reports: [{ ...OPEN_REPORT, trackPoints }] });

  await services.sync.synchronize();

  expect(findLocalReport(db, SHIFT_ID)).toMatchObject({
    shift: { distanceKm: expect.closeTo(1.5) },
    trackPoints,
  });
});

it('adopts no second open shift', async () => {
  const { services, http, db } = await createTestServices({ reports: [OPEN_REPORT] });
  stubDownload(http, { reports: [OTHER_OPEN_REPORT] });

  await services.sync.synchronize();

  expect(findShift(db, OTHER_OPEN_REPORT.shift.id)).toBeNull();
});

it('adopts the next shift in the download that closes the local one', async () => {
  const { services, http, db } = await createTestServices({ reports: [OPEN_REPORT] });
  stubDownload(http, { reports: [OTHER_OPEN_REPORT, CLOSED_REPORT] });

  await services.sync.synchronize();

  expect(findUnclosedShift(db).shift.id).toBe(OTHER_OPEN_REPORT.shift.id);
});

it("downloads a closed shift that one of the day's roll-calls served", async () => {
  const { services, http, db } = await createTestServices();
  stubDownload(http, { reports: [CLOSED_REPORT, OTHER_OPEN_REPORT], rollCalls: CLOSED_REPORT.rollCalls });

  await services.sync.synchronize();

  expect(findLocalReport(db, SHIFT_ID)).toEqual(CLOSED_REPORT);
});

it('downloads only the last of the shifts before a day off', async () => {
  const { services, http, db } = await createTestServices();
  const earlierReport = { ...CLOSED_REPORT, shift: { ...CLOSED_REPORT.shift, id: randomUUID() } };
  stubDownload(http, { reports: [earlierReport, CLOSED_REPORT] });

  await services.sync.synchronize();

  expect(listLocalSummaries(db)).toMatchObject([{ id: SHIFT_ID }]);
});

it('fetches a shift once for each revision', async () => {
  const { services, http } = await createTestServices({ reports: [OPEN_REPORT] });

  for (const revision of [1, 1, 2]) {
    stubDownload(http, { reports: [OPEN_REPORT], revision });
    await services.sync.synchronize();
  }

  expect(http.listRequests(`GET /reports/${SHIFT_ID}`)).toHaveLength(2);
});

describe('a shift that has a failed item and is closed on the server', () => {
  async function synchronizeWithFailedItem() {
    const context = await createTestServices({ reports: [OPEN_REPORT] });
    stubUpload(context.http, () => 'overlapping_breaks');
    stubDownload(context.http, { reports: [CLOSED_REPORT] });
    recordEvent(context.services, 'breakStart');
    await context.services.sync.synchronize();
    await flushPromises();
    return context;
  }

  it('keeps its local copy', async () => {
    const { db } = await synchronizeWithFailedItem();

    expect(findShift(db, SHIFT_ID).state).toBe('onBreak');
  });

  it('is no longer tracked', async () => {
    const { platform } = await synchronizeWithFailedItem();

    expect(platform.location.isTracking()).toBe(false);
  });
});

it('discards a report during whose request the driver tapped', async () => {
  const { services, http, db } = await createTestServices({ reports: [OPEN_REPORT] });
  stubDownload(http, { reports: [CLOSED_REPORT] });
  http.stub(`GET /reports/${SHIFT_ID}`, () => {
    recordEvent(services, 'breakStart');
    return { ...CLOSED_REPORT, revision: 1 };
  });

  await services.sync.synchronize();

  expect(findShift(db, SHIFT_ID).state).toBe('onBreak');
});

it('keeps a roll-call used when the server does not have its shift', async () => {
  const rollCall = buildRollCall({ shiftId: SHIFT_ID });
  const { services, http, db } = await createTestServices({ rollCalls: [rollCall] });
  stubDownload(http, { rollCalls: [{ ...rollCall, shiftId: null }] });

  await services.sync.synchronize();

  expect(findRollCall(db, rollCall.id).shiftId).toBe(SHIFT_ID);
});

it('repeats a failed download with the next flush', async () => {
  const { services, http, db } = await createTestServices();
  await services.sync.synchronize();
  stubDownload(http, { vehicles: [] });

  await services.sync.flush();

  expect(listVehicles(db)).toEqual([]);
});
