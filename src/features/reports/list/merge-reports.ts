import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import type { LocalReportSummary } from '@/database/reports';
import type { CalendarDate } from '@/domain/calendar';
import type { ReportSummary } from '@/domain/report';

export interface ListedReport extends ReportSummary {
  isSynced: boolean;
}

export interface ShiftTotals {
  shiftCount: number;
  distanceKm: number;
}

interface DayTotals extends ShiftTotals {
  date: CalendarDate;
}

export interface ServerReports {
  /** The loaded pages, newest first. */
  summaries: ReportSummary[];
  hasNextPage: boolean;
  /** Covers the whole filter, including the pages that are not loaded. */
  days: DayTotals[];
}

export interface MergedReports {
  reports: ListedReport[];
  totals: ShiftTotals;
  totalsByDate: Partial<Record<CalendarDate, ShiftTotals>>;
}

function sumTotals(totals: ShiftTotals[]): ShiftTotals {
  return { shiftCount: sumBy(totals, 'shiftCount'), distanceKm: sumBy(totals, 'distanceKm') };
}

/** A local summary replaces an older one from the server, and the totals are adjusted by the difference. */
export function mergeReports(localSummaries: LocalReportSummary[], server: ServerReports): MergedReports {
  const serverSummariesById = new Map(server.summaries.map((summary) => [summary.id, summary]));
  const oldestLoadedAt = server.hasNextPage ? server.summaries.at(-1)?.startedAt : undefined;
  const isInLoadedRange = ({ startedAt }: ReportSummary): boolean =>
    startedAt >= (oldestLoadedAt ?? startedAt);

  const newerSummaries = localSummaries.filter((summary) => {
    const serverSummary = serverSummariesById.get(summary.id);
    if (!serverSummary) return !summary.isOnServer || isInLoadedRange(summary);
    return !summary.isSynced || serverSummary.state !== 'closed';
  });
  const adjustments = newerSummaries.map(({ id, date, distanceKm }) => {
    const serverSummary = serverSummariesById.get(id);
    return {
      date,
      shiftCount: serverSummary ? 0 : 1,
      distanceKm: distanceKm - (serverSummary?.distanceKm ?? 0),
    };
  });
  const days = [...server.days, ...adjustments];
  const reports = [
    ...newerSummaries.filter(isInLoadedRange),
    ...server.summaries.map((summary) => ({ ...summary, isSynced: true })),
  ];

  return {
    reports: orderBy(uniqBy(reports, 'id'), ['date', 'startedAt'], ['desc', 'desc']),
    totals: sumTotals(days),
    totalsByDate: mapValues(groupBy(days, 'date'), sumTotals),
  };
}
