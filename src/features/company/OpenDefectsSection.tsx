import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { SectionTitle } from '@/components/SectionTitle';
import type { Defect } from '@/domain/inspection';

import { CloseDefectSheet } from './CloseDefectSheet';
import { DefectCard } from './DefectCard';

interface OpenDefectsSectionProps {
  defects: Defect[];
  onDefectClosed: () => void;
}

export function OpenDefectsSection({ defects, onDefectClosed }: OpenDefectsSectionProps): ReactNode {
  const { t } = useTranslation(['company', 'records']);
  const [closingDefect, setClosingDefect] = useState<Defect | null>(null);

  return (
    <>
      {defects.length === 0 ? (
        <Notice tone="success" title={t('defects.noneOpen')} className="m-4" />
      ) : (
        <SectionTitle title={t('records:openDefects', { count: defects.length })} />
      )}
      {defects.map((defect) => (
        <DefectCard key={defect.id} defect={defect} onCloseDefect={() => setClosingDefect(defect)} />
      ))}
      {closingDefect && (
        <CloseDefectSheet
          defect={closingDefect}
          onSaved={onDefectClosed}
          onClose={() => setClosingDefect(null)}
        />
      )}
    </>
  );
}
