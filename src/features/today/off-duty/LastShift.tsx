import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { SectionBand } from '@/components/SectionBand';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import type { ReportSummary } from '@/domain/report';
import { useFormatter } from '@/i18n/use-formatter';

import { SyncIndicator } from '../SyncIndicator';

function ShiftRow({ shift }: { shift: ReportSummary }): ReactNode {
  const { t } = useTranslation('today', { keyPrefix: 'lastShift' });
  const { formatDay, formatDistance, formatTimeRange } = useFormatter(shift.timeZone);
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<IconCircle icon="document-text-outline" size={32} />}
      title={formatDay(shift.date)}
      subtitle={`${formatTimeRange(shift.startedAt, shift.endedAt)} · ${t('stopCount', { count: shift.stopCount })}`}
      trailing={
        <Text variant="subheading" weight="bold" tabular>
          {formatDistance(shift.distanceKm)}
        </Text>
      }
      hasDivider={false}
      onPress={() => navigation.navigate('ReportDetail', { shiftId: shift.id })}
    />
  );
}

export function LastShift({ shift }: { shift: ReportSummary | null }): ReactNode {
  const { t } = useTranslation('today', { keyPrefix: 'lastShift' });

  return (
    <>
      <SectionBand />
      <SectionTitle title={t('title')} trailing={<SyncIndicator />} />
      {shift ? (
        <ShiftRow shift={shift} />
      ) : (
        <ListRow
          leading={<IconCircle icon="document-text-outline" tone="neutral" size={32} />}
          title={t('emptyTitle')}
          subtitle={t('emptyMessage')}
          hasDivider={false}
        />
      )}
    </>
  );
}
