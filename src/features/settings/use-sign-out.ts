import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/action';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { showErrorToast } from '@/components/overlay/toast';
import { countUnsentItems } from '@/database/unsent-items';
import { useServices } from '@/services/ServicesProvider';
import { useLocalQuery } from '@/services/use-local-query';

import { useHasShiftToEnd } from './use-has-shift-to-end';

/** The action sends a driver with an open shift to Today, and warns about unsent items. */
export function useSignOut(): Action {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const navigation = useNavigation();
  const { session } = useServices();
  const hasShiftToEnd = useHasShiftToEnd();
  const unsentCount = useLocalQuery(countUnsentItems);
  const signOutMutation = useMutation({ mutationFn: () => session.signOut(), onError: showErrorToast });

  async function offerToEndShift(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('openShiftTitle'),
      message: t('openShiftMessage'),
      confirmLabel: t('goToToday'),
    });
    if (isConfirmed) navigation.navigate('Tabs', { screen: 'Today' });
  }

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: unsentCount > 0 ? t('unsentTitle', { count: unsentCount }) : t('title'),
      message: unsentCount > 0 ? t('unsentMessage') : t('message'),
      confirmLabel: t('action'),
      destructive: true,
    });
    if (isConfirmed) signOutMutation.mutate();
  }

  return {
    label: t('action'),
    onPress: hasShiftToEnd ? offerToEndShift : confirmSignOut,
    loading: signOutMutation.isPending,
  };
}
