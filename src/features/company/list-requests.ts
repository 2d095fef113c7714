import * as operations from '@/api/generated';
import { updateUserState } from '@/database/users';
import type { Vehicle } from '@/domain/company';
import type { InspectionItem } from '@/domain/inspection';
import type { AppServices } from '@/services/app-services';

import { type CompanyLists, findCompanyLists } from './company-lists';

/** Applies a change that the server has stored, without waiting for the download that follows. */
function storeListChange(
  { session, sync }: AppServices,
  getChangedLists: (lists: CompanyLists) => Partial<CompanyLists>,
): void {
  const db = session.getUserDatabase();
  const lists = findCompanyLists(db);
  if (lists) db.write(() => updateUserState(db, getChangedLists(lists)));
  void sync.synchronize();
}

function upsertById<Item extends { id: string }>(items: Item[], savedItem: Item): Item[] {
  if (!items.some(({ id }) => id === savedItem.id)) return [...items, savedItem];
  return items.map((item) => (item.id === savedItem.id ? savedItem : item));
}

function storeVehicle(services: AppServices, vehicle: Vehicle): Vehicle {
  storeListChange(services, ({ vehicles }) => ({ vehicles: upsertById(vehicles, vehicle) }));
  return vehicle;
}

function storeInspectionItem(services: AppServices, item: InspectionItem): void {
  storeListChange(services, ({ inspectionItems }) => ({
    inspectionItems: upsertById(inspectionItems, item),
  }));
}

export async function createVehicle(services: AppServices, body: operations.VehicleCreate): Promise<Vehicle> {
  const { data } = await operations.createVehicle({ client: services.api, body });
  return storeVehicle(services, data);
}

export async function updateVehicle(
  services: AppServices,
  vehicleId: string,
  body: operations.VehicleUpdate,
): Promise<Vehicle> {
  const { data } = await operations.updateVehicle({
    client: services.api,
    path: { vehicle_id: vehicleId },
    body,
  });
  return storeVehicle(services, data);
}

export async function createInspectionItem(services: AppServices, label: string): Promise<void> {
  const { data } = await operations.createInspectionItem({ client: services.api, body: { label } });
  storeInspectionItem(services, data);
}

export async function updateInspectionItem(
  services: AppServices,
  itemId: string,
  body: operations.InspectionItemUpdate,
): Promise<void> {
  const { data } = await operations.updateInspectionItem({
    client: services.api,
    path: { item_id: itemId },
    body,
  });
  storeInspectionItem(services, data);
}

/** `itemIds` lists the active items. The archived ones follow them. */
export async function reorderInspectionItems(services: AppServices, itemIds: string[]): Promise<void> {
  await operations.reorderInspectionItems({ client: services.api, body: { itemIds } });
  storeListChange(services, ({ inspectionItems }) => ({
    inspectionItems: inspectionItems.map((item) => ({
      ...item,
      order: item.archived ? itemIds.length : itemIds.indexOf(item.id),
    })),
  }));
}

export async function closeDefect(
  services: AppServices,
  defectId: string,
  body: operations.DefectCloseRequest,
): Promise<void> {
  await operations.closeDefect({ client: services.api, path: { defect_id: defectId }, body });
  storeListChange(services, ({ openDefects }) => ({
    openDefects: openDefects.filter(({ id }) => id !== defectId),
  }));
}
