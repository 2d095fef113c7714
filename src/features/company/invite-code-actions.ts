import { useTranslation } from 'react-i18next';

import { regenerateInviteCode } from '@/api/generated';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { i18n } from '@/i18n/i18n';
import type { AppServices } from '@/services/app-services';
import { useServices } from '@/services/ServicesProvider';
import { useMembership } from '@/services/session-hooks';

export function useShareInviteCode(): () => void {
  const { t } = useTranslation('company');
  const { shareSheet } = useServices();
  const { company } = useMembership();
  const text = t('invite.shareText', {
    company: company.name,
    code: company.inviteCode,
    lng: company.language,
  });

  return () => void shareSheet.shareText(text).catch(showErrorToast);
}

export async function offerNewInviteCode({ api, session }: AppServices, message: string): Promise<void> {
  const t = i18n.getFixedT(null, 'company', 'invite.regenerate');
  const confirmation = { title: t('title'), message, confirmLabel: t('confirm'), cancelLabel: t('cancel') };
  if (!(await requestConfirmation(confirmation))) return;

  const { data: company } = await regenerateInviteCode({ client: api });
  session.storeCompany(company);
  showToast({ title: t('done', { code: company.inviteCode }) });
}
