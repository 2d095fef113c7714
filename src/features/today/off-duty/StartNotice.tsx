import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';

import { AlcoholBlockNotice } from './AlcoholBlockNotice';
import type { OffDutyState } from './off-duty-state';

/** Explains why a check that the driver already made does not allow a start. */
export function StartNotice({ state }: { state: OffDutyState }): ReactNode {
  const { alcoholBlock, retestReview, hasExpiredCheck } = state;
  const { t } = useTranslation('today');

  if (alcoholBlock) return <AlcoholBlockNotice {...alcoholBlock} />;
  if (retestReview) {
    const message = t('alcoholBlock.retestMessage', { name: retestReview.reviewedByName });
    return <Notice tone="primary" title={t('alcoholBlock.retestTitle')} message={message} />;
  }
  return (
    hasExpiredCheck && (
      <Notice tone="warning" title={t('checks.expiredTitle')} message={t('checks.expiredMessage')} />
    )
  );
}
