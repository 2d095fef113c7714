import { updateVehicle } from '@/database/company-lists';
import type { UserDatabase } from '@/database/local-store';
import { findLatestShift } from '@/database/shifts';

/** Keeps the vehicle list current until the next download. Only the driver's latest shift affects it. */
export function updateVehicleUsage(db: UserDatabase, changedShiftId: string): void {
  const shift = findLatestShift(db);
  if (shift?.id !== changedShiftId) return;
  const inUse = shift.state !== 'closed';
  const lastOdometerKm = shift.endOdometerKm ?? shift.startOdometerKm;
  updateVehicle(db, shift.vehicleId, lastOdometerKm === null ? { inUse } : { inUse, lastOdometerKm });
}
