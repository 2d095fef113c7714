import { closeReport, correctReport, deleteReportEvent, updateReportOdometer } from '@/api/generated';
import { correctShift } from '@/commands/correct-shift';
import { deleteEvent } from '@/commands/edit-event';
import { closeShiftManually, saveOdometer } from '@/commands/edit-shift';
import { findShift } from '@/database/shifts';
import type { OdometerReadings } from '@/database/sync-operation';
import type { CorrectionRequest } from '@/domain/correction';
import type { ManualClose } from '@/domain/shift';
import type { AppServices } from '@/services/app-services';
import { invalidateReports } from '@/services/report-queries';
import { useServices } from '@/services/ServicesProvider';
import { useLocalQuery } from '@/services/use-local-query';

interface ShiftEditor {
  isLocal: boolean;
  correctEvents: (request: CorrectionRequest) => Promise<void>;
  deleteEvent: (eventId: string, deleteReason: string) => Promise<void>;
  closeShift: (request: Pick<ManualClose, 'endedAt' | 'reason'>) => Promise<void>;
  updateOdometer: (readings: OdometerReadings) => Promise<void>;
}

function createLocalEditor(services: AppServices, shiftId: string): ShiftEditor {
  return {
    isLocal: true,
    correctEvents: async (request) => correctShift(services, shiftId, request),
    deleteEvent: async (eventId, deleteReason) => deleteEvent(services, eventId, deleteReason),
    closeShift: async (request) => closeShiftManually(services, shiftId, request),
    updateOdometer: async (readings) => saveOdometer(services, shiftId, readings),
  };
}

function createRemoteEditor({ api, queryClient }: AppServices, shiftId: string): ShiftEditor {
  const options = { client: api, path: { shift_id: shiftId } };
  const refreshReports = (): Promise<void> => invalidateReports(queryClient);
  return {
    isLocal: false,
    correctEvents: (body) => correctReport({ ...options, body }).then(refreshReports),
    deleteEvent: (eventId, deleteReason) =>
      deleteReportEvent({
        client: api,
        path: { shift_id: shiftId, event_id: eventId },
        body: { deleteReason },
      }).then(refreshReports),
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
