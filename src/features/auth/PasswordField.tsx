import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import type { TextFieldProps } from '@/components/form/TextField';
import type { FieldBinding } from '@/components/form/use-zod-form';

import { MIN_PASSWORD_LENGTH } from './credential-rules';

interface PasswordFieldProps extends TextFieldProps {
  /** States the length rule, and lets a password manager suggest a password. */
  isNew?: boolean;
}

export function PasswordField<Input extends FieldValues, Output>({
  isNew,
  ...fieldProps
}: FieldBinding<Input, Output> & PasswordFieldProps): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      isPassword
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('password.hint', { minLength: MIN_PASSWORD_LENGTH }) : undefined}
      {...fieldProps}
    />
  );
}
