import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FooterAction } from '@/components/FooterAction';
import { Sheet } from '@/components/overlay/Sheet';
import { Plate } from '@/components/Plate';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import type { Inspection } from '@/domain/inspection';
import { useFormatter } from '@/i18n/use-formatter';
import { buildInspectionSheet } from '@/pdf/inspection-sheet';

import { useDocumentActions } from './use-document-actions';

const OUTCOME_TONES = { ok: 'success', ng: 'danger', na: 'neutral' } as const;

export function InspectionSheet({
  inspection,
  onClose,
}: {
  inspection: Inspection;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['reports', 'records']);
  const { formatDateTime } = useFormatter();
  const { exportAction, printAction } = useDocumentActions(inspection, (photos, options) =>
    buildInspectionSheet(inspection, photos, options),
  );

  return (
    <Sheet
      title={t('inspection.sheet')}
      onClose={onClose}
      footer={<FooterAction primary={exportAction} secondary={printAction} />}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2 bg-background px-4 py-3">
        <Plate plate={inspection.vehiclePlate} />
        <Text variant="caption" tabular>{`${inspection.driverName} · ${formatDateTime(inspection.at)}`}</Text>
      </View>
      {/* The list has no control, so it takes focus itself for keyboard scrolling. */}
      <View tabIndex={0}>
        {inspection.results.map(({ itemId, label, result, note }) => (
          <View
            key={itemId}
            accessible
            className="flex-row items-center gap-3 border-b border-muted px-4 py-2.5"
          >
            <View className="flex-1">
              <Text color="title">{label}</Text>
              {note ? <Text variant="caption">{note}</Text> : null}
            </View>
            <Tag tone={OUTCOME_TONES[result]} label={t(`records:inspectionOutcome.${result}`)} />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
