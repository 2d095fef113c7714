import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { SectionTitle } from '@/components/SectionTitle';
import type { Defect } from '@/domain/inspection';

import { CloseDefectSheet } from './CloseDefectSheet';
import { DefectCard } from './DefectCard';

export function OpenDefectsSection({ defects }: { defects: Defect[] }): ReactNode {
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
      {closingDefect && <CloseDefectSheet defect={closingDefect} onClose={() => setClosingDefect(null)} />}
    </>
  );
}
