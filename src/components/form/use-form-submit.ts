import { useRef, useState } from 'react';
import { type FieldPath, type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { type AppErrorCode, getErrorCode } from '@/errors';
import { describeErrorCode } from '@/i18n/describe-error';
import { usePlatform } from '@/platform/PlatformProvider';

export interface FormSubmitOptions<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Receives valid values. An error that it throws is shown, and the input is kept. */
  onSubmit: (values: Output) => unknown;
  /** The field beside which each error code is shown. Other codes are shown above the submit button. */
  errorFields?: Partial<Record<AppErrorCode, NoInfer<FieldPath<Input>>>>;
}

export interface FormSubmission {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** Unlike `isSubmitting`, this is current before the next render. */
  isSubmitRunning: () => boolean;
  submitCount: number;
  isDirty: boolean;
  errorMessage: string | null;
  clearErrors: () => void;
}

export function useFormSubmit<Input extends FieldValues, Output>({
  form,
  onSubmit,
  errorFields,
}: FormSubmitOptions<Input, Output>): FormSubmission {
  const { crashReporter } = usePlatform();
  const { isSubmitting, submitCount, isDirty } = useFormState({ control: form.control });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isRunningRef = useRef(false);

  function showError(error: unknown): void {
    const code = getErrorCode(error);
    if (code === 'unexpected_error') crashReporter.reportError(error);
    const fieldName = errorFields?.[code];
    const message = describeErrorCode(code);
    if (fieldName) {
      form.setError(fieldName, { message });
    } else {
      setErrorMessage(message);
      AccessibilityInfo.announceForAccessibility(message);
    }
  }

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      showError(error);
    }
  }

  async function submit(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    Keyboard.dismiss();
    setErrorMessage(null);
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isRunningRef.current = false;
    }
  }

  function clearErrors(): void {
    form.clearErrors();
    setErrorMessage(null);
  }

  return {
    submit,
    isSubmitting,
    isSubmitRunning: () => isRunningRef.current,
    submitCount,
    isDirty,
    errorMessage,
    clearErrors,
  };
}
