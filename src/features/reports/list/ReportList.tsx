import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { getCalendarMonth } from '@/domain/calendar';
import { useFormatter } from '@/i18n/use-formatter';
import { useMembership } from '@/services/session-hooks';

import { FilterBar } from '../filters/FilterBar';
import type { ReportFilterProps } from '../report-filter';
import { DayGroupedList } from './DayGroupedList';
import { EmptyReportList } from './EmptyReportList';
import { ManagerShortcuts } from './ManagerShortcuts';
import { MonthSummaryLink } from './MonthSummaryLink';
import { ReportRow } from './ReportRow';
import { TotalsBar } from './TotalsBar';
import { useReportList } from './use-report-list';

export function ReportList(filterProps: ReportFilterProps): ReactNode {
  const { navigate } = useNavigation();
  const { formatDistance } = useFormatter();
  const { member } = useMembership();
  const list = useReportList(filterProps.filter);
  const month = getCalendarMonth(filterProps.filter.startDate);

  return (
    <DayGroupedList
      items={list.reports}
      query={list.query}
      header={
        <>
          <FilterBar {...filterProps} />
          <View className="gap-2 px-4">
            <TotalsBar
              {...filterProps}
              totals={list.query.data || list.reports.length > 0 ? list.totals : undefined}
            />
            {member.role === 'manager' ? (
              <ManagerShortcuts filter={filterProps.filter} />
            ) : (
              <MonthSummaryLink month={month} />
            )}
          </View>
        </>
      }
      emptyState={<EmptyReportList {...filterProps} />}
      hasDayHeadings={member.role === 'manager'}
      renderDayTrailing={(date) => (
        <Text size={14} color="secondary" tabular>
          {formatDistance(list.totalsByDate[date]?.distanceKm ?? 0)}
        </Text>
      )}
      renderItem={(report) => (
        <ReportRow report={report} onPress={() => navigate('ReportDetail', { shiftId: report.id })} />
      )}
    />
  );
}
