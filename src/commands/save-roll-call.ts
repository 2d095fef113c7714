import type { UserDatabase } from '@/database/local-store';
import { enqueueOperation } from '@/database/queue';
import { upsertRollCall } from '@/database/roll-calls';
import { saveShiftWithRoute } from '@/database/shifts';
import { enqueueTrackPoints } from '@/database/track-points';
import { getCalendarDate } from '@/domain/calendar';
import { MAX_ALCOHOL_MG_L, type RollCall, type RollCallAnswers } from '@/domain/roll-call';
import { findEndEvent } from '@/domain/shift-event';
import { getLatest } from '@/domain/time';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { AppError } from '@/errors';

import {
  type CommandContext,
  type CommandServices,
  getCommandContext,
  requireUnclosedShift,
  requireVehicle,
} from './command-context';
import { checkRange, cleanOptionalText, cleanRequiredText } from './input-rules';
import { updateVehicleUsage } from './vehicle-usage';

type RollCallSubject = Pick<RollCall, 'type' | 'at' | 'shiftId' | 'vehicleId' | 'vehiclePlate'>;

function cleanAnswers(answers: RollCallAnswers): RollCallAnswers {
  const { alcoholMgL, detectorUsed, health, sleepOk, method } = answers;
  checkRange('alcoholMgL', alcoholMgL, MAX_ALCOHOL_MG_L);
  const cleanSymptoms = health === 'unwell' ? cleanRequiredText : cleanOptionalText;
  return {
    alcoholMgL,
    detectorUsed,
    health,
    sleepOk,
    method,
    symptoms: cleanSymptoms('symptoms', answers.symptoms),
    checkerName: cleanRequiredText('checkerName', answers.checkerName, INPUT_LIMITS.nameLength),
    methodDetail: cleanOptionalText('methodDetail', answers.methodDetail),
    instructions: cleanOptionalText('instructions', answers.instructions),
    dutyReport: cleanOptionalText('dutyReport', answers.dutyReport),
    handoverNote: cleanOptionalText('handoverNote', answers.handoverNote),
  };
}

function buildRollCall(
  context: CommandContext,
  subject: RollCallSubject,
  answers: RollCallAnswers,
): RollCall {
  return {
    id: context.db.generateId(),
    ...context.author,
    ...subject,
    ...cleanAnswers(answers),
    date: getCalendarDate(subject.at, context.timeZone),
    review: null,
    confirmation: null,
  };
}

function insertRollCall(db: UserDatabase, rollCall: RollCall): void {
  // The server knows or derives the omitted fields.
  const { companyId, driverId, driverName, vehiclePlate, date, review, confirmation, ...payload } = rollCall;
  upsertRollCall(db, rollCall);
  enqueueOperation(db, rollCall.shiftId ?? rollCall.id, { kind: 'rollCall.create', payload });
}

/** A positive reading is saved like any other. It is `startShift` that refuses. */
export function savePreRollCall(
  services: CommandServices,
  { vehicleId, answers }: { vehicleId: string; answers: RollCallAnswers },
): RollCall {
  const context = getCommandContext(services);
  const { db, now } = context;
  const vehiclePlate = requireVehicle(db, vehicleId).plate;
  const rollCall = buildRollCall(
    context,
    { type: 'pre', at: now, shiftId: null, vehicleId, vehiclePlate },
    answers,
  );

  db.write(() => insertRollCall(db, rollCall));
  void services.sync.flush();
  return rollCall;
}

/** Closes the shift, which must have its `end` event. */
export function savePostRollCall(
  services: CommandServices,
  input: { answers: RollCallAnswers; endOdometerKm?: number | null },
): RollCall {
  const context = getCommandContext(services);
  const { db, now } = context;
  const { shift, events } = requireUnclosedShift(db);
  const endEvent = findEndEvent(events);
  if (!endEvent) throw new AppError('shift_not_ended', `shiftId=${shift.id} has no end event`);
  const endOdometerKm = input.endOdometerKm ?? shift.endOdometerKm;
  checkRange('endOdometerKm', endOdometerKm, INPUT_LIMITS.odometerKm);

  const { id: shiftId, vehicleId, vehiclePlate } = shift;
  const at = getLatest(now, endEvent.at);
  const rollCall = buildRollCall(
    context,
    { type: 'post', at, shiftId, vehicleId, vehiclePlate },
    input.answers,
  );
  const closeFields = { postRollCallId: rollCall.id, endOdometerKm };

  db.write(() => {
    enqueueTrackPoints(db, shiftId);
    insertRollCall(db, rollCall);
    saveShiftWithRoute(db, { ...shift, ...closeFields });
    updateVehicleUsage(db, shiftId);
    enqueueOperation(db, shiftId, { kind: 'shift.close', payload: { shiftId, ...closeFields } });
  });
  void services.sync.flush();
  void services.tracking.clearLivePosition();
  return rollCall;
}
