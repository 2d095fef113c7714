import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import { MonthSwitcher } from '@/components/MonthSwitcher';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StatCard } from '@/components/StatCard';
import { Text } from '@/components/Text';
import { type CalendarDate, getCalendarMonth, getDateRangeOfMonth } from '@/domain/calendar';
import { MonthDutyCard } from '@/features/month-end/MonthDutyCard';
import { useFormatter } from '@/i18n/use-formatter';
import { useMembership } from '@/services/session-hooks';

import { FilterBar } from '../filters/FilterBar';
import { ManagerShortcuts } from '../list/ManagerShortcuts';
import { PartialListNotice } from '../list/PartialListNotice';
import { type ReportListState, useReportList } from '../list/use-report-list';
import type { ReportFilter, ReportFilterProps } from '../report-filter';
import { useRefreshReports } from '../use-refresh-reports';
import { useToday } from '../use-today';
import { DayReportsSheet } from './DayReportsSheet';
import { MonthGrid } from './MonthGrid';

function MonthTotals({
  filter,
  list: { totals, query },
}: {
  filter: ReportFilter;
  list: ReportListState;
}): ReactNode {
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
          value={query.isPending ? '–' : formatNumber(totals.distanceKm, 1)}
          unit="km"
          className="flex-1"
        />
        <StatCard
          label={t('calendar.shifts')}
          value={query.isPending ? '–' : formatNumber(totals.shiftCount)}
          className="flex-1"
        />
      </View>
      {driverId && <MonthDutyCard month={month} driverId={driverId} />}
      {member.role === 'manager' && <ManagerShortcuts month={month} />}
    </View>
  );
}

/** The range of `filter` is one month. */
export function ReportCalendar({ filter, onFilterChange }: ReportFilterProps): ReactNode {
  const today = useToday();
  const list = useReportList(filter);
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const refreshReports = useRefreshReports();
  const month = getCalendarMonth(filter.startDate);

  return (
    <ScreenScrollView onRefresh={refreshReports}>
      <FilterBar filter={filter} onFilterChange={onFilterChange} hasDateRange={false} />
      <View className="-mt-2 px-2">
        <MonthSwitcher
          month={month}
          maxMonth={getCalendarMonth(today)}
          onChange={(newMonth) => onFilterChange({ ...filter, ...getDateRangeOfMonth(newMonth) })}
        />
      </View>
      {list.query.isLoadingError && list.reports.length === 0 ? (
        <ErrorState error={list.query.error} onRetry={list.query.refetch} />
      ) : (
        <View className="grow gap-2">
          <PartialListNotice query={list.query} />
          <MonthGrid
            month={month}
            today={today}
            totalsByDate={list.totalsByDate}
            onSelect={setSelectedDate}
          />
          <MonthTotals filter={filter} list={list} />
        </View>
      )}
      {selectedDate && (
        <DayReportsSheet
          filter={{ ...filter, startDate: selectedDate, endDate: selectedDate }}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </ScreenScrollView>
  );
}
