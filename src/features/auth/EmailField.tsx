import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import type { TextFieldProps } from '@/components/form/TextField';
import type { FieldBinding } from '@/components/form/use-zod-form';

export function EmailField<Input extends FieldValues, Output>(
  props: FieldBinding<Input, Output> & Partial<TextFieldProps>,
): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('email.label')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
