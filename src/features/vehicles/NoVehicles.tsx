import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListSkeleton } from '@/components/Skeleton';
import { hasDownloadedLists } from '@/database/company-lists';
import { AppError } from '@/errors';
import { useServices } from '@/services/ServicesProvider';
import { useMembership } from '@/services/session-hooks';
import { useSyncStatus } from '@/services/status-hooks';
import { useLocalQuery } from '@/services/use-local-query';

/** Tells a list that is loading, failed to load and really empty apart. */
export function NoVehicles({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation('vehicles');
  const { sync } = useServices();
  const isManager = useMembership().member.role === 'manager';
  const isDownloaded = useLocalQuery(hasDownloadedLists);
  const { errorCode, isSyncing } = useSyncStatus();

  if (errorCode) {
    return (
      <ErrorState error={new AppError(errorCode, 'The vehicle download failed')} onRetry={sync.synchronize} />
    );
  }
  if (!isDownloaded) return <ListSkeleton />;
  return (
    <EmptyState
      icon="bus-outline"
      title={t('emptyTitle')}
      message={t(isManager ? 'emptyManager' : 'emptyDriver')}
      action={
        isManager
          ? { label: t('add'), icon: 'add', onPress: onAdd }
          : { label: t('refresh'), icon: 'refresh', loading: isSyncing, onPress: sync.synchronize }
      }
    />
  );
}
