import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { changePassword } from '@/api/generated';
import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/use-zod-form';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/overlay/toast';
import { currentPasswordRule, newPasswordRule } from '@/features/auth/credential-rules';
import { PasswordField } from '@/features/auth/PasswordField';
import { useServices } from '@/services/ServicesProvider';

const passwordChangeSchema = z.object({ currentPassword: currentPasswordRule, newPassword: newPasswordRule });

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'auth']);
  const navigation = useNavigation();
  const { api } = useServices();
  const form = useZodForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });

  async function savePassword(body: z.output<typeof passwordChangeSchema>): Promise<void> {
    await changePassword({ client: api, body });
    showToast({ title: t('auth:password.changed'), message: t('auth:password.otherPhonesSignedOut') });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('changePassword.title')}
      form={form}
      onSubmit={savePassword}
      errorFields={{ wrong_password: 'currentPassword' }}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('changePassword.currentLabel')}
        returnKeyType="next"
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('auth:password.newLabel')}
        isNew
        returnKeyType="done"
      />
      <Notice tone="neutral" title={t('changePassword.notice')} />
    </FormScreen>
  );
}
