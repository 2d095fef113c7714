import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { showErrorToast } from '@/components/overlay/toast';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { TabHeader } from '@/components/TabHeader';
import { countUnsentItems } from '@/database/unsent-items';
import { useServices } from '@/services/ServicesProvider';
import { useSession } from '@/services/session-hooks';
import { useLocalQuery } from '@/services/use-local-query';

import { AccountFooter } from './AccountFooter';

export function DeactivatedScreen(): ReactNode {
  const { t } = useTranslation(['onboarding', 'settings']);
  const navigation = useNavigation();
  const { session } = useServices();
  const sessionState = useSession();
  const unsentCount = useLocalQuery(countUnsentItems);
  const refreshMutation = useMutation({
    mutationFn: () => session.refreshAccount(),
    onError: showErrorToast,
  });
  if (sessionState.status !== 'deactivated') return null;

  const { company } = sessionState;
  const subject = company.active ? 'member' : 'company';
  return (
    <Screen>
      <TabHeader title={company.name} />
      <ScreenScrollView hasBottomInset>
        {unsentCount > 0 && (
          <Notice
            tone="warning"
            icon="cloud-upload-outline"
            title={t('settings:unsent.itemCount', { count: unsentCount })}
            message={t('deactivated.unsentMessage')}
            onPress={() => navigation.navigate('UnsentItems')}
            className="mx-4 mt-4"
          />
        )}
        <EmptyState
          icon="lock-closed-outline"
          tone="warning"
          title={t(`deactivated.${subject}.title`)}
          message={t(`deactivated.${subject}.message`)}
          action={{
            label: t('deactivated.checkAgain'),
            icon: 'refresh',
            loading: refreshMutation.isPending,
            onPress: refreshMutation.mutate,
          }}
        />
        {refreshMutation.isSuccess && (
          <Notice tone="neutral" title={t('deactivated.unchanged')} className="mx-4 mb-2" />
        )}
        <Notice
          tone="neutral"
          title={t('deactivated.newEmployer')}
          message={t('deactivated.newEmployerMessage')}
          className="mx-4 mb-2"
        />
        <AccountFooter />
      </ScreenScrollView>
    </Screen>
  );
}
