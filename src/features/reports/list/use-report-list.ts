import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getReportTotals, listReports } from '@/api/generated';
import { CURSOR_PAGING } from '@/api/paging';
import type { UserDatabase } from '@/database/local-store';
import { listLocalSummaries, type LocalReportSummary } from '@/database/reports';
import { REPORTS_KEY_PREFIX } from '@/services/report-queries';
import { useServices } from '@/services/ServicesProvider';
import { useLocalQuery } from '@/services/use-local-query';

import { matchesFilter, type ReportFilter } from '../report-filter';
import { type MergedReports, mergeReports } from './merge-reports';

export interface ReportListState extends MergedReports {
  /** Until it has data, the reports and totals are those of this phone only. */
  query: UseInfiniteQueryResult;
}

function listMatchingSummaries(db: UserDatabase, filter: ReportFilter): LocalReportSummary[] {
  return listLocalSummaries(db).filter((summary) => matchesFilter(summary, filter));
}

/** Refetches each time the screen gains focus, because a tab stays mounted. */
export function useReportList(filter: ReportFilter): ReportListState {
  const { api } = useServices();
  const localSummaries = useLocalQuery(listMatchingSummaries, filter);
  const query = useInfiniteQuery({
    queryKey: [REPORTS_KEY_PREFIX, 'list', filter],
    ...CURSOR_PAGING,
    // The totals load with the first page, so that the two cannot come from different refreshes.
    queryFn: async ({ pageParam: cursor }) => {
      const [page, totals] = await Promise.all([
        listReports({ client: api, query: { ...filter, cursor } }),
        cursor ? null : getReportTotals({ client: api, query: filter }),
      ]);
      return { ...page.data, days: totals?.data.days ?? [] };
    },
    enabled: useIsFocused(),
  });

  const { data, hasNextPage } = query;
  const mergedReports = useMemo(() => {
    const pages = data?.pages ?? [];
    return mergeReports(localSummaries, {
      summaries: pages.flatMap(({ items }) => items),
      days: pages.flatMap(({ days }) => days),
      hasNextPage,
    });
  }, [localSummaries, data, hasNextPage]);

  return { ...mergedReports, query };
}
