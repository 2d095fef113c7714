import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Sheet } from '@/components/overlay/Sheet';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ListSkeleton } from '@/components/Skeleton';
import { useFormatter } from '@/i18n/use-formatter';

import { PartialListNotice } from '../list/PartialListNotice';
import { ReportRow } from '../list/ReportRow';
import { useReportList } from '../list/use-report-list';
import type { ReportFilter } from '../report-filter';

interface DayReportsSheetProps {
  /** Its range is one date. */
  filter: ReportFilter;
  onClose: () => void;
}

export function DayReportsSheet({ filter, onClose }: DayReportsSheetProps): ReactNode {
  const { t } = useTranslation('reports');
  const { navigate } = useNavigation();
  const { formatFullDay } = useFormatter();
  const { reports, query } = useReportList(filter);

  function openReport(shiftId: string): void {
    onClose();
    navigate('ReportDetail', { shiftId });
  }

  return (
    <Sheet title={formatFullDay(filter.startDate)} onClose={onClose}>
      {reports.length > 0 && <PartialListNotice query={query} />}
      {reports.length === 0 && (
        <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={2} />}>
          {() => <EmptyState icon="document-text-outline" title={t('empty.title')} />}
        </QueryBoundary>
      )}
      {reports.map((report) => (
        <ReportRow key={report.id} report={report} onPress={() => openReport(report.id)} />
      ))}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('calendar.showMore')}
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}
