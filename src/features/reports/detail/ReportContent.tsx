import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FooterAction } from '@/components/FooterAction';
import { ListRow } from '@/components/ListRow';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionBand } from '@/components/SectionBand';
import type { Report } from '@/domain/report';
import { CloseShiftSheet } from '@/features/corrections/CloseShiftSheet';
import { buildDailyReport } from '@/pdf/daily-report';

import { EventSection } from './EventSection';
import { HistorySection } from './HistorySection';
import { InspectionSection } from './InspectionSection';
import { OdometerSection } from './OdometerSection';
import { RollCallSection } from './RollCallSection';
import { RoutePreview } from './RoutePreview';
import { ShiftNotices } from './ShiftNotices';
import { ShiftOverview } from './ShiftOverview';
import { StopSection } from './StopSection';
import { useDocumentActions } from './use-document-actions';
import { useShiftRoute } from './use-shift-route';

interface ReportContentProps {
  report: Report;
  isSynced: boolean;
  onRefresh: () => Promise<unknown>;
}

export function ReportContent({ report, isSynced, onRefresh }: ReportContentProps): ReactNode {
  const { t } = useTranslation('reports');
  const { shift, events, inspection } = report;
  const route = useShiftRoute(report);
  const [isClosingShift, setIsClosingShift] = useState(false);
  const { exportAction, printAction } = useDocumentActions(inspection, (photos, options) =>
    buildDailyReport({ report, photos, isSynced }, options),
  );

  return (
    <>
      <ScreenScrollView onRefresh={onRefresh}>
        <ShiftOverview report={report} />
        <RoutePreview report={report} route={route} />
        <ShiftNotices report={report} onCloseShift={() => setIsClosingShift(true)} />
        <EventSection report={report} route={route} />
        <StopSection report={report} />
        <RollCallSection report={report} />
        <InspectionSection report={report} />
        <OdometerSection report={report} />
        <HistorySection report={report} />
        {shift.state !== 'closed' && (
          <>
            <SectionBand />
            <ListRow
              destructive
              icon="flag-outline"
              title={t('close.action')}
              subtitle={t('close.hint')}
              hasDivider={false}
              onPress={() => setIsClosingShift(true)}
            />
          </>
        )}
      </ScreenScrollView>
      <FooterAction primary={exportAction} secondary={printAction} />
      {isClosingShift && (
        <CloseShiftSheet shift={shift} events={events} onClose={() => setIsClosingShift(false)} />
      )}
    </>
  );
}
