import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { isRecordSent } from '@/database/unsent-items';
import type { AlcoholBlock } from '@/domain/start-checks';
import { useFormatter } from '@/i18n/use-formatter';
import { useLocalQuery } from '@/services/use-local-query';

export function AlcoholBlockNotice({ rollCall, expiresAt }: AlcoholBlock): ReactNode {
  const { t } = useTranslation('today', { keyPrefix: 'alcoholBlock' });
  const { formatDateTime } = useFormatter();
  const isSent = useLocalQuery(isRecordSent, rollCall.id);
  const cause = t('message', { expiry: formatDateTime(expiresAt) });

  return <Notice tone="danger" title={t('title')} message={`${cause}\n${t(isSent ? 'sent' : 'unsent')}`} />;
}
