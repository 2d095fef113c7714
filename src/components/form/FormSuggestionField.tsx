import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { ChoiceChip } from '../ChoiceChip';
import { TextField, type TextFieldProps } from './TextField';
import type { FieldBinding } from './use-zod-form';

type FormSuggestionFieldProps<Input extends FieldValues, Output> = FieldBinding<Input, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> & { suggestions: string[] };

/** A text field with chips that fill it in one tap. No suggestion is preselected. */
export function FormSuggestionField<Input extends FieldValues, Output>({
  control,
  name,
  suggestions,
  ...fieldProps
}: FormSuggestionFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });

  function applySuggestion(suggestion: string): void {
    Keyboard.dismiss();
    field.onChange(suggestion);
  }

  return (
    <View className="gap-1">
      <TextField
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        {...fieldProps}
      />
      {suggestions.length > 0 && (
        <View className="-mb-1.5 flex-row flex-wrap gap-x-2">
          {suggestions.map((suggestion) => (
            <ChoiceChip
              key={suggestion}
              label={suggestion}
              selected={suggestion === field.value}
              onPress={() => applySuggestion(suggestion)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
