import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { addCalendarMonths, getCalendarDate, getCalendarMonth, getDateRangeOfMonth } from '@/domain/calendar';
import { useFormatter } from '@/i18n/use-formatter';
import { useMembership } from '@/services/session-hooks';

import type { ReportFilterProps } from '../report-filter';

export function EmptyReportList({ filter, onFilterChange }: ReportFilterProps): ReactNode {
  const { t } = useTranslation('reports');
  const { formatMonthName } = useFormatter();
  const { member, company } = useMembership();
  const { driverId, vehicleId, ...range } = filter;

  if (driverId || vehicleId) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('empty.noMatch')}
        action={{ label: t('empty.clearFilters'), onPress: () => onFilterChange(range) }}
      />
    );
  }

  const previousMonth = addCalendarMonths(getCalendarMonth(filter.startDate), -1);
  const firstMonth = getCalendarMonth(getCalendarDate(company.createdAt, company.timeZone));
  const previousMonthAction = {
    label: t('empty.showMonth', { month: formatMonthName(previousMonth) }),
    onPress: () => onFilterChange(getDateRangeOfMonth(previousMonth)),
  };
  return (
    <EmptyState
      icon="document-text-outline"
      title={t('empty.title')}
      message={t(`empty.${member.role}`)}
      action={previousMonth >= firstMonth ? previousMonthAction : undefined}
    />
  );
}
