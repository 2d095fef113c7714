import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useSession } from '@/services/session-hooks';

export function SessionExpiredNotice(): ReactNode {
  const { t } = useTranslation('auth');
  const session = useSession();
  if (session.status !== 'signedOut' || session.reason !== 'expired') return null;
  return session.isShiftRecording ? (
    <Notice
      tone="warning"
      icon="navigate"
      title={t('expired.recordingTitle')}
      message={t('expired.recordingMessage')}
    />
  ) : (
    <Notice tone="primary" title={t('expired.title')} message={t('expired.message')} />
  );
}
