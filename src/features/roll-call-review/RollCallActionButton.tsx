import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/overlay/confirmation';
import type { RollCall } from '@/domain/roll-call';
import { needsReview } from '@/domain/roll-call-review';

import { canConfirm, useConfirmRollCalls } from './confirm-roll-calls';
import { ReviewFormSheet } from './ReviewFormSheet';

/** The manager's next action on a roll-call whose answers are on screen: Review if flagged, then Confirm. */
export function RollCallActionButton({ rollCall }: { rollCall: RollCall }): ReactNode {
  const { t } = useTranslation('rollCallReview');
  const confirmMutation = useConfirmRollCalls();
  const [isReviewing, setIsReviewing] = useState(false);
  const closeReview = (): void => setIsReviewing(false);

  async function confirmRollCall(): Promise<void> {
    const isAccepted = await requestConfirmation({
      title: t('confirm.title'),
      message: t('confirm.consequence'),
      confirmLabel: t('confirm.action'),
    });
    if (isAccepted) confirmMutation.mutate([rollCall.id]);
  }

  return (
    <>
      {needsReview(rollCall) && (
        <Button variant="tonal" label={t('review.action')} onPress={() => setIsReviewing(true)} />
      )}
      {canConfirm(rollCall) && (
        <Button
          variant="tonal"
          label={t('confirm.action')}
          loading={confirmMutation.isPending}
          onPress={confirmRollCall}
        />
      )}
      {isReviewing && <ReviewFormSheet rollCall={rollCall} onSaved={closeReview} onClose={closeReview} />}
    </>
  );
}
