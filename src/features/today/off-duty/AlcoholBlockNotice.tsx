import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { isRecordSent } from '@/database/unsent-items';
import { formatAlcoholReading } from '@/domain/roll-call';
import type { AlcoholBlock } from '@/domain/start-checks';
import { useFormatter } from '@/i18n/use-formatter';
import { useLocalQuery } from '@/services/use-local-query';

export function AlcoholBlockNotice({ rollCall, expiresAt }: AlcoholBlock): ReactNode {
  const { t } = useTranslation('today', { keyPrefix: 'alcoholBlock' });
  const { formatDateTime, formatTime } = useFormatter();
  const isSent = useLocalQuery(isRecordSent, rollCall.id);
  const cause = t('message', {
    reading: formatAlcoholReading(rollCall.alcoholMgL),
    time: formatTime(rollCall.at),
    expiry: formatDateTime(expiresAt),
  });

  return <Notice tone="danger" title={t('title')} message={`${cause}\n${t(isSent ? 'sent' : 'unsent')}`} />;
}
