import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { Touchable } from '@/components/Touchable';
import type { CalendarMonth } from '@/domain/calendar';

import { DutySpanMeter } from './DutySpanMeter';
import { useMonthSummary } from './month-queries';

/** One driver's duty span, as a link to the month summary. */
export function MonthDutyCard({ month, driverId }: { month: CalendarMonth; driverId: string }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const navigation = useNavigation();
  const { data: summary, error, refetch } = useMonthSummary(month, driverId);

  if (!summary && error) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title={t('dutySpan.failed')}
        message={t('dutySpan.retryHint')}
        onPress={refetch}
      />
    );
  }
  if (!summary) return <Skeleton className="h-[84px] rounded-control" />;

  return (
    <Touchable
      onPress={() => navigation.navigate('MonthSummary', { month })}
      className="flex-row items-center gap-2 rounded-control bg-surface p-3"
    >
      <View className="flex-1">
        <DutySpanMeter dutySpanMinutes={summary.drivers[0]?.dutySpanMinutes ?? 0} />
      </View>
      <Icon name="chevron-forward" size={18} color="disabled" />
    </Touchable>
  );
}
