import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { useServices } from '@/services/ServicesProvider';
import { useMembership } from '@/services/session-hooks';
import { useSyncStatus } from '@/services/status-hooks';

import { DownloadErrorState } from './DownloadErrorState';

export function NoVehicles({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation('vehicles');
  const { sync } = useServices();
  const isManager = useMembership().member.role === 'manager';
  const { errorCode, isSyncing } = useSyncStatus();

  if (errorCode) return <DownloadErrorState errorCode={errorCode} />;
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
