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
import type { ReportFilter } from '@/features/reports/report-filter';
import { useFormatter } from '@/i18n/use-formatter';
import { invalidateReports } from '@/services/report-queries';
import { useServices } from '@/services/ServicesProvider';

import { useConfirmRollCalls } from './roll-call-queries';

interface ConfirmDayButtonProps {
  date: CalendarDate;
  filter: ReportFilter;
  /** The loaded roll-calls of `date`. */
  rollCalls: RollCall[];
  /** The next page can have more roll-calls of `date`. */
  isPartial: boolean;
}

/** Omits a flagged roll-call that has no review, so that a manager cannot confirm it without reading it. */
function listConfirmableIds(rollCalls: RollCall[]): string[] {
  return rollCalls.filter((rollCall) => !rollCall.confirmation && !needsReview(rollCall)).map(({ id }) => id);
}

export function ConfirmDayButton({ date, filter, rollCalls, isPartial }: ConfirmDayButtonProps): ReactNode {
  const { t } = useTranslation('rollCallReview');
  const { formatDay } = useFormatter();
  const { api, queryClient } = useServices();
  const confirmation = useConfirmRollCalls();
  const wholeDayRequest = useMutation({
    mutationFn: () =>
      fetchAllPages(listRollCalls, { client: api, query: { ...filter, startDate: date, endDate: date } }),
  });
  const rollCallCount = listConfirmableIds(rollCalls).length;

  async function confirmDay(): Promise<void> {
    const dayRollCalls = isPartial ? await wholeDayRequest.mutateAsync() : rollCalls;
    const rollCallIds = listConfirmableIds(dayRollCalls);
    // Another manager can have confirmed the day since the list was loaded.
    if (rollCallIds.length === 0) return invalidateReports(queryClient);

    const isAccepted = await requestConfirmation({
      title: t('confirm.dayTitle', { count: rollCallIds.length, day: formatDay(date) }),
      message: t(dayRollCalls.some(needsReview) ? 'confirm.dayMessageWithFlagged' : 'confirm.dayMessage'),
      confirmLabel: t('confirm.action'),
    });
    if (isAccepted) confirmation.mutate(rollCallIds);
  }

  return (
    rollCallCount > 0 && (
      <Button
        variant="text"
        size="small"
        label={isPartial ? t('confirm.action') : t('confirm.day', { rollCallCount })}
        loading={wholeDayRequest.isPending || confirmation.isPending}
        onPress={() => confirmDay().catch(showErrorToast)}
      />
    )
  );
}
