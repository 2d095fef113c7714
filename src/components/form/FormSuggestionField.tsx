import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { ChoiceChip } from '../ChoiceChip';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** A text field with chips that fill it in one tap. No suggestion is preselected. */
export function FormSuggestionField<Input extends FieldValues, Output>({
  control,
  name,
  suggestions,
  ...fieldProps
}: FormTextFieldProps<Input, Output> & { suggestions: string[] }): ReactNode {
  const { field } = useController({ control, name });

  function applySuggestion(suggestion: string): void {
    Keyboard.dismiss();
    field.onChange(suggestion);
  }

  return (
    <View className="gap-1">
      <FormTextField control={control} name={name} {...fieldProps} />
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
