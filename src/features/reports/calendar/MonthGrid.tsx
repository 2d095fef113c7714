import chunk from 'lodash/chunk';
import range from 'lodash/range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type CalendarDate, type CalendarMonth, getDateRangeOfMonth, listDates } from '@/domain/calendar';
import { useFormatter } from '@/i18n/use-formatter';
import type { ColorToken } from '@/theme/colors';

import type { MergedReports, ShiftTotals } from '../list/merge-reports';

interface MonthGridProps {
  month: CalendarMonth;
  today: CalendarDate;
  totalsByDate: MergedReports['totalsByDate'];
  isLoading: boolean;
  onSelect: (date: CalendarDate) => void;
}

interface DayCellProps extends Pick<MonthGridProps, 'today' | 'isLoading' | 'onSelect'> {
  date: CalendarDate;
  totals: ShiftTotals | undefined;
}

const DAYS_PER_WEEK = 7;
const SUNDAY_INDEX = 0;

/** Weeks start on Sunday. The first week is padded with `null`. */
function listWeeks(month: CalendarMonth): (CalendarDate | null)[][] {
  const monthRange = getDateRangeOfMonth(month);
  const padding = range(new Date(monthRange.startDate).getUTCDay()).map(() => null);
  return chunk([...padding, ...listDates(monthRange)], DAYS_PER_WEEK);
}

function getDayColor(date: CalendarDate, today: CalendarDate): ColorToken {
  if (date === today) return 'on-fill';
  if (date > today) return 'disabled';
  return new Date(date).getUTCDay() === SUNDAY_INDEX ? 'danger' : 'title';
}

function DayCell({ date, today, totals, isLoading, onSelect }: DayCellProps): ReactNode {
  const { t } = useTranslation('reports');
  const { formatWeekday, formatNumber } = useFormatter();
  const day = new Date(date).getUTCDate();
  const dayLabel = t('calendar.day', { weekday: formatWeekday(date), day });
  const figures = totals
    ? [`${formatNumber(totals.distanceKm)} km`, t('list.shiftCount', { count: totals.shiftCount })]
    : [];

  return (
    <Touchable
      aria-label={[dayLabel, ...figures].join(', ')}
      disabled={!totals}
      onPress={() => onSelect(date)}
      className="min-h-[52px] flex-1"
    >
      <View className={`m-0.5 grow items-center rounded-control py-0.5 ${totals ? 'bg-primary-soft' : ''}`}>
        <View
          className={`min-h-7 min-w-7 items-center justify-center rounded-full ${date === today ? 'bg-primary' : ''}`}
        >
          <Text weight={date === today ? 'bold' : 'medium'} color={getDayColor(date, today)} tabular>
            {day}
          </Text>
        </View>
        {totals && (
          <Text variant="micro" color="accent" tabular numberOfLines={1} adjustsFontSizeToFit>
            {formatNumber(totals.distanceKm)}
          </Text>
        )}
        {!totals && isLoading && date <= today && <Skeleton className="mt-1 h-2.5 w-6" />}
      </View>
    </Touchable>
  );
}

/** A month with the distance, in kilometres, under each day that has a shift. */
export function MonthGrid({ month, totalsByDate, ...cellProps }: MonthGridProps): ReactNode {
  const { weekdayInitials } = useFormatter();
  return (
    <View className="px-3 pb-2">
      <View aria-hidden className="flex-row pb-1">
        {weekdayInitials.map((initial, weekdayIndex) => (
          <Text
            key={weekdayIndex}
            variant="caption"
            color={weekdayIndex === SUNDAY_INDEX ? 'danger' : 'secondary'}
            className="flex-1 text-center"
          >
            {initial}
          </Text>
        ))}
      </View>
      {listWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {range(DAYS_PER_WEEK).map((weekdayIndex) => {
            const date = week[weekdayIndex];
            return date ? (
              <DayCell key={date} date={date} totals={totalsByDate[date]} {...cellProps} />
            ) : (
              <View key={weekdayIndex} className="flex-1" />
            );
          })}
        </View>
      ))}
    </View>
  );
}
