import { findSelectedVehicle } from '@/database/company-lists';
import { listRecentInspections } from '@/database/inspections';
import type { UserDatabase } from '@/database/local-store';
import { listRecentRollCalls } from '@/database/roll-calls';
import { getStartChecks } from '@/domain/start-checks';

/** `isStartFlow` is set when Start work opened the screen, so that saving it leads to the next step. */
export type StartStepParams = { isStartFlow?: boolean };

export type StartStep =
  | { kind: 'screen'; routeName: 'VehiclePicker' | 'PreRollCall' | 'InspectionForm'; params: StartStepParams }
  | { kind: 'blocked' }
  | { kind: 'ready'; vehicleId: string };

export function findNextStep(db: UserDatabase, timeZone: string): StartStep {
  const vehicleId = findSelectedVehicle(db)?.id;
  if (!vehicleId) return { kind: 'screen', routeName: 'VehiclePicker', params: { isStartFlow: true } };

  const params = { vehicleId, isStartFlow: true };
  const checks = getStartChecks(listRecentRollCalls(db), listRecentInspections(db), {
    at: db.clock.now(),
    timeZone,
    vehicleId,
  });
  if (checks.alcoholBlock) return { kind: 'blocked' };
  if (!checks.preRollCall) return { kind: 'screen', routeName: 'PreRollCall', params };
  if (!checks.inspection) return { kind: 'screen', routeName: 'InspectionForm', params };
  return { kind: 'ready', vehicleId };
}
