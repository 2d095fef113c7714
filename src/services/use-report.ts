import { useQuery } from '@tanstack/react-query';

import { getReport } from '@/api/generated';
import type { UserDatabase } from '@/database/local-store';
import { findLocalReport } from '@/database/reports';
import { getUnsentRecordIds, isReportSynced } from '@/database/unsent-items';
import type { Report } from '@/domain/report';

import { REPORTS_KEY_PREFIX } from './report-queries';
import { useServices } from './ServicesProvider';
import { useLocalQuery } from './use-local-query';

interface ReportQuery {
  report: Report | undefined;
  /** The shift is on this phone, so it is changed through commands and not through the API. */
  isLocal: boolean;
  isSynced: boolean;
  error: Error | null;
  isLoading: boolean;
  refetch: () => Promise<unknown>;
}

function readLocalReport(db: UserDatabase, shiftId: string): Pick<ReportQuery, 'report' | 'isSynced'> | null {
  const report = findLocalReport(db, shiftId);
  return report && { report, isSynced: isReportSynced(report.shift, getUnsentRecordIds(db)) };
}

/** Gives the phone's copy of a report if there is one, and the server's otherwise. */
export function useReport(shiftId: string): ReportQuery {
  const { api, sync } = useServices();
  const local = useLocalQuery(readLocalReport, shiftId);
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: [REPORTS_KEY_PREFIX, 'detail', shiftId],
    queryFn: async () => (await getReport({ client: api, path: { shift_id: shiftId } })).data,
    enabled: local === null,
  });

  if (local) return { ...local, isLocal: true, error: null, isLoading: false, refetch: sync.synchronize };
  return { report: data, isLocal: false, isSynced: true, error, isLoading, refetch };
}
