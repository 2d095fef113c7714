import { requestConfirmation } from '@/components/overlay/confirmation';
import { i18n } from '@/i18n/i18n';
import type { TrackingService } from '@/tracking/tracking-service';

/** Both stores require an explanation before the system asks for background location. */
export async function requestLocationConsent(tracking: TrackingService): Promise<void> {
  const isAccepted = await requestConfirmation({
    title: i18n.t('today:start.locationTitle'),
    message: i18n.t('today:start.locationMessage'),
    confirmLabel: i18n.t('today:start.locationConfirm'),
    cancelLabel: i18n.t('today:start.locationCancel'),
  });
  if (isAccepted) await tracking.requestAccess();
}
