import { resumeWork } from '@/commands/edit-event';
import { recordEvent } from '@/commands/record-event';
import { buildEvent, buildReport, buildTime } from '@testing/factories';
import { createTestServices } from '@testing/services';
import { flushPromises, listQueuedKinds } from '@testing/sync-stubs';

it('stops tracking at End work', async () => {
  const { services, platform } = await createTestServices({ reports: [buildReport()] });

  recordEvent(services, 'end');
  await flushPromises();

  expect(platform.location.isTracking()).toBe(false);
});

it('starts tracking when work resumes', async () => {
  const events = [buildEvent('start', '06:00'), buildEvent('end', '15:00')];
  const { services, platform } = await createTestServices({
    now: buildTime('15:10'),
    reports: [buildReport({ events })],
  });

  resumeWork(services, 'One more delivery');
  await flushPromises();

  expect(platform.location.isTracking()).toBe(true);
});

it('does not start tracking from the background', async () => {
  const { services, platform } = await createTestServices({ reports: [buildReport()] });
  await platform.location.stopTracking();
  platform.lifecycle.setForeground(false);

  await services.tracking.reconcile();

  expect(platform.location.isTracking()).toBe(false);
});

it('stops a task that the system left running off duty', async () => {
  const { platform } = await createTestServices();
  await platform.location.startTracking();

  await platform.location.deliverCurrentFix();

  expect(platform.location.isTracking()).toBe(false);
});

it('enqueues one shift update for repeated checks of restricted access', async () => {
  const { services, platform, db } = await createTestServices({ reports: [buildReport()] });
  platform.location.setAccess('foregroundOnly');

  await services.tracking.checkAccess();
  await services.tracking.checkAccess();

  expect(listQueuedKinds(db)).toEqual(['shift.update']);
});

it('asks for foreground and then background access', async () => {
  const { services, platform } = await createTestServices();
  platform.location.setAccess('undetermined');

  await services.tracking.requestAccess();

  expect(services.tracking.access.getState()).toBe('granted');
});
