import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { confirmRollCalls, getRollCall, listRollCalls } from '@/api/generated';
import { CURSOR_PAGING } from '@/api/paging';
import { showErrorToast, showToast } from '@/components/overlay/toast';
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

export function useConfirmRollCalls(): UseMutationResult<RollCall[], unknown, string[]> {
  const { t } = useTranslation('rollCallReview');
  const services = useServices();
  return useMutation({
    mutationFn: async (rollCallIds) =>
      (await confirmRollCalls({ client: services.api, body: { rollCallIds } })).data,
    onSuccess: async (rollCalls) => {
      await applySavedRollCalls(services, rollCalls);
      showToast({ title: t('confirm.done', { count: rollCalls.length }) });
    },
    onError: showErrorToast,
  });
}
