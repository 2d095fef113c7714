import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { confirmDiscard } from './confirm-discard';
import { FormFields } from './FormFields';
import { FormFooter, type FormFooterOptions } from './FormFooter';
import { type FormSubmitOptions, useFormSubmit } from './use-form-submit';

/** Keeps the caret above the footer, with room for the field's error. */
const CARET_KEYBOARD_OFFSET = 128;

interface FormScreenProps<Input extends FieldValues, Output>
  extends FormSubmitOptions<Input, Output>, FormFooterOptions {
  title: string;
  headerTrailing?: ReactNode;
  /** Stays under the header while the fields scroll. */
  banner?: ReactNode;
  /** Pass false when the screen saves a draft, so that leaving it loses nothing. */
  shouldConfirmDiscard?: boolean;
  children: ReactNode;
}

/** A stack screen that is one form. `onSubmit` navigates away once it has saved. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  headerTrailing,
  banner,
  form,
  onSubmit,
  errorFields,
  shouldConfirmDiscard = true,
  children,
  ...footerOptions
}: FormScreenProps<Input, Output>): ReactNode {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const submission = useFormSubmit({ form, onSubmit, errorFields });

  usePreventRemove(shouldConfirmDiscard && submission.isDirty, async ({ data }) => {
    if (submission.isSubmitRunning() || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (
    <Screen>
      <StackHeader title={title} trailing={headerTrailing} />
      {banner}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={CARET_KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <FormFields scrollViewRef={scrollViewRef} submitCount={submission.submitCount}>
          {children}
        </FormFields>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <FormFooter submission={submission} {...footerOptions} />
      </KeyboardStickyView>
    </Screen>
  );
}
