import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';

import { startShift } from '@/commands/start-shift';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { showErrorToast } from '@/components/overlay/toast';
import { findUnclosedShift } from '@/database/shifts';
import { useEventToast } from '@/features/timeline/use-event-toast';
import { listVehicleDefects } from '@/features/vehicles/vehicle-defects';
import { i18n } from '@/i18n/i18n';
import { useServices } from '@/services/ServicesProvider';
import { useMembership } from '@/services/session-hooks';

import { requestLocationConsent } from './location-consent';
import { findNextStep, type StartStep } from './start-step';

interface StartFlow {
  /** Call it from Today. */
  beginStartFlow: () => void;
  /** Call it from a step's screen once that has saved. */
  continueStartFlow: () => void;
  /** Call it from the last step. It always returns to Today, which explains a check that expired meanwhile. */
  finishStartFlow: () => void;
}

function confirmOpenDefects(defectLabels: string[]): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('today:start.defectsTitle'),
    message: i18n.t('today:start.defectsMessage', { labels: defectLabels.join('\n') }),
    confirmLabel: i18n.t('today:start.defectsConfirm'),
  });
}

/** Start work opens each missing step in turn (vehicle, roll-call, inspection) and then starts the shift. */
export function useStartFlow(): StartFlow {
  const navigation = useNavigation();
  const services = useServices();
  const { timeZone } = useMembership().company;
  const showEventToast = useEventToast();

  async function confirmAndStartShift(vehicleId: string): Promise<void> {
    const db = services.session.getUserDatabase();
    const defectLabels = listVehicleDefects(db, vehicleId).map(({ label }) => label);
    if (defectLabels.length > 0 && !(await confirmOpenDefects(defectLabels))) return;
    if ((await services.location.getAccess()) === 'undetermined')
      await requestLocationConsent(services.tracking);
    await services.notifications
      .requestAccess(i18n.t('today:reminder.channel'))
      .catch(services.crashReporter.reportError);

    // A second tap can start the shift while the permission requests are pending.
    if (findUnclosedShift(db)) return;
    const { events } = startShift(services, { vehicleId, acknowledgedDefects: defectLabels });
    services.haptics.playFeedback('success');
    events.forEach(showEventToast);
  }

  function getNextStep(): StartStep {
    return findNextStep(services.session.getUserDatabase(), timeZone);
  }

  function startShiftIfReady(step: StartStep): void {
    if (step.kind === 'ready') confirmAndStartShift(step.vehicleId).catch(showErrorToast);
  }

  function beginStartFlow(): void {
    const step = getNextStep();
    if (step.kind === 'screen') navigation.dispatch(CommonActions.navigate(step.routeName, step.params));
    else startShiftIfReady(step);
  }

  function continueStartFlow(): void {
    const step = getNextStep();
    if (step.kind === 'screen') navigation.dispatch(StackActions.replace(step.routeName, step.params));
    else finishStartFlow();
  }

  function finishStartFlow(): void {
    navigation.goBack();
    startShiftIfReady(getNextStep());
  }

  return { beginStartFlow, continueStartFlow, finishStartFlow };
}
