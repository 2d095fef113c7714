import { type ComponentRef, type ReactNode, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ScrollView } from 'react-native';

import { confirmDiscard } from './confirm-discard';
import { FormFields } from './FormFields';
import { FormFooter, type FormFooterOptions } from './FormFooter';
import { type FormSubmitOptions, useFormSubmit } from './use-form-submit';
import { useScrollToFocusedInput } from './use-scroll-to-focused-input';
import { Sheet } from '../overlay/Sheet';

interface FormSheetProps<Input extends FieldValues, Output>
  extends FormSubmitOptions<Input, Output>, FormFooterOptions {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a bottom sheet. `onSubmit` closes the sheet once it has saved. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  form,
  onSubmit,
  errorFields,
  onClose,
  children,
  ...footerOptions
}: FormSheetProps<Input, Output>): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const submission = useFormSubmit({ form, onSubmit, errorFields });
  useScrollToFocusedInput(scrollViewRef);

  async function requestClose(): Promise<void> {
    // Closing during a save would hide its failure.
    if (submission.isSubmitRunning()) return;
    if (!submission.isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      isScrollable={false}
      footer={<FormFooter submission={submission} {...footerOptions} />}
    >
      <ScrollView ref={scrollViewRef} alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
        <FormFields scrollViewRef={scrollViewRef} submitCount={submission.submitCount}>
          {children}
        </FormFields>
      </ScrollView>
    </Sheet>
  );
}
