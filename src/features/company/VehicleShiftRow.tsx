import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import type { ReportSummary } from '@/domain/report';
import { useFormatter } from '@/i18n/use-formatter';

export function VehicleShiftRow({ shift }: { shift: ReportSummary }): ReactNode {
  const { t } = useTranslation('reports');
  const { formatFullDay, formatTimeRange, formatDistance } = useFormatter(shift.timeZone);
  const navigation = useNavigation();

  return (
    <ListRow
      title={formatFullDay(shift.date)}
      subtitle={`${shift.driverName} · ${formatTimeRange(shift.startedAt, shift.endedAt)}`}
      trailing={
        <View className="items-end gap-1">
          <Text variant="subheading" tabular>
            {formatDistance(shift.distanceKm)}
          </Text>
          {shift.ngCount > 0 && <Tag tone="danger" label={t('ngCount', { ngCount: shift.ngCount })} />}
        </View>
      }
      onPress={() => navigation.navigate('ReportDetail', { shiftId: shift.id })}
    />
  );
}
