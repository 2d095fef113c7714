import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DetailRow } from '@/components/DetailRow';
import { StatCard } from '@/components/StatCard';
import type { UserDatabase } from '@/database/local-store';
import { listLocalSummaries } from '@/database/reports';
import { getNextStartTimes } from '@/domain/driver-hours';
import type { Duty } from '@/domain/duty-span';
import type { Shift } from '@/domain/shift';
import { useFormatter } from '@/i18n/use-formatter';
import { useMembership } from '@/services/session-hooks';
import { useLocalQuery } from '@/services/use-local-query';

/** A duty can hold several shifts. */
function readDutyTotals(db: UserDatabase, duty: Duty): Pick<Shift, 'distanceKm' | 'breakMinutes'> {
  const shifts = listLocalSummaries(db).filter(({ startedAt }) => startedAt >= duty.startAt);
  return {
    distanceKm: shifts.reduce((totalKm, shift) => totalKm + shift.distanceKm, 0),
    breakMinutes: shifts.reduce((totalMinutes, shift) => totalMinutes + shift.breakMinutes, 0),
  };
}

export function DaySummary({ duty, shiftId }: { duty: Duty; shiftId: string }): ReactNode {
  const { t } = useTranslation('today', { keyPrefix: 'daySummary' });
  const { formatClockDuration, formatDateTime, formatNumber } = useFormatter();
  const navigation = useNavigation();
  const { distanceKm, breakMinutes } = useLocalQuery(readDutyTotals, duty);
  const { earliestAt, recommendedAt } = getNextStartTimes(duty.endAt, useMembership().company.hourLimits);

  return (
    <View className="gap-1 rounded-card bg-primary-soft p-2">
      <View className="flex-row flex-wrap gap-2">
        <StatCard label={t('distance')} value={formatNumber(distanceKm, 1)} unit="km" className="grow" />
        <StatCard label={t('dutySpan')} value={formatClockDuration(duty.spanMinutes)} className="grow" />
        <StatCard label={t('break')} value={formatClockDuration(breakMinutes)} className="grow" />
      </View>
      <View className="px-2">
        {earliestAt && <DetailRow label={t('earliestStart')} value={formatDateTime(earliestAt)} />}
        {recommendedAt && <DetailRow label={t('recommendedStart')} value={formatDateTime(recommendedAt)} />}
      </View>
      <Button
        variant="outline"
        icon="document-text-outline"
        label={t('openReport')}
        onPress={() => navigation.navigate('ReportDetail', { shiftId })}
      />
    </View>
  );
}
