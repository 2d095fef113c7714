import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/use-zod-form';
import { ScreenIntro } from '@/components/ScreenIntro';

import { emailRule } from './credential-rules';
import { EmailField } from './EmailField';
import { useResetCodeRequest } from './use-reset-code-request';

const emailSchema = z.object({ email: emailRule });

export function ForgotPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const requestResetCode = useResetCodeRequest();
  const form = useZodForm(emailSchema, { email: route.params.email });

  async function sendCode({ email }: z.output<typeof emailSchema>): Promise<void> {
    await requestResetCode(email);
    navigation.navigate('ResetPassword', { email });
  }

  return (
    <FormScreen
      title={t('resetPassword.title')}
      form={form}
      onSubmit={sendCode}
      submitLabel={t('forgotPassword.submit')}
      shouldConfirmDiscard={false}
    >
      <ScreenIntro title={t('forgotPassword.heading')} message={t('forgotPassword.message')} />
      <EmailField control={form.control} name="email" returnKeyType="done" />
    </FormScreen>
  );
}
