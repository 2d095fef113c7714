import type { QueryClient } from '@tanstack/react-query';

/** The first element of the key of every query whose data derives from shifts or roll-calls. */
export const REPORTS_KEY_PREFIX = 'reports';

export function invalidateReports(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [REPORTS_KEY_PREFIX] });
}
