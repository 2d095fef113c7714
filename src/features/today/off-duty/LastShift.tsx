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

export function LastShift({ shift }: { shift: ReportSummary }): ReactNode {
  const { t } = useTranslation('today', { keyPrefix: 'lastShift' });
  const { formatDay, formatDistance, formatTimeRange } = useFormatter(shift.timeZone);
  const navigation = useNavigation();

  return (
    <>
      <SectionBand />
      <SectionTitle title={t('title')} trailing={<SyncIndicator />} />
      <ListRow
        leading={<IconCircle icon="document-text-outline" />}
        title={formatDay(shift.date)}
        subtitle={`${formatTimeRange(shift.startedAt, shift.endedAt)} · ${t('stopCount', { count: shift.stopCount })}`}
        trailing={
          <Text variant="subheading" weight="bold" tabular>
            {formatDistance(shift.distanceKm)}
          </Text>
        }
        onPress={() => navigation.navigate('ReportDetail', { shiftId: shift.id })}
      />
    </>
  );
}
