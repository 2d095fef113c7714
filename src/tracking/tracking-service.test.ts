import { recordEvent } from '@/commands/record-event';
import { findLocalReport } from '@/database/reports';
import { findShift } from '@/database/shifts';
import { listTrackPoints } from '@/database/track-points';
import { HOUR_MS } from '@/domain/time';
import { buildReport, buildShift, buildTime, SHIFT_ID } from '@testing/factories';
import { buildFixes, listRecordings, replayFixes } from '@testing/recordings';
import { createTestServices } from '@testing/services';
import { flushPromises, listQueuedOperations } from '@testing/sync-stubs';

const TWO_MINUTE_DRIVE = buildFixes(buildTime('06:00'), 13);

it.each(listRecordings())('measures $expectedKm km for $name', async (recording) => {
  const { startedAt, fixes, expectedPointCount, expectedKm } = recording;
  const reports = [buildReport({ shift: buildShift({ startedAt }) })];
  const { services, platform, db } = await createTestServices({ now: startedAt, reports });

  await replayFixes(platform, fixes);
  await services.tracking.handleTick();

  const { shift, trackPoints } = findLocalReport(db, SHIFT_ID);
  expect(trackPoints).toHaveLength(expectedPointCount);
  expect(shift.distanceKm).toBeCloseTo(expectedKm, 3);
});

it('enqueues the first point at once, and later ones every 60 seconds', async () => {
  const { platform, db } = await createTestServices({ reports: [buildReport()] });

  await replayFixes(platform, TWO_MINUTE_DRIVE);

  expect(listQueuedOperations(db).map(({ payload }) => payload.points.length)).toEqual([1, 6, 6]);
});

it('samples the fixes of one delivery against each other', async () => {
  const { platform, db } = await createTestServices({ now: buildTime('06:02'), reports: [buildReport()] });

  await platform.location.deliverFixes(buildFixes(buildTime('06:00'), 13, { stepM: 0 }));

  expect(listTrackPoints(db, SHIFT_ID)).toHaveLength(5);
});

it('sends the live position every 60 seconds', async () => {
  const { platform, http } = await createTestServices({ reports: [buildReport()] });

  await replayFixes(platform, TWO_MINUTE_DRIVE);

  const sentTimes = http.listRequests('PUT /live-position').map(({ body }) => body.sentAt);
  expect(sentTimes).toEqual([buildTime('06:00'), buildTime('06:01'), buildTime('06:02')]);
});

it('sends the latest fix with the running distance', async () => {
  const { platform, http } = await createTestServices({ reports: [buildReport()] });

  await replayFixes(platform, TWO_MINUTE_DRIVE);

  expect(http.listRequests('PUT /live-position').at(-1).body).toMatchObject({
    shiftId: SHIFT_ID,
    status: 'onDuty',
    lat: TWO_MINUTE_DRIVE.at(-1).lat,
    distanceKm: expect.closeTo(1.8),
  });
});

it('sends the live position during a break', async () => {
  const { services, platform, http } = await createTestServices({ reports: [buildReport()] });
  recordEvent(services, 'breakStart');

  await platform.location.deliverCurrentFix();

  expect(http.listRequests('PUT /live-position')).toMatchObject([{ body: { status: 'onBreak' } }]);
});

it('goes on sending the live position after the clock was set back', async () => {
  const { platform, http } = await createTestServices({ reports: [buildReport()] });
  await platform.location.deliverCurrentFix();
  platform.clock.advanceTime(-HOUR_MS);

  await platform.location.deliverCurrentFix();

  expect(http.listRequests('PUT /live-position')).toHaveLength(2);
});

it('stops tracking when the live position is refused for a closed shift', async () => {
  const { platform, http } = await createTestServices({ reports: [buildReport()] });
  http.stubError('PUT /live-position', 409, 'shift_closed');

  await platform.location.deliverCurrentFix();
  await flushPromises();

  expect(platform.location.isTracking()).toBe(false);
});

it('marks the route incomplete at the checkpoint after access was revoked', async () => {
  const { services, platform, db } = await createTestServices({ reports: [buildReport()] });
  platform.location.setAccess('denied');

  await services.tracking.handleTick();

  expect(findShift(db, SHIFT_ID)).toMatchObject({ locationRestricted: true, routeIncomplete: true });
});
