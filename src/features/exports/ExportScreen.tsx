import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getReportTotals } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionBand } from '@/components/SectionBand';
import { StackHeader } from '@/components/StackHeader';
import { FilterBar } from '@/features/reports/filters/FilterBar';
import type { ReportFilter } from '@/features/reports/report-filter';
import { REPORTS_KEY_PREFIX } from '@/services/report-queries';
import { useServices } from '@/services/ServicesProvider';
import { useMembership } from '@/services/session-hooks';

import { CsvExportFooter } from './CsvExportFooter';
import { CSV_DATASETS, type ExportFormat, isCsvDataset, PDF_FORMATS, requiresShifts } from './export-formats';
import { ExportTotals } from './ExportTotals';
import { FormatChoices } from './FormatChoices';
import { PdfExportFooter } from './PdfExportFooter';

export function ExportScreen({
  route,
}: StaticScreenProps<{ filter: ReportFilter; format?: ExportFormat }>): ReactNode {
  const { t } = useTranslation('exports');
  const { api } = useServices();
  const { member } = useMembership();
  const [filter, setFilter] = useState(route.params.filter);
  const [format, setFormat] = useState(route.params.format ?? 'dailyReports');
  const totalsQuery = useQuery({
    queryKey: [REPORTS_KEY_PREFIX, 'totals', filter],
    queryFn: async () => (await getReportTotals({ client: api, query: filter })).data,
  });
  const totals = totalsQuery.data;
  const canExport = totals !== undefined && (totals.shiftCount > 0 || !requiresShifts(format));
  const footerProps = { filter, disabled: !canExport, loading: totalsQuery.isLoading };

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScreenScrollView contentClassName="pb-4">
        <FilterBar filter={filter} onFilterChange={setFilter} />
        <ExportTotals filter={filter} onFilterChange={setFilter} query={totalsQuery} />
        <FormatChoices
          title={t('pdfSection')}
          formats={PDF_FORMATS[member.role]}
          selectedFormat={format}
          onSelect={setFormat}
        />
        <SectionBand />
        <FormatChoices
          title={t('csvSection')}
          formats={CSV_DATASETS}
          selectedFormat={format}
          onSelect={setFormat}
        />
      </ScreenScrollView>
      {isCsvDataset(format) ? (
        <CsvExportFooter dataset={format} {...footerProps} />
      ) : (
        <PdfExportFooter format={format} days={totals?.days ?? []} {...footerProps} />
      )}
    </Screen>
  );
}
