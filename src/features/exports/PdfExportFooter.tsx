import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FooterAction } from '@/components/FooterAction';
import { showToast } from '@/components/overlay/toast';
import { Text } from '@/components/Text';
import { useCompanyLists } from '@/features/company/company-lists';
import { deliverDocument, type DocumentDestination } from '@/features/reports/deliver-document';
import type { ReportFilter } from '@/features/reports/report-filter';
import { useServices } from '@/services/ServicesProvider';

import type { PdfFormat } from './export-formats';
import { type ExportPart, type ExportVolume, MAX_PDF_PAGE_COUNT, planExportParts } from './export-parts';
import { ExportPartsSheet, type PartSelection } from './ExportPartsSheet';
import { ExportProgressSheet } from './ExportProgressSheet';
import { PDF_LOADERS } from './pdf-loaders';
import { useExportJob } from './use-export-job';

interface PdfExportFooterProps {
  format: PdfFormat;
  filter: ReportFilter;
  days: ExportVolume['days'];
  disabled: boolean;
  loading: boolean;
}

export function PdfExportFooter({
  format,
  filter,
  days,
  disabled,
  loading,
}: PdfExportFooterProps): ReactNode {
  const { t } = useTranslation(['exports', 'reports', 'common']);
  const services = useServices();
  const vehicles = useCompanyLists().data?.vehicles ?? [];
  const { progress, runTask, cancelTask } = useExportJob();
  const [selection, setSelection] = useState<PartSelection | null>(null);
  const parts = planExportParts(format, {
    range: filter,
    days,
    vehicleCount: filter.vehicleId ? 1 : vehicles.length,
  });

  /** Resolves to `true` when a document was delivered. */
  function exportPart(part: ExportPart, destination: DocumentDestination): Promise<boolean | null> {
    return runTask(async (controls) => {
      const document = await PDF_LOADERS[format]({
        services,
        filter: { ...filter, ...part.range },
        part,
        ...controls,
      });
      if (controls.signal.aborted) return false;
      if (!document) {
        showToast({ tone: 'warning', title: t('noRecords') });
        return false;
      }
      controls.onProgress({ step: 'rendering' });
      await deliverDocument(services, document, destination, controls.signal);
      return true;
    });
  }

  async function exportSelectedPart(part: ExportPart, currentSelection: PartSelection): Promise<void> {
    if (await exportPart(part, currentSelection.destination)) {
      setSelection({ ...currentSelection, createdParts: [...currentSelection.createdParts, part] });
    }
  }

  function startExport(destination: DocumentDestination): void {
    const [firstPart] = parts;
    if (firstPart && parts.length === 1) void exportPart(firstPart, destination);
    else setSelection({ destination, parts, createdParts: [] });
  }

  return (
    <>
      <FooterAction
        primary={{
          label: t('reports:exportPdf'),
          icon: 'share-outline',
          disabled,
          loading,
          onPress: () => startExport('shareSheet'),
        }}
        secondary={{
          label: t('common:print'),
          icon: 'print-outline',
          disabled,
          onPress: () => startExport('printer'),
        }}
      >
        <Text variant="caption" className="text-center">
          {t(parts.length > 1 ? 'pageLimitWithParts' : 'pageLimit', {
            pageCount: MAX_PDF_PAGE_COUNT,
            partCount: parts.length,
          })}
        </Text>
      </FooterAction>
      {progress && <ExportProgressSheet format={format} progress={progress} onCancel={cancelTask} />}
      {selection && !progress && (
        <ExportPartsSheet
          {...selection}
          onSelect={(part) => exportSelectedPart(part, selection)}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
