import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Plate } from '@/components/Plate';
import { StatCard } from '@/components/StatCard';
import { Text } from '@/components/Text';
import type { Report } from '@/domain/report';
import { computeDrivingMinutes, findWorkEnd } from '@/domain/shift-totals';
import { MINUTE_MS } from '@/domain/time';
import { useFormatter } from '@/i18n/use-formatter';
import { useNow } from '@/platform/use-now';

import { ShiftStateTag } from '../ShiftStateTag';

export function ShiftOverview({ report: { shift, events } }: { report: Report }): ReactNode {
  const { t } = useTranslation('reports');
  const { formatNumber, formatTimeRange } = useFormatter(shift.timeZone);
  const workTime = formatTimeRange(shift.startedAt, findWorkEnd(shift, events));
  const drivingMinutes = computeDrivingMinutes(shift, events, useNow(MINUTE_MS));

  return (
    <>
      <View className="gap-1 px-4 py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="title">{shift.driverName}</Text>
          <Plate plate={shift.vehiclePlate} />
        </View>
        <View className="flex-row items-center gap-3">
          <Text size={14} color="secondary" tabular className="flex-1">
            {compact([workTime, shift.vehicleName]).join(' · ')}
          </Text>
          <ShiftStateTag state={shift.state} />
        </View>
      </View>
      <View className="flex-row gap-2 bg-muted px-4 py-3">
        <StatCard
          label={t('distance')}
          value={formatNumber(shift.distanceKm, 1)}
          unit="km"
          className="flex-auto"
        />
        <StatCard
          label={t('detail.driving')}
          value={formatNumber(drivingMinutes)}
          unit={t('detail.minuteUnit')}
          className="flex-auto"
        />
        <StatCard
          label={t('detail.break')}
          value={formatNumber(shift.breakMinutes)}
          unit={t('detail.minuteUnit')}
          className="flex-auto"
        />
      </View>
    </>
  );
}
