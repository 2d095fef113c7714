import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listRollCalls } from '@/api/generated';
import { fetchAllPages } from '@/api/paging';
import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { showErrorToast } from '@/components/overlay/toast';
import type { CalendarDate } from '@/domain/calendar';
import type { RollCall } from '@/domain/roll-call';
import { needsReview } from '@/domain/roll-call-review';
import { getSingleDateRange, type ReportFilter } from '@/features/reports/report-filter';
import { useFormatter } from '@/i18n/use-formatter';
import { invalidateReports } from '@/services/report-queries';
import { useServices } from '@/services/ServicesProvider';

import { canConfirm, useConfirmRollCalls } from './confirm-roll-calls';

interface ConfirmDayButtonProps {
  date: CalendarDate;
  filter: ReportFilter;
  /** The loaded roll-calls of `date`. */
  rollCalls: RollCall[];
  /** The next page can have more roll-calls of `date`. */
  isPartial: boolean;
}

export function ConfirmDayButton({ date, filter, rollCalls, isPartial }: ConfirmDayButtonProps): ReactNode {
  const { t } = useTranslation('rollCallReview');
  const { formatDay } = useFormatter();
  const { api, queryClient } = useServices();
  const confirmMutation = useConfirmRollCalls();
  const wholeDayRequest = useMutation({
    mutationFn: () =>
      fetchAllPages(listRollCalls, { client: api, query: { ...filter, ...getSingleDateRange(date) } }),
  });
  const rollCallCount = rollCalls.filter(canConfirm).length;

  async function confirmDay(): Promise<void> {
    const dayRollCalls = isPartial ? await wholeDayRequest.mutateAsync() : rollCalls;
    const rollCallIds = dayRollCalls.filter(canConfirm).map(({ id }) => id);
    // Another manager can have confirmed the day since the list was loaded.
    if (rollCallIds.length === 0) return invalidateReports(queryClient);

    const isAccepted = await requestConfirmation({
      title: t('confirm.dayTitle', { count: rollCallIds.length, day: formatDay(date) }),
      message: t(dayRollCalls.some(needsReview) ? 'confirm.consequenceWithFlagged' : 'confirm.consequence'),
      confirmLabel: t('confirm.action'),
    });
    if (isAccepted) confirmMutation.mutate(rollCallIds);
  }

  return (
    rollCallCount > 0 && (
      <Button
        variant="text"
        size="small"
        icon="checkmark-done"
        label={isPartial ? t('confirm.wholeDay') : t('confirm.day', { count: rollCallCount })}
        loading={wholeDayRequest.isPending || confirmMutation.isPending}
        onPress={() => confirmDay().catch(showErrorToast)}
      />
    )
  );
}
