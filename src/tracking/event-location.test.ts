import { recordEvent } from '@/commands/record-event';
import { findEventRow } from '@/database/events';
import { MINUTE_MS } from '@/domain/time';
import { buildReport, buildTime, buildTrackPoint } from '@testing/factories';
import { createTestServices, launchServices } from '@testing/services';
import { flushPromises } from '@testing/sync-stubs';

const NO_LOCATION = { lat: null, addressState: 'failed' };

function createServicesOnDuty(trackPoints = []) {
  return createTestServices({ now: buildTime('08:00'), reports: [buildReport({ trackPoints })] });
}

it('uses a recent tracked fix without asking for a new one', async () => {
  const { services, platform, db } = await createServicesOnDuty([
    buildTrackPoint({ at: buildTime('07:59:50'), lat: 36 }),
  ]);
  const getCurrentFix = jest.spyOn(platform.location, 'getCurrentFix');

  const event = recordEvent(services, 'arriveLoad');
  await flushPromises();

  expect(findEventRow(db, event.id).record.lat).toBe(36);
  expect(getCurrentFix).not.toHaveBeenCalled();
});

it.each([
  ['a location', 'is 60 s old', { at: buildTime('07:59:00') }, { lat: 35.58, addressState: 'pending' }],
  ['no location', 'is 61 s old', { at: buildTime('07:58:59') }, NO_LOCATION],
  ['no location', 'is approximate', { at: buildTime('08:00'), accuracyM: 2000 }, NO_LOCATION],
])('records %s when the requested fix %s', async (_result, _condition, fixFields, expectedFields) => {
  const { services, platform, db } = await createServicesOnDuty();
  jest.spyOn(platform.location, 'getCurrentFix').mockResolvedValue(buildTrackPoint(fixFields));

  const event = recordEvent(services, 'arriveLoad');
  await flushPromises();

  expect(findEventRow(db, event.id).record).toMatchObject(expectedFields);
});

it('uploads the event while it waits for a fix', async () => {
  const { services, platform, http } = await createServicesOnDuty();
  jest.spyOn(platform.location, 'getCurrentFix').mockReturnValue(new Promise(() => {}));

  recordEvent(services, 'arriveLoad');
  await flushPromises();

  expect(http.listRequests('POST /sync/batch')).toHaveLength(1);
});

it('does not give an event the position of a later launch', async () => {
  const { services, platform, db } = await createServicesOnDuty();
  jest.spyOn(platform.location, 'getCurrentFix').mockReturnValueOnce(new Promise(() => {}));
  const event = recordEvent(services, 'arriveLoad');
  await flushPromises();
  platform.clock.advanceTime(5 * MINUTE_MS);

  await launchServices(platform).tracking.locateEvents();

  expect(findEventRow(db, event.id).record).toMatchObject(NO_LOCATION);
});
