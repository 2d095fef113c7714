import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '../action';
import { FooterAction } from '../FooterAction';
import { Notice } from '../Notice';
import type { FormSubmission } from './use-form-submit';

export interface FormFooterOptions {
  /** Defaults to "Save". */
  submitLabel?: string;
  isDestructive?: boolean;
  secondaryAction?: Action;
}

interface FormFooterProps extends FormFooterOptions {
  submission: FormSubmission;
}

export function FormFooter({
  submission,
  submitLabel,
  isDestructive,
  secondaryAction,
}: FormFooterProps): ReactNode {
  const { t } = useTranslation();
  const { submit, isSubmitting, errorMessage } = submission;
  return (
    <FooterAction
      primary={{ label: submitLabel ?? t('save'), onPress: submit, loading: isSubmitting }}
      secondary={secondaryAction}
      isDestructive={isDestructive}
    >
      {errorMessage !== null && <Notice tone="danger" title={errorMessage} />}
    </FooterAction>
  );
}
