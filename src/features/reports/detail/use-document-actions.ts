import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/action';
import { showErrorToast } from '@/components/overlay/toast';
import type { Inspection } from '@/domain/inspection';
import type { PdfDocument } from '@/pdf/document';
import type { DocumentOptions } from '@/pdf/document-context';
import type { InspectionPhotos } from '@/pdf/inspection-tables';
import { useServices } from '@/services/ServicesProvider';

import { deliverDocument, type DocumentDestination, getDocumentOptions } from '../deliver-document';
import { loadInspectionPhotos } from '../inspection-photos';

type DocumentBuilder = (photos: InspectionPhotos, options: DocumentOptions) => PdfDocument;

/** The Export PDF and Print actions of a document that shows the photos of `inspection`. */
export function useDocumentActions(
  inspection: Inspection,
  buildDocument: DocumentBuilder,
): { exportAction: Action; printAction: Action } {
  const { t } = useTranslation(['reports', 'common']);
  const services = useServices();
  const {
    mutate,
    isPending,
    variables: activeDestination,
  } = useMutation({
    mutationFn: async (destination: DocumentDestination) => {
      const photos = await loadInspectionPhotos(services, inspection);
      await deliverDocument(services, buildDocument(photos, getDocumentOptions(services)), destination);
    },
    onError: showErrorToast,
  });

  function buildActionState(destination: DocumentDestination): Omit<Action, 'label'> {
    return {
      onPress: () => mutate(destination),
      loading: isPending && activeDestination === destination,
      disabled: isPending && activeDestination !== destination,
    };
  }

  return {
    exportAction: { label: t('exportPdf'), icon: 'share-outline', ...buildActionState('shareSheet') },
    printAction: { label: t('common:print'), icon: 'print-outline', ...buildActionState('printer') },
  };
}
