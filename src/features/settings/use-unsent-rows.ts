import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/action';
import { showErrorToast } from '@/components/overlay/toast';
import { getUnsentItems } from '@/database/unsent-items';
import { useServices } from '@/services/ServicesProvider';
import { useLocalQuery } from '@/services/use-local-query';

import { buildUnsentRows, type UnsentRow } from './unsent-rows';

export function useUnsentRows(): { rows: UnsentRow[]; sendAction: Action } {
  const { t } = useTranslation('settings');
  const { sync } = useServices();
  const unsentItems = useLocalQuery(getUnsentItems);
  const rows = useMemo(() => buildUnsentRows(unsentItems), [unsentItems]);
  const { mutate, isPending } = useMutation({
    mutationFn: () => sync.retryFailedItems(),
    onError: showErrorToast,
  });
  return { rows, sendAction: { label: t('unsent.sendNow'), onPress: mutate, loading: isPending } };
}
