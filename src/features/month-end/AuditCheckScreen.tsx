import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditCheck } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { MonthSummaryBar } from '@/components/MonthSummaryBar';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { type CalendarMonth, getCalendarMonth } from '@/domain/calendar';
import { useToday } from '@/features/reports/use-today';
import { useFormatter } from '@/i18n/use-formatter';

import { FindingList } from './FindingList';
import { useAuditCheck } from './month-queries';

export function AuditCheckScreen({ route }: StaticScreenProps<{ month: CalendarMonth }>): ReactNode {
  const { t } = useTranslation('monthEnd');
  const { formatMonthName } = useFormatter();
  const currentMonth = getCalendarMonth(useToday());
  const [month, setMonth] = useState(route.params.month);
  const query = useAuditCheck(month);
  const { data: check } = query;

  function renderResult({ findings, shiftCount }: AuditCheck): ReactNode {
    const monthName = formatMonthName(month);
    if (findings.length > 0) return <FindingList key={month} findings={findings} onRefresh={query.refetch} />;
    if (shiftCount === 0) {
      return (
        <EmptyState
          icon="calendar-outline"
          title={t('noShifts', { month: monthName })}
          message={t('audit.emptyMessage')}
        />
      );
    }
    return (
      <EmptyState
        icon="shield-checkmark-outline"
        tone="success"
        title={t('audit.cleanTitle', { month: monthName })}
        message={t('audit.cleanMessage')}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t('audit.title')} />
      <MonthSummaryBar
        caption={check ? t('audit.shiftCount', { count: check.shiftCount }) : t('audit.findings')}
        value={check ? t('audit.findingCount', { count: check.findings.length }) : '–'}
        month={month}
        maxMonth={currentMonth}
        onChange={setMonth}
        className="mx-4 mb-1 mt-3"
      />
      <QueryBoundary query={query}>{renderResult}</QueryBoundary>
    </Screen>
  );
}
