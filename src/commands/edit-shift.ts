import { enqueueOperation } from '@/database/queue';
import { saveShift, saveShiftWithRoute } from '@/database/shifts';
import type { OdometerReadings } from '@/database/sync-operation';
import { enqueueTrackPoints } from '@/database/track-points';
import type { ManualClose } from '@/domain/shift';
import { findManualCloseError } from '@/domain/shift-close';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { AppError } from '@/errors';

import { type CommandServices, getCommandContext, requireShift } from './command-context';
import { checkRange, cleanRequiredText } from './input-rules';
import { updateVehicleUsage } from './vehicle-usage';

/** An omitted reading is kept, and `null` clears one. */
export function saveOdometer(services: CommandServices, shiftId: string, readings: OdometerReadings): void {
  const { db } = getCommandContext(services);
  const { shift } = requireShift(db, shiftId);
  const { startOdometerKm = shift.startOdometerKm, endOdometerKm = shift.endOdometerKm } = readings;
  checkRange('startOdometerKm', startOdometerKm, INPUT_LIMITS.odometerKm);
  checkRange('endOdometerKm', endOdometerKm, INPUT_LIMITS.odometerKm);

  db.write(() => {
    saveShift(db, { ...shift, startOdometerKm, endOdometerKm });
    updateVehicleUsage(db, shiftId);
    enqueueOperation(db, shiftId, { kind: 'shift.update', payload: { shiftId, ...readings } });
  });
  void services.sync.flush();
}

/** Closes a shift without a post-duty roll-call. It invents no `end` event. */
export function closeShiftManually(
  services: CommandServices,
  shiftId: string,
  { endedAt, reason }: Pick<ManualClose, 'endedAt' | 'reason'>,
): void {
  const { db, now, author } = getCommandContext(services);
  const { shift, events } = requireShift(db, shiftId);
  if (shift.state === 'closed') throw new AppError('shift_closed', `shiftId=${shiftId} is already closed`);
  const closeError = findManualCloseError(shift, events, endedAt, now);
  if (closeError) throw new AppError(closeError, `shiftId=${shiftId} cannot end at endedAt=${endedAt}`);
  const closeFields = { endedAt, reason: cleanRequiredText('reason', reason), closedAt: now };

  db.write(() => {
    enqueueTrackPoints(db, shiftId);
    saveShiftWithRoute(db, { ...shift, manualClose: { ...closeFields, closedByName: author.driverName } });
    updateVehicleUsage(db, shiftId);
    enqueueOperation(db, shiftId, { kind: 'shift.closeManually', payload: { shiftId, ...closeFields } });
  });
  void services.sync.flush();
  void services.tracking.clearLivePosition();
}
