import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getRollCall, listRollCalls } from '@/api/generated';
import { CURSOR_PAGING } from '@/api/paging';
import type { RollCall } from '@/domain/roll-call';
import type { ReportFilter } from '@/features/reports/report-filter';
import type { AppServices } from '@/services/app-services';
import { invalidateReports, REPORTS_KEY_PREFIX } from '@/services/report-queries';
import { useServices } from '@/services/ServicesProvider';

function getRollCallQueryKey(rollCallId: string): string[] {
  return [REPORTS_KEY_PREFIX, 'rollCall', rollCallId];
}

export function useRollCalls(
  filter: ReportFilter | { needsReview: true },
): UseInfiniteQueryResult<RollCall[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [REPORTS_KEY_PREFIX, 'rollCalls', filter],
    ...CURSOR_PAGING,
    queryFn: async ({ pageParam: cursor }) =>
      (await listRollCalls({ client: api, query: { ...filter, cursor } })).data,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

export function useRollCall(rollCallId: string, initialRollCall?: RollCall): UseQueryResult<RollCall> {
  const { api } = useServices();
  return useQuery({
    queryKey: getRollCallQueryKey(rollCallId),
    queryFn: async (): Promise<RollCall> =>
      (await getRollCall({ client: api, path: { roll_call_id: rollCallId } })).data,
    initialData: initialRollCall,
  });
}

/** Shows the saved roll-calls at once, and refreshes the lists, reports and local records that contain them. */
export function applySavedRollCalls(
  { queryClient, sync }: AppServices,
  rollCalls: RollCall[],
): Promise<void> {
  for (const rollCall of rollCalls) queryClient.setQueryData(getRollCallQueryKey(rollCall.id), rollCall);
  void sync.synchronize();
  return invalidateReports(queryClient);
}
