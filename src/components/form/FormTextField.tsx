import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';
import type { FieldBinding } from './use-zod-form';

export type FormTextFieldProps<Input extends FieldValues, Output> = FieldBinding<Input, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>;

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
