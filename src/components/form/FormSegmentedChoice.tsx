import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type ChoiceValue, SegmentedChoice, type SegmentedChoiceProps } from './SegmentedChoice';
import type { FieldBinding } from './use-zod-form';

export function FormSegmentedChoice<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FieldBinding<Input, Output> &
  Omit<SegmentedChoiceProps<ChoiceValue>, 'value' | 'onChange' | 'error'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SegmentedChoice
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
