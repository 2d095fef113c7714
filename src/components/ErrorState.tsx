import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/errors';
import { describeError } from '@/i18n/describe-error';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('retry'), icon: 'refresh', onPress: onRetry } as const;
  return getErrorCode(error) === 'network_unavailable' ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('loadState.offline')}
      message={describeError(error)}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('loadState.failed')}
      message={describeError(error)}
      action={action}
    />
  );
}
