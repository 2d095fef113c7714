import { closeReport, correctReport, updateReportOdometer } from '@/api/generated';
import { correctShift } from '@/commands/correct-shift';
import { closeShiftManually, saveOdometer } from '@/commands/edit-shift';
import { findShift } from '@/database/shifts';
import type { CorrectionRequest } from '@/domain/correction';
import type { ManualClose, Shift } from '@/domain/shift';
import type { AppServices } from '@/services/app-services';
import { useServices } from '@/services/ServicesProvider';
import { useLocalQuery } from '@/services/use-local-query';

interface ShiftEditor {
  isLocal: boolean;
  correctEvents: (request: CorrectionRequest) => Promise<void>;
  closeShift: (request: Pick<ManualClose, 'endedAt' | 'reason'>) => Promise<void>;
  updateOdometer: (readings: Pick<Shift, 'startOdometerKm' | 'endOdometerKm'>) => Promise<void>;
}

function createLocalEditor(services: AppServices, shiftId: string): ShiftEditor {
  return {
    isLocal: true,
    correctEvents: async (request) => correctShift(services, shiftId, request),
    closeShift: async (request) => closeShiftManually(services, shiftId, request),
    updateOdometer: async (readings) => saveOdometer(services, shiftId, readings),
  };
}

function createRemoteEditor({ api, queryClient }: AppServices, shiftId: string): ShiftEditor {
  const options = { client: api, path: { shift_id: shiftId } };
  const refreshReports = (): Promise<void> => queryClient.invalidateQueries({ queryKey: ['reports'] });
  return {
    isLocal: false,
    correctEvents: (body) => correctReport({ ...options, body }).then(refreshReports),
    closeShift: (body) => closeReport({ ...options, body }).then(refreshReports),
    updateOdometer: (body) => updateReportOdometer({ ...options, body }).then(refreshReports),
  };
}

/** A shift on this phone is edited through the offline queue, and any other shift through the API. */
export function useShiftEditor(shiftId: string): ShiftEditor {
  const services = useServices();
  const isLocal = useLocalQuery(findShift, shiftId) !== null;
  return isLocal ? createLocalEditor(services, shiftId) : createRemoteEditor(services, shiftId);
}
