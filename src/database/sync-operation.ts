import type { CorrectionRequest } from '@/domain/correction';
import type { Inspection } from '@/domain/inspection';
import type { RollCall, RollCallAnswers } from '@/domain/roll-call';
import type { TrackPoint } from '@/domain/sampling';
import type { ManualClose, Shift } from '@/domain/shift';
import type { ShiftEvent, StopDetails } from '@/domain/shift-event';
import type { Timestamp } from '@/domain/time';

export type EventUpdate = Partial<
  StopDetails & Pick<ShiftEvent, 'note' | 'lat' | 'lon' | 'accuracyM' | 'address' | 'addressState'>
>;
export type OdometerReadings = Partial<Pick<Shift, 'startOdometerKm' | 'endOdometerKm'>>;

interface SyncPayloads {
  'rollCall.create': RollCallAnswers & Pick<RollCall, 'id' | 'shiftId' | 'vehicleId' | 'type' | 'at'>;
  'inspection.create': Pick<Inspection, 'id' | 'vehicleId' | 'date' | 'at' | 'results'>;
  'inspection.attachPhoto': { inspectionId: string; itemId: string; photoKey: string };
  'shift.start': Pick<
    Shift,
    | 'id'
    | 'vehicleId'
    | 'startedAt'
    | 'timeZone'
    | 'preRollCallId'
    | 'inspectionId'
    | 'startOdometerKm'
    | 'acknowledgedDefects'
  >;
  'shift.update': { shiftId: string; locationRestricted?: true } & OdometerReadings;
  'shift.close': { shiftId: string; postRollCallId: string; endOdometerKm: number | null };
  'shift.closeManually': { shiftId: string } & Omit<ManualClose, 'closedByName'>;
  'event.create': ShiftEvent;
  'event.update': { id: string } & EventUpdate;
  'event.delete': { id: string; deleteReason: string };
  'correction.create': { shiftId: string; correctedAt: Timestamp } & CorrectionRequest;
  'trackPoints.append': { shiftId: string; points: TrackPoint[] };
}

export type SyncKind = keyof SyncPayloads;

/** One item of `POST /sync/batch`, less its `clientId`. */
export type SyncOperation = { [Kind in SyncKind]: { kind: Kind; payload: SyncPayloads[Kind] } }[SyncKind];
