import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import type { Defect } from '@/domain/inspection';
import type { Timestamp } from '@/domain/time';
import { PhotoThumbnail } from '@/features/reports/detail/PhotoThumbnail';
import { useFormatter } from '@/i18n/use-formatter';

const STATE_TONES = { repaired: 'success', noRepairNeeded: 'neutral' } as const;
const ENTRY_ICONS = {
  occurrence: { name: 'alert-circle-outline', color: 'danger' },
  close: { name: 'checkmark-circle-outline', color: 'success' },
} as const;

interface DefectEntryProps {
  kind: keyof typeof ENTRY_ICONS;
  at: Timestamp;
  authorName: string | null;
  note: string | null;
  children?: ReactNode;
}

function DefectEntry({ kind, at, authorName, note, children }: DefectEntryProps): ReactNode {
  const { formatFullDateTime } = useFormatter();
  return (
    <View className="flex-row gap-2.5">
      <Icon {...ENTRY_ICONS[kind]} />
      <View accessible className="flex-1">
        <Text color="title">{note}</Text>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="caption">{formatFullDateTime(at)}</Text>
          <Text variant="caption" weight="medium">
            {authorName}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

export function DefectCard({
  defect,
  onCloseDefect,
}: {
  defect: Defect;
  onCloseDefect?: () => void;
}): ReactNode {
  const { t } = useTranslation(['company', 'records']);
  const { itemId, label, state, occurrences, closedAt, closedByName, closeNote } = defect;

  return (
    <Card className="mx-4 mb-3 gap-3">
      <View className="flex-row items-start gap-3">
        <Text variant="subheading" className="flex-1">
          {label}
        </Text>
        {state !== 'open' && <Tag tone={STATE_TONES[state]} label={t(`records:defectState.${state}`)} />}
      </View>
      {occurrences.map(({ inspectionId, at, driverName, note, photoKey }) => (
        <DefectEntry key={inspectionId} kind="occurrence" at={at} authorName={driverName} note={note}>
          <PhotoThumbnail photo={{ inspectionId, itemId, photoKey }} label={label} />
        </DefectEntry>
      ))}
      {closedAt && <DefectEntry kind="close" at={closedAt} authorName={closedByName} note={closeNote} />}
      {onCloseDefect && (
        <Button variant="tonal" icon="construct-outline" label={t('defects.close')} onPress={onCloseDefect} />
      )}
    </Card>
  );
}
