import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FooterAction } from '@/components/FooterAction';
import { Text } from '@/components/Text';
import type { ReportFilter } from '@/features/reports/report-filter';
import { useServices } from '@/services/ServicesProvider';

import type { CsvDataset } from './export-formats';
import { ExportProgressSheet } from './ExportProgressSheet';
import { shareCsv } from './share-csv';
import { useExportJob } from './use-export-job';

interface CsvExportFooterProps {
  dataset: CsvDataset;
  filter: ReportFilter;
  disabled: boolean;
  loading: boolean;
}

export function CsvExportFooter({ dataset, filter, disabled, loading }: CsvExportFooterProps): ReactNode {
  const { t } = useTranslation('exports');
  const services = useServices();
  const { progress, runTask, cancelTask } = useExportJob();

  return (
    <>
      <FooterAction
        primary={{
          label: t('exportCsv'),
          icon: 'share-outline',
          disabled,
          loading,
          onPress: () => runTask((controls) => shareCsv(services, dataset, filter, controls)),
        }}
      >
        <Text variant="caption" className="text-center">
          {t('csvHint')}
        </Text>
      </FooterAction>
      {progress && <ExportProgressSheet format={dataset} progress={progress} onCancel={cancelTask} />}
    </>
  );
}
