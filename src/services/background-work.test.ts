import { recordEvent } from '@/commands/record-event';
import { countUnsentItems } from '@/database/unsent-items';
import { MINUTE_MS } from '@/domain/time';
import { buildReport, buildRollCall } from '@testing/factories';
import { createTestServices, type TestServicesOptions } from '@testing/services';
import { stubDownload, stubUpload } from '@testing/sync-stubs';

import { startBackgroundWork } from './background-work';

async function launchApp(options?: TestServicesOptions) {
  const app = await createTestServices(options);
  stubUpload(app.http);
  stubDownload(app.http);
  app.http.stub('GET /geocode/reverse', { address: '1 Test Street' });
  const stopBackgroundWork = startBackgroundWork(app.services);
  await jest.advanceTimersByTimeAsync(0);
  return { ...app, stopBackgroundWork };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('downloads on launch', async () => {
  const { http } = await launchApp();

  expect(http.listRequests('GET /sync/state')).toHaveLength(1);
});

it('downloads again on foreground', async () => {
  const { http, platform } = await launchApp();

  platform.lifecycle.reopenApp();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(http.listRequests('GET /sync/state')).toHaveLength(2);
});

it('downloads on sign-in', async () => {
  const { services, http } = await launchApp({ account: 'signedOut' });

  await services.session.signInWithToken('new-token');
  await jest.advanceTimersByTimeAsync(0);

  expect(http.listRequests('GET /sync/state')).toHaveLength(1);
});

it('downloads every 30 seconds during an alcohol block', async () => {
  const { http } = await launchApp({ rollCalls: [buildRollCall({ alcoholMgL: 0.1 })] });

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(http.listRequests('GET /sync/state')).toHaveLength(3);
});

it('flushes as soon as the connection returns', async () => {
  const { services, platform, db } = await launchApp({ reports: [buildReport()] });
  platform.connectivity.setOnline(false);
  recordEvent(services, 'arriveLoad');
  await jest.advanceTimersByTimeAsync(0);

  platform.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(countUnsentItems(db)).toBe(0);
});

it('retries after a server error without a connectivity event', async () => {
  const { services, http } = await launchApp();
  http.stubError('GET /sync/state', 503, 'service_unavailable');
  await services.sync.synchronize();

  stubDownload(http);
  await jest.advanceTimersByTimeAsync(2000);

  expect(services.sync.status.getState().errorCode).toBeNull();
});

it('restarts on foreground a location task that the system killed', async () => {
  const { platform } = await launchApp({ reports: [buildReport()] });
  await platform.location.stopTracking();

  platform.lifecycle.reopenApp();
  await jest.advanceTimersByTimeAsync(0);

  expect(platform.location.isTracking()).toBe(true);
});

it('leaves no timer after it is stopped', async () => {
  const { services, platform, stopBackgroundWork } = await launchApp();
  platform.connectivity.setOnline(false);
  await services.sync.synchronize();

  stopBackgroundWork();

  expect(jest.getTimerCount()).toBe(0);
});
