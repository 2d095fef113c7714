import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/services/session-hooks';

import { CredentialsForm } from './CredentialsForm';
import { HeroScreen } from './HeroScreen';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'introduction' });
  const session = useSession();
  // A small phone has room for either the summary or `SessionExpiredNotice`.
  const isExpired = session.status === 'signedOut' && session.reason === 'expired';
  return (
    <HeroScreen headline={t('headline')} summary={isExpired ? undefined : t('summary')}>
      <CredentialsForm />
    </HeroScreen>
  );
}
