import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthSummaryBar } from '@/components/MonthSummaryBar';
import { getCalendarMonth, getDateRangeOfMonth } from '@/domain/calendar';
import { useFormatter } from '@/i18n/use-formatter';

import { getMonthRangeOfDate, isSameRange, type ReportFilterProps } from '../report-filter';
import { useToday } from '../use-today';
import type { ShiftTotals } from './merge-reports';

interface TotalsBarProps extends ReportFilterProps {
  /** `undefined` while unknown, which must not look like zero. */
  totals: ShiftTotals | undefined;
}

export function TotalsBar({ filter, onFilterChange, totals }: TotalsBarProps): ReactNode {
  const { t } = useTranslation('reports');
  const { formatDistance } = useFormatter();
  const today = useToday();
  const caption = totals ? t('list.shiftCount', { count: totals.shiftCount }) : t('distance');
  const isWholeMonth = isSameRange(filter, getMonthRangeOfDate(filter.startDate));

  return (
    <MonthSummaryBar
      caption={isWholeMonth ? caption : `${caption} · ${t('list.customRange')}`}
      value={totals ? formatDistance(totals.distanceKm) : '–'}
      month={getCalendarMonth(filter.startDate)}
      maxMonth={getCalendarMonth(today)}
      onChange={(month) => onFilterChange({ ...filter, ...getDateRangeOfMonth(month) })}
    />
  );
}
