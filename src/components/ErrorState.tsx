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
  const isOffline = getErrorCode(error) === 'network_unavailable';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={t(isOffline ? 'loadState.offline' : 'loadState.failed')}
      message={describeError(error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
