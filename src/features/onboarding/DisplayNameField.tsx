import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { requiredText } from '@/components/form/field-rules';
import { FormTextField } from '@/components/form/FormTextField';
import type { FieldBinding } from '@/components/form/use-zod-form';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { i18n } from '@/i18n/i18n';

export const displayNameRule = requiredText(INPUT_LIMITS.nameLength, () =>
  i18n.t('onboarding:displayName.required'),
);

export function DisplayNameField<Input extends FieldValues, Output>(
  props: FieldBinding<Input, Output> & { autoFocus?: boolean },
): ReactNode {
  const { t } = useTranslation('onboarding');
  return (
    <FormTextField
      label={t('displayName.label')}
      hint={t('displayName.hint')}
      autoComplete="name"
      autoCapitalize="words"
      returnKeyType="done"
      {...props}
    />
  );
}
