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
export function useSignOutAction(): Action {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { session } = useServices();
  const hasShiftToEnd = useHasShiftToEnd();
  const unsentCount = useLocalQuery(countUnsentItems);
  const signOutMutation = useMutation({ mutationFn: () => session.signOut(), onError: showErrorToast });

  async function offerToEndShift(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('openShift.title'),
      message: t('openShift.message'),
      confirmLabel: t('openShift.goToToday'),
    });
    if (isConfirmed) navigation.navigate('Tabs', { screen: 'Today' });
  }

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: unsentCount > 0 ? t('unsent.itemCount', { count: unsentCount }) : t('signOut.title'),
      message: unsentCount > 0 ? t('signOut.unsentMessage') : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      destructive: true,
    });
    if (isConfirmed) signOutMutation.mutate();
  }

  return {
    label: t('signOut.action'),
    onPress: hasShiftToEnd ? offerToEndShift : confirmSignOut,
    loading: signOutMutation.isPending,
  };
}
