import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import { MonthSwitcher } from '@/components/MonthSwitcher';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { type CalendarDate, getCalendarMonth, getDateRangeOfMonth } from '@/domain/calendar';

import { FilterBar } from '../filters/FilterBar';
import { PartialListNotice } from '../list/PartialListNotice';
import { useReportList } from '../list/use-report-list';
import { getSingleDateRange, type ReportFilterProps } from '../report-filter';
import { useRefreshReports } from '../use-refresh-reports';
import { useToday } from '../use-today';
import { DayReportsSheet } from './DayReportsSheet';
import { MonthGrid } from './MonthGrid';
import { MonthTotals } from './MonthTotals';

/** The range of `filter` is one month. */
export function ReportCalendar({ filter, onFilterChange }: ReportFilterProps): ReactNode {
  const { t } = useTranslation('reports');
  const today = useToday();
  const list = useReportList(filter);
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const refreshReports = useRefreshReports();
  const month = getCalendarMonth(filter.startDate);

  return (
    <ScreenScrollView onRefresh={refreshReports}>
      <FilterBar filter={filter} onFilterChange={onFilterChange} hasDateRange={false} />
      <View className="-mt-2 flex-row items-center justify-between pl-2 pr-4">
        <MonthSwitcher
          month={month}
          maxMonth={getCalendarMonth(today)}
          onChange={(newMonth) => onFilterChange({ ...filter, ...getDateRangeOfMonth(newMonth) })}
        />
        {list.reports.length > 0 && (
          <Text variant="caption" className="shrink">
            {t('calendar.legend')}
          </Text>
        )}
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
            isLoading={list.query.isPending}
            onSelect={setSelectedDate}
          />
          <MonthTotals filter={filter} totals={list.query.isPending ? undefined : list.totals} />
        </View>
      )}
      {selectedDate && (
        <DayReportsSheet
          filter={{ ...filter, ...getSingleDateRange(selectedDate) }}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </ScreenScrollView>
  );
}
