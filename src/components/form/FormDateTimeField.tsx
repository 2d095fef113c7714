import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';
import type { FieldBinding } from './use-zod-form';

export function FormDateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FieldBinding<Input, Output> & Omit<DateTimeFieldProps, 'value' | 'onChange' | 'error'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
