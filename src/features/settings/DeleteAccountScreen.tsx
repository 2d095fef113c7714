import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { deleteMe } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/use-zod-form';
import { Notice } from '@/components/Notice';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { showToast } from '@/components/overlay/toast';
import { Screen } from '@/components/Screen';
import { ScreenIntro } from '@/components/ScreenIntro';
import { StackHeader } from '@/components/StackHeader';
import { countUnsentItems } from '@/database/unsent-items';
import { currentPasswordRule } from '@/features/auth/credential-rules';
import { PasswordField } from '@/features/auth/PasswordField';
import { useServices } from '@/services/ServicesProvider';
import { useSession } from '@/services/session-hooks';
import { useLocalQuery } from '@/services/use-local-query';

import { useHasShiftToEnd } from './use-has-shift-to-end';

const passwordSchema = z.object({ password: currentPasswordRule });

function OpenShiftState(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader title={t('deleteAccount.title')} />
      <EmptyState
        icon="flag-outline"
        tone="warning"
        title={t('openShift.title')}
        message={t('openShift.message')}
        action={{
          label: t('openShift.goToToday'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
        }}
      />
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const navigation = useNavigation();
  const { api, session } = useServices();
  const sessionState = useSession();
  const hasShiftToEnd = useHasShiftToEnd();
  const unsentCount = useLocalQuery(countUnsentItems);
  const form = useZodForm(passwordSchema, { password: '' });

  async function deleteAccount(body: z.output<typeof passwordSchema>): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deleteAccount.confirmTitle'),
      message: t(unsentCount > 0 ? 'deleteAccount.confirmUnsentMessage' : 'deleteAccount.confirmMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await deleteMe({ client: api, body });
    await session.deleteLocalAccount();
    showToast({ title: t('deleteAccount.deleted') });
  }

  if (hasShiftToEnd) return <OpenShiftState />;
  return (
    <FormScreen
      title={t('deleteAccount.title')}
      form={form}
      onSubmit={deleteAccount}
      submitLabel={t('deleteAccount.submit')}
      isDestructive
      shouldConfirmDiscard={false}
      errorFields={{ wrong_password: 'password' }}
    >
      <ScreenIntro title={t('deleteAccount.heading')} message={t('deleteAccount.message')} />
      {'company' in sessionState && (
        <Notice
          tone="primary"
          icon="archive-outline"
          title={t('deleteAccount.recordsKept', { company: sessionState.company.name })}
          message={t('deleteAccount.recordsKeptMessage')}
        />
      )}
      {unsentCount > 0 && (
        <Notice
          tone="danger"
          title={t('unsent.itemCount', { count: unsentCount })}
          message={t('deleteAccount.unsentMessage')}
          onPress={() => navigation.navigate('UnsentItems')}
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth:password.label')}
        hint={t('deleteAccount.passwordHint')}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
