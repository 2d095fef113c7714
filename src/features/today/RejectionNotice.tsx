import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { findShiftRejection } from '@/database/unsent-items';
import { useSendAction } from '@/features/settings/use-send-action';
import { describeErrorCode } from '@/i18n/describe-error';
import { useLocalQuery } from '@/services/use-local-query';

export function RejectionNotice({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const retryAction = useSendAction(t('common:retry'));
  const errorCode = useLocalQuery(findShiftRejection, shiftId);

  if (errorCode === null) return null;
  return (
    <Notice
      tone="danger"
      title={t('rejection.title')}
      message={t('rejection.message', { cause: describeErrorCode(errorCode) })}
      action={{ ...retryAction, icon: 'refresh' }}
    />
  );
}
