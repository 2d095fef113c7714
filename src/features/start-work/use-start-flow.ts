import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';

import { startShift } from '@/commands/start-shift';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { showErrorToast } from '@/components/overlay/toast';
import { findSelectedVehicle } from '@/database/company-lists';
import { listRecentInspections } from '@/database/inspections';
import type { UserDatabase } from '@/database/local-store';
import { listRecentRollCalls } from '@/database/roll-calls';
import { findUnclosedShift } from '@/database/shifts';
import { getStartChecks } from '@/domain/start-checks';
import { useEventToast } from '@/features/timeline/use-event-toast';
import { listVehicleDefects } from '@/features/vehicles/vehicle-defects';
import { i18n } from '@/i18n/i18n';
import { useServices } from '@/services/ServicesProvider';
import { useMembership } from '@/services/session-hooks';

import { requestLocationConsent } from './location-consent';

/** `isStartFlow` is set when Start work opened the screen, so that saving it leads to the next step. */
export type StartStepParams = { isStartFlow?: boolean };

type StartStep =
  | { kind: 'screen'; routeName: 'VehiclePicker' | 'PreRollCall' | 'InspectionForm'; vehicleId?: string }
  | { kind: 'blocked' }
  | { kind: 'ready'; vehicleId: string };

interface StartFlow {
  /** Call it from Today. */
  beginStartFlow: () => void;
  /** Call it from a step's screen once that has saved. */
  continueStartFlow: () => void;
}

function findNextStep(db: UserDatabase, timeZone: string): StartStep {
  const vehicleId = findSelectedVehicle(db)?.id;
  if (!vehicleId) return { kind: 'screen', routeName: 'VehiclePicker' };

  const checks = getStartChecks(listRecentRollCalls(db), listRecentInspections(db), {
    at: db.clock.now(),
    timeZone,
    vehicleId,
  });
  if (checks.alcoholBlock) return { kind: 'blocked' };
  if (!checks.preRollCall) return { kind: 'screen', routeName: 'PreRollCall', vehicleId };
  if (!checks.inspection) return { kind: 'screen', routeName: 'InspectionForm', vehicleId };
  return { kind: 'ready', vehicleId };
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

  function runNextStep({ isOnStepScreen }: { isOnStepScreen: boolean }): void {
    const step = findNextStep(services.session.getUserDatabase(), timeZone);
    if (step.kind === 'screen') {
      const params = { vehicleId: step.vehicleId, isStartFlow: true };
      navigation.dispatch(
        isOnStepScreen
          ? StackActions.replace(step.routeName, params)
          : CommonActions.navigate(step.routeName, params),
      );
      return;
    }
    if (isOnStepScreen) navigation.goBack();
    if (step.kind === 'ready') confirmAndStartShift(step.vehicleId).catch(showErrorToast);
  }

  return {
    beginStartFlow: () => runNextStep({ isOnStepScreen: false }),
    continueStartFlow: () => runNextStep({ isOnStepScreen: true }),
  };
}
