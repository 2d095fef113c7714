import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatCard } from '@/components/StatCard';
import { Text } from '@/components/Text';
import { getCalendarMonth } from '@/domain/calendar';
import { MonthDutyCard } from '@/features/month-end/MonthDutyCard';
import { useFormatter } from '@/i18n/use-formatter';
import { useMembership } from '@/services/session-hooks';

import { ManagerShortcuts } from '../list/ManagerShortcuts';
import type { ShiftTotals } from '../list/merge-reports';
import type { ReportFilter } from '../report-filter';

interface MonthTotalsProps {
  filter: ReportFilter;
  /** `undefined` while loading. */
  totals: ShiftTotals | undefined;
}

export function MonthTotals({ filter, totals }: MonthTotalsProps): ReactNode {
  const { t } = useTranslation('reports');
  const { formatMonthName, formatNumber } = useFormatter();
  const { member } = useMembership();
  const month = getCalendarMonth(filter.startDate);
  const driverId = member.role === 'manager' ? filter.driverId : member.id;

  return (
    <View className="grow gap-2 bg-muted p-4">
      <Text role="heading" variant="label">
        {t('calendar.totals', { month: formatMonthName(month) })}
      </Text>
      <View className="flex-row gap-2">
        <StatCard
          label={t('distance')}
          value={totals ? formatNumber(totals.distanceKm, 1) : '–'}
          unit="km"
          className="flex-1"
        />
        <StatCard
          label={t('calendar.shifts')}
          value={totals ? formatNumber(totals.shiftCount) : '–'}
          className="flex-1"
        />
      </View>
      {driverId && <MonthDutyCard month={month} driverId={driverId} />}
      {member.role === 'manager' && <ManagerShortcuts filter={filter} />}
    </View>
  );
}
