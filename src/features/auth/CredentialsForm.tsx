import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { useFormSubmit } from '@/components/form/use-form-submit';
import { useZodForm } from '@/components/form/use-zod-form';
import { Notice } from '@/components/Notice';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { useServices } from '@/services/ServicesProvider';
import { useSession } from '@/services/session-hooks';

import { currentPasswordRule, emailRule, newPasswordRule } from './credential-rules';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { SessionExpiredNotice } from './SessionExpiredNotice';

const MODES = ['signIn', 'signUp'] as const;
type Mode = (typeof MODES)[number];

const schemasByMode = {
  signIn: z.object({ email: emailRule, password: currentPasswordRule }),
  signUp: z.object({ email: emailRule, password: newPasswordRule }),
};

export function CredentialsForm(): ReactNode {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { session } = useServices();
  const sessionState = useSession();
  const [mode, setMode] = useState<Mode>('signIn');
  const lastEmail = sessionState.status === 'signedOut' ? sessionState.email : null;
  const form = useZodForm(schemasByMode[mode], { email: lastEmail ?? '', password: '' });
  const { submit, isSubmitting, errorMessage, clearErrors } = useFormSubmit({
    form,
    onSubmit: (credentials) =>
      mode === 'signIn' ? session.signIn(credentials) : session.signUp(credentials),
    errorFields: { email_taken: 'email', invalid_credentials: 'password' },
  });

  function changeMode(newMode: Mode): void {
    clearErrors();
    setMode(newMode);
  }

  return (
    <View className="gap-4 px-4 pb-4 pt-2">
      <UnderlineTabs
        tabs={MODES.map((value) => ({ value, label: t(`${value}.tab`) }))}
        value={mode}
        onChange={changeMode}
      />
      <SessionExpiredNotice />
      <EmailField control={form.control} name="email" variant="underlined" returnKeyType="next" />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password.label')}
        variant="underlined"
        isNew={mode === 'signUp'}
        returnKeyType="go"
        onSubmitEditing={submit}
        // Gives both modes the same height, so that the tabs do not move when pressed.
        className={mode === 'signUp' ? 'mb-2' : undefined}
      />
      {mode === 'signIn' && (
        <Button
          variant="text"
          size="small"
          label={t('forgotPassword.link')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
          className="-my-4 self-end"
        />
      )}
      {errorMessage !== null && <Notice tone="danger" title={errorMessage} />}
      <Button label={t(`${mode}.submit`)} loading={isSubmitting} onPress={submit} />
    </View>
  );
}
