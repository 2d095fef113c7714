import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import type { RollCall } from '@/domain/roll-call';
import { FilterBar } from '@/features/reports/filters/FilterBar';
import { DayGroupedList } from '@/features/reports/list/DayGroupedList';
import type { ReportFilterProps } from '@/features/reports/report-filter';

import { ConfirmDayButton } from './ConfirmDayButton';
import { useRollCalls } from './roll-call-queries';
import { RollCallRow } from './RollCallRow';

interface SelectionProps {
  onSelect: (rollCall: RollCall) => void;
}

/** Flagged roll-calls of any date that have no review. */
export function UnreviewedRollCalls({
  onSelect,
  onShowAll,
}: SelectionProps & { onShowAll: () => void }): ReactNode {
  const { t } = useTranslation('rollCallReview');
  const query = useRollCalls({ needsReview: true });

  return (
    <DayGroupedList
      items={query.data ?? []}
      query={query}
      emptyState={
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t('empty.reviewed')}
          message={t('empty.reviewedMessage')}
          action={{ label: t('empty.showAll'), onPress: onShowAll }}
        />
      }
      renderItem={(rollCall) => <RollCallRow rollCall={rollCall} onPress={() => onSelect(rollCall)} />}
    />
  );
}

export function FilteredRollCalls({
  onSelect,
  ...filterProps
}: SelectionProps & ReportFilterProps): ReactNode {
  const { t } = useTranslation('rollCallReview');
  const query = useRollCalls(filterProps.filter);
  const rollCalls = query.data ?? [];

  return (
    <DayGroupedList
      items={rollCalls}
      query={query}
      header={<FilterBar {...filterProps} />}
      emptyState={<EmptyState icon="people-outline" title={t('empty.title')} message={t('empty.message')} />}
      renderDayTrailing={(date) => (
        <ConfirmDayButton
          key={date}
          date={date}
          filter={filterProps.filter}
          rollCalls={rollCalls.filter((rollCall) => rollCall.date === date)}
          isPartial={query.hasNextPage && rollCalls.at(-1)?.date === date}
        />
      )}
      renderItem={(rollCall) => <RollCallRow rollCall={rollCall} onPress={() => onSelect(rollCall)} />}
    />
  );
}
