import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { confirmRollCalls } from '@/api/generated';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import type { RollCall } from '@/domain/roll-call';
import { needsReview } from '@/domain/roll-call-review';
import { useServices } from '@/services/ServicesProvider';

import { applySavedRollCalls } from './roll-call-queries';

/** A flagged roll-call needs its review first, so that a manager cannot confirm it without reading it. */
export function canConfirm(rollCall: RollCall): boolean {
  return !rollCall.confirmation && !needsReview(rollCall);
}

export function useConfirmRollCalls(): UseMutationResult<RollCall[], unknown, string[]> {
  const { t } = useTranslation('rollCallReview');
  const services = useServices();
  return useMutation({
    mutationFn: async (rollCallIds) =>
      (await confirmRollCalls({ client: services.api, body: { rollCallIds } })).data,
    onSuccess: async (rollCalls) => {
      await applySavedRollCalls(services, rollCalls);
      showToast({ title: t('confirm.done', { count: rollCalls.length }) });
    },
    onError: showErrorToast,
  });
}
