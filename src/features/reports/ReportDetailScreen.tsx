import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Tag } from '@/components/Tag';
import { useShiftUpdates } from '@/features/live-map/use-shift-updates';
import { useFormatter } from '@/i18n/use-formatter';
import { useReport } from '@/services/use-report';
import { useSynchronizeOnFocus } from '@/services/use-synchronize-on-focus';

import { ReportContent } from './detail/ReportContent';
import { ReportSkeleton } from './detail/ReportSkeleton';

export function ReportDetailScreen({ route }: StaticScreenProps<{ shiftId: string }>): ReactNode {
  const { shiftId } = route.params;
  const { t } = useTranslation(['reports', 'records']);
  const { formatFullDay } = useFormatter();
  const { report, isLocal, isSynced, error, refetch } = useReport(shiftId);
  useSynchronizeOnFocus(isLocal);
  useShiftUpdates(!isLocal && report && report.shift.state !== 'closed' ? shiftId : null, refetch);

  return (
    <Screen>
      <StackHeader
        title={report ? formatFullDay(report.shift.date) : t('detail.title')}
        trailing={!isSynced && <Tag tone="warning" label={t('records:notSynced')} />}
      />
      <QueryBoundary query={{ data: report, error, refetch }} skeleton={<ReportSkeleton />}>
        {(loadedReport) => <ReportContent report={loadedReport} isSynced={isSynced} onRefresh={refetch} />}
      </QueryBoundary>
    </Screen>
  );
}
