import { listOpenDefects } from '@/database/company-lists';
import { insertTappedEvent } from '@/database/events';
import { listRecentInspections } from '@/database/inspections';
import type { UserDatabase } from '@/database/local-store';
import { enqueueOperation } from '@/database/queue';
import { listRecentRollCalls, upsertRollCall } from '@/database/roll-calls';
import { findUnclosedShift, saveShift, type ShiftWithEvents } from '@/database/shifts';
import { getCalendarDate } from '@/domain/calendar';
import type { Inspection } from '@/domain/inspection';
import type { RollCall } from '@/domain/roll-call';
import type { Shift } from '@/domain/shift';
import { createShiftEvent } from '@/domain/shift-event';
import { getStartChecks, type StartContext } from '@/domain/start-checks';
import { getLatest } from '@/domain/time';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { AppError } from '@/errors';

import { type CommandServices, getCommandContext, requireVehicle } from './command-context';
import { checkRange } from './input-rules';
import { updateVehicleUsage } from './vehicle-usage';

interface ShiftStartInput {
  vehicleId: string;
  startOdometerKm?: number | null;
  /** The labels of the vehicle's open defects. */
  acknowledgedDefects?: string[];
}

function requireStartChecks(
  db: UserDatabase,
  context: StartContext,
): { preRollCall: RollCall; inspection: Inspection } {
  const { alcoholBlock, preRollCall, inspection } = getStartChecks(
    listRecentRollCalls(db),
    listRecentInspections(db),
    context,
  );
  if (alcoholBlock)
    throw new AppError('alcohol_blocked', `rollCallId=${alcoholBlock.rollCall.id} blocks the start`);
  if (!preRollCall)
    throw new AppError('roll_call_required', `vehicleId=${context.vehicleId} has no roll-call today`);
  if (!inspection)
    throw new AppError('inspection_required', `vehicleId=${context.vehicleId} has no inspection today`);
  return { preRollCall, inspection };
}

function checkDefectsAcknowledged(db: UserDatabase, vehicleId: string, acknowledgedLabels: string[]): void {
  const defect = listOpenDefects(db).find(
    (candidate) => candidate.vehicleId === vehicleId && !acknowledgedLabels.includes(candidate.label),
  );
  if (defect) throw new AppError('defects_not_acknowledged', `defectId=${defect.id} is not acknowledged`);
}

export function startShift(services: CommandServices, input: ShiftStartInput): ShiftWithEvents {
  const { vehicleId, startOdometerKm = null, acknowledgedDefects = [] } = input;
  const { db, now, timeZone, author } = getCommandContext(services);
  if (findUnclosedShift(db))
    throw new AppError('shift_already_open', `userId=${db.userId} has an unclosed shift`);
  const vehicle = requireVehicle(db, vehicleId);
  const { preRollCall, inspection } = requireStartChecks(db, { at: now, timeZone, vehicleId });
  checkDefectsAcknowledged(db, vehicleId, acknowledgedDefects);
  checkRange('startOdometerKm', startOdometerKm, INPUT_LIMITS.odometerKm);

  // A start never precedes its checks, even when the clock was set back after them.
  const startedAt = [preRollCall.at, inspection.at].reduce(getLatest, now);
  const payload = {
    id: db.generateId(),
    vehicleId,
    startedAt,
    timeZone,
    preRollCallId: preRollCall.id,
    inspectionId: inspection.id,
    startOdometerKm,
    acknowledgedDefects,
  };
  const shift: Shift = {
    ...payload,
    ...author,
    vehiclePlate: vehicle.plate,
    vehicleName: vehicle.name,
    date: getCalendarDate(startedAt, timeZone),
    state: 'open',
    endedAt: null,
    distanceKm: 0,
    breakMinutes: 0,
    postRollCallId: null,
    locationRestricted: false,
    routeIncomplete: false,
    endOdometerKm: null,
    manualClose: null,
  };
  const startEvent = createShiftEvent({
    id: db.generateId(),
    shiftId: shift.id,
    type: 'start',
    at: startedAt,
    addressState: 'pending',
  });

  db.write(() => {
    upsertRollCall(db, { ...preRollCall, shiftId: shift.id });
    saveShift(db, shift);
    updateVehicleUsage(db, shift.id);
    enqueueOperation(db, shift.id, { kind: 'shift.start', payload });
    insertTappedEvent(db, startEvent, now);
  });
  void services.tracking.locateEvents();
  void services.sync.uploadRecords();
  return { shift, events: [startEvent] };
}
