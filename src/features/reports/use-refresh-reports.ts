import { invalidateReports } from '@/services/report-queries';
import { useServices } from '@/services/ServicesProvider';

/** Returns the pull-to-refresh action: it syncs this phone's records and refetches every server read of reports. */
export function useRefreshReports(): () => Promise<unknown> {
  const { sync, queryClient } = useServices();
  return () => Promise.all([sync.synchronize(), invalidateReports(queryClient)]);
}
