import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { confirmPasswordReset } from '@/api/generated';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { ScreenIntro } from '@/components/ScreenIntro';
import { i18n } from '@/i18n/i18n';
import { useServices } from '@/services/ServicesProvider';

import { createCodeRule, newPasswordRule } from './credential-rules';
import { PasswordField } from './PasswordField';
import { useResetCodeRequest } from './use-reset-code-request';

const passwordResetSchema = z.object({
  code: createCodeRule(/^\d{6}$/, () => i18n.t('auth:resetPassword.codeInvalid')),
  newPassword: newPasswordRule,
});

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { api, session } = useServices();
  const form = useZodForm(passwordResetSchema, { code: '', newPassword: '' });
  const resendMutation = useMutation({
    mutationFn: useResetCodeRequest(),
    onSuccess: () => showToast({ title: t('resetPassword.codeResent') }),
    onError: showErrorToast,
  });

  async function resetPassword(values: z.output<typeof passwordResetSchema>): Promise<void> {
    const { data } = await confirmPasswordReset({ client: api, body: { email, ...values } });
    showToast({ title: t('password.changed'), message: t('password.otherPhonesSignedOut') });
    await session.signInWithToken(data.token);
  }

  return (
    <FormScreen
      title={t('resetPassword.title')}
      form={form}
      onSubmit={resetPassword}
      submitLabel={t('resetPassword.submit')}
      errorFields={{ invalid_reset_code: 'code' }}
    >
      <ScreenIntro title={t('resetPassword.heading')} message={t('resetPassword.message', { email })} />
      <FormTextField
        control={form.control}
        name="code"
        label={t('resetPassword.codeLabel')}
        variant="code"
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="next"
        autoFocus
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('password.newLabel')}
        isNew
        returnKeyType="done"
      />
      <Button
        variant="text"
        size="small"
        label={t('resetPassword.resend')}
        loading={resendMutation.isPending}
        onPress={() => resendMutation.mutate(email)}
        className="self-start"
      />
    </FormScreen>
  );
}
