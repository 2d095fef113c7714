import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { TintedView } from '@/components/TintedView';
import { listNgResults } from '@/domain/inspection';
import type { Report } from '@/domain/report';
import { useFormatter } from '@/i18n/use-formatter';

import { InspectionSheet } from './InspectionSheet';
import { PhotoThumbnail } from './PhotoThumbnail';
import { ReportSection } from './ReportSection';

export function InspectionSection({ report: { shift, inspection } }: { report: Report }): ReactNode {
  const { t } = useTranslation(['reports', 'records']);
  const { formatTime } = useFormatter(shift.timeZone);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ngResults = listNgResults(inspection);
  const resultTag =
    ngResults.length > 0 ? (
      <Tag tone="danger" label={t('ngCount', { ngCount: ngResults.length })} />
    ) : (
      <Tag tone="success" icon="checkmark" label={t('inspection.allOk')} />
    );

  return (
    <ReportSection title={t('records:inspection')} trailing={resultTag}>
      {ngResults.map(({ itemId, label, note, photoKey }) => (
        <TintedView key={itemId} tone="danger" className="flex-row gap-3 rounded-card p-3">
          <View className="flex-1 gap-0.5">
            <Text weight="bold" color="danger">
              {label}
            </Text>
            <Text size={14}>{note}</Text>
          </View>
          <PhotoThumbnail photo={{ inspectionId: inspection.id, itemId, photoKey }} label={label} />
        </TintedView>
      ))}
      {shift.acknowledgedDefects.length > 0 && (
        <Notice
          tone="warning"
          icon="construct-outline"
          title={t('inspection.acknowledgedDefects')}
          message={shift.acknowledgedDefects.join('\n')}
        />
      )}
      <View className="overflow-hidden rounded-card border border-border">
        <ListRow
          icon="clipboard-outline"
          title={t('inspection.sheet')}
          subtitle={t('inspection.summary', {
            count: inspection.results.length,
            time: formatTime(inspection.at),
          })}
          hasDivider={false}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && <InspectionSheet inspection={inspection} onClose={() => setIsSheetOpen(false)} />}
    </ReportSection>
  );
}
