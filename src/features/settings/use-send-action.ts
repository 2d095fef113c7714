import { useMutation } from '@tanstack/react-query';

import type { Action } from '@/components/action';
import { showErrorToast } from '@/components/overlay/toast';
import { useServices } from '@/services/ServicesProvider';

/** The action sends all waiting and failed items, in their original order. */
export function useSendAction(label: string): Action {
  const { sync } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => sync.retryFailedItems(),
    onError: showErrorToast,
  });
  return { label, onPress: mutate, loading: isPending };
}
