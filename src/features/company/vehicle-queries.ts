import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { listDefects, listReports } from '@/api/generated';
import { CURSOR_PAGING, type Page } from '@/api/paging';
import type { Defect } from '@/domain/inspection';
import type { ReportSummary } from '@/domain/report';
import { REPORTS_KEY_PREFIX } from '@/services/report-queries';
import { useServices } from '@/services/ServicesProvider';

export type HistoryKind = 'defects' | 'shifts';
type HistoryEntry = Defect | ReportSummary;

export const DEFECTS_QUERY_KEY = ['defects'];
/** A vehicle has at most one open defect for each of the 200 items that a checklist can hold. */
const MAX_OPEN_DEFECT_COUNT = 200;

const HISTORY_SOURCES = {
  defects: { queryKey: DEFECTS_QUERY_KEY, listEntries: listDefects },
  shifts: { queryKey: [REPORTS_KEY_PREFIX], listEntries: listReports },
};

export function useOpenDefects(vehicleId: string): UseQueryResult<Defect[]> {
  const { api } = useServices();
  const query = { vehicleId, state: 'open', limit: MAX_OPEN_DEFECT_COUNT } as const;
  return useQuery({
    queryKey: [...DEFECTS_QUERY_KEY, query],
    queryFn: async () => (await listDefects({ client: api, query })).data.items,
  });
}

/** Newest first. Open defects are left out, because `useOpenDefects` lists them. */
export function useVehicleHistory(
  vehicleId: string,
  kind: HistoryKind,
): UseInfiniteQueryResult<HistoryEntry[]> {
  const { api } = useServices();
  const { queryKey, listEntries } = HISTORY_SOURCES[kind];
  return useInfiniteQuery({
    queryKey: [...queryKey, 'vehicleHistory', vehicleId],
    queryFn: async ({ pageParam }): Promise<Page<HistoryEntry>> =>
      (await listEntries({ client: api, query: { vehicleId, cursor: pageParam } })).data,
    ...CURSOR_PAGING,
    select: ({ pages }) =>
      pages.flatMap(({ items }) => items).filter(({ state }) => kind === 'shifts' || state !== 'open'),
  });
}
