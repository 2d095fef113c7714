import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { showErrorToast } from '@/components/overlay/toast';
import { requestLocationConsent } from '@/features/start-work/location-consent';
import { useServices } from '@/services/ServicesProvider';
import { useLocationAccess } from '@/services/status-hooks';

export function LocationNotice({ isOnDuty }: { isOnDuty: boolean }): ReactNode {
  const { t } = useTranslation('today', { keyPrefix: 'location' });
  const { location, tracking } = useServices();
  const access = useLocationAccess();

  function requestAccess(): Promise<void> {
    return access === 'undetermined' ? requestLocationConsent(tracking) : location.openSettings();
  }

  // Off duty, an undetermined permission needs no notice, because Start work asks for it.
  if (access === null || access === 'granted' || (access === 'undetermined' && !isOnDuty)) return null;
  return (
    <Notice
      tone="warning"
      icon="location"
      title={t(`${access}.title`)}
      message={t(`${access}.message`)}
      onPress={() => requestAccess().catch(showErrorToast)}
    />
  );
}
