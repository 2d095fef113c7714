import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/overlay/confirmation';
import type { CalendarDate } from '@/domain/calendar';
import type { RollCall } from '@/domain/roll-call';
import { needsReview } from '@/domain/roll-call-review';
import { useFormatter } from '@/i18n/use-formatter';

import { useConfirmRollCalls } from './roll-call-queries';

interface ConfirmDayButtonProps {
  date: CalendarDate;
  /** The listed roll-calls of `date`. */
  rollCalls: RollCall[];
}

/** Leaves out a flagged roll-call that has no review, so that it cannot be signed off unseen. */
export function ConfirmDayButton({ date, rollCalls }: ConfirmDayButtonProps): ReactNode {
  const { t } = useTranslation('rollCallReview');
  const { formatDay } = useFormatter();
  const { mutate, isPending } = useConfirmRollCalls();
  const rollCallIds = rollCalls
    .filter((rollCall) => !rollCall.confirmation && !needsReview(rollCall))
    .map(({ id }) => id);
  const count = rollCallIds.length;

  async function confirmDay(): Promise<void> {
    const isAccepted = await requestConfirmation({
      title: t('confirm.dayTitle', { count, day: formatDay(date) }),
      message: t(rollCalls.some(needsReview) ? 'confirm.dayMessageWithFlagged' : 'confirm.dayMessage'),
      confirmLabel: t('confirm.action'),
    });
    if (isAccepted) mutate(rollCallIds);
  }

  return (
    count > 0 && (
      <Button
        variant="text"
        size="small"
        label={t('confirm.day', { rollCallCount: count })}
        loading={isPending}
        onPress={confirmDay}
      />
    )
  );
}
