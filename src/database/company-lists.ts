import type { Vehicle } from '@/domain/company';
import { type Defect, type Inspection, type InspectionItem, listNgResults } from '@/domain/inspection';

import type { UserDatabase } from './local-store';
import { getUserState, updateUserState } from './users';

// The phone's copy of the company's lists. Commands apply their own effects to it, and a download, which
// always follows the upload of those commands, replaces it.

export function hasDownloadedLists(db: UserDatabase): boolean {
  return Boolean(getUserState(db).vehicles);
}

export function listVehicles(db: UserDatabase): Vehicle[] {
  return getUserState(db).vehicles?.filter((vehicle) => !vehicle.archived) ?? [];
}

/** Also finds an archived vehicle, because archiving hides it from pickers only. */
export function findVehicle(db: UserDatabase, vehicleId: string): Vehicle | null {
  return getUserState(db).vehicles?.find(({ id }) => id === vehicleId) ?? null;
}

/** Defaults to the company's only active vehicle. */
export function findSelectedVehicle(db: UserDatabase): Vehicle | null {
  const { selectedVehicleId } = getUserState(db);
  const vehicles = listVehicles(db);
  if (vehicles.length === 1) return vehicles[0] ?? null;
  return vehicles.find(({ id }) => id === selectedVehicleId) ?? null;
}

export function updateVehicle(db: UserDatabase, vehicleId: string, fields: Partial<Vehicle>): void {
  const vehicles = getUserState(db).vehicles?.map((vehicle) =>
    vehicle.id === vehicleId ? { ...vehicle, ...fields } : vehicle,
  );
  if (vehicles) updateUserState(db, { vehicles });
}

export function listInspectionItems(db: UserDatabase): InspectionItem[] {
  const items = getUserState(db).inspectionItems ?? [];
  return items.filter((item) => !item.archived).sort((first, second) => first.order - second.order);
}

export function listOpenDefects(db: UserDatabase): Defect[] {
  return getUserState(db).openDefects ?? [];
}

/** Opens a defect for each NG result, or adds the result to the item's open defect. */
export function addOpenDefects(db: UserDatabase, inspection: Inspection): void {
  const { id: inspectionId, vehicleId, at, driverName } = inspection;
  const openDefects = listOpenDefects(db);

  for (const { itemId, label, note } of listNgResults(inspection)) {
    const occurrence = { inspectionId, at, driverName, note: note ?? '', photoKey: null };
    const openDefect = openDefects.find(
      (defect) => defect.vehicleId === vehicleId && defect.itemId === itemId,
    );
    if (openDefect) {
      openDefect.occurrences.push(occurrence);
    } else {
      openDefects.push({
        id: db.generateId(),
        vehicleId,
        itemId,
        label,
        state: 'open',
        openedAt: at,
        occurrences: [occurrence],
        closedAt: null,
        closedByName: null,
        closeNote: null,
      });
    }
  }
  updateUserState(db, { openDefects });
}
