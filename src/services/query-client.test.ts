import { ApiError } from '@/api/api-error';
import { AppError } from '@/errors';
import { buildAccount, createTestServices } from '@testing/services';

import { REPORTS_KEY_PREFIX } from './report-queries';

const queryKey = [REPORTS_KEY_PREFIX, 'list'];

it('discards the cached reports when a manager becomes a driver', async () => {
  const { services, http } = await createTestServices({ member: { role: 'manager' } });
  services.queryClient.setQueryData(queryKey, []);
  http.stub('GET /me', buildAccount());

  await services.session.refreshAccount();

  expect(services.queryClient.getQueryData(queryKey)).toBeUndefined();
});

it.each([
  { error: new TypeError('value is undefined'), reportCount: 1 },
  { error: new AppError('storage_failed'), reportCount: 1 },
  { error: new ApiError('network_unavailable'), reportCount: 0 },
])("sends $reportCount crash reports for a query's $error.name", async ({ error, reportCount }) => {
  const { services, platform } = await createTestServices();

  await services.queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject(error) });

  expect(platform.crashReporter.reportError).toHaveBeenCalledTimes(reportCount);
});
