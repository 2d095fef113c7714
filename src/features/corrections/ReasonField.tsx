import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSuggestionField } from '@/components/form/FormSuggestionField';
import type { FieldBinding } from '@/components/form/use-zod-form';

export type CommonReason =
  'forgot' | 'late' | 'wrongButton' | 'duplicate' | 'noSignal' | 'battery' | 'moreWork';

export function ReasonField<Input extends FieldValues, Output>({
  commonReasons,
  ...binding
}: FieldBinding<Input, Output> & { commonReasons: CommonReason[] }): ReactNode {
  const { t } = useTranslation('corrections');
  const suggestions = commonReasons.map((reason) => t(`reason.${reason}`));

  return (
    <FormSuggestionField
      {...binding}
      label={t('reason.label')}
      returnKeyType="done"
      suggestions={suggestions}
    />
  );
}
