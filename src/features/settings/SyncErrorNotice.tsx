import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { describeErrorCode } from '@/i18n/describe-error';
import { useSyncStatus } from '@/services/status-hooks';

/** Says why the last attempt to send failed, if it did. */
export function SyncErrorNotice({ className }: { className: string }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { errorCode } = useSyncStatus();
  if (errorCode === null) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={
        errorCode === 'network_unavailable' ? t('common:loadState.offline') : describeErrorCode(errorCode)
      }
      message={t('unsent.keptOnPhone')}
      className={className}
    />
  );
}
