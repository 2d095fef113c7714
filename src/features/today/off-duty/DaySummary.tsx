import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DetailRow } from '@/components/DetailRow';
import { SectionTitle } from '@/components/SectionTitle';
import { StatCard } from '@/components/StatCard';
import type { UserDatabase } from '@/database/local-store';
import { listShiftsStartedSince } from '@/database/shifts';
import { getNextStartTimes } from '@/domain/driver-hours';
import type { Duty } from '@/domain/duty-span';
import type { Shift } from '@/domain/shift';
import { useFormatter } from '@/i18n/use-formatter';
import { useMembership } from '@/services/session-hooks';
import { useLocalQuery } from '@/services/use-local-query';

import { SyncIndicator } from '../SyncIndicator';

/** A duty can consist of several shifts. */
function readDutyTotals(db: UserDatabase, duty: Duty): Pick<Shift, 'distanceKm' | 'breakMinutes'> {
  const shifts = listShiftsStartedSince(db, duty.startAt);
  return {
    distanceKm: sumBy(shifts, 'distanceKm'),
    breakMinutes: sumBy(shifts, 'breakMinutes'),
  };
}

export function DaySummary({ duty, shiftId }: { duty: Duty; shiftId: string }): ReactNode {
  const { t } = useTranslation('today', { keyPrefix: 'daySummary' });
  const { formatClockDuration, formatDateTime, formatDay, formatNumber } = useFormatter();
  const navigation = useNavigation();
  const { distanceKm, breakMinutes } = useLocalQuery(readDutyTotals, duty);
  const { earliestAt, recommendedAt } = getNextStartTimes(duty.endAt, useMembership().company.hourLimits);

  return (
    <View className="rounded-card border border-border pb-4">
      <SectionTitle title={formatDay(duty.date)} trailing={<SyncIndicator />} />
      <View className="flex-row flex-wrap px-1">
        <StatCard label={t('distance')} value={formatNumber(distanceKm, 1)} unit="km" className="grow" />
        <StatCard label={t('dutySpan')} value={formatClockDuration(duty.spanMinutes)} className="grow" />
        <StatCard label={t('break')} value={formatClockDuration(breakMinutes)} className="grow" />
      </View>
      <View className="mx-4 border-t border-border pt-1.5">
        {earliestAt && <DetailRow label={t('earliestStart')} value={formatDateTime(earliestAt)} />}
        {recommendedAt && <DetailRow label={t('recommendedStart')} value={formatDateTime(recommendedAt)} />}
        <Button
          variant="tonal"
          icon="document-text-outline"
          label={t('openReport')}
          onPress={() => navigation.navigate('ReportDetail', { shiftId })}
          className="mt-2"
        />
      </View>
    </View>
  );
}
