// These screens show the phone's own copy of the lists, which is the one that pickers and checklists read.

import type { UserDatabase } from '@/database/local-store';
import { getUserState, updateUserState } from '@/database/users';
import type { Vehicle } from '@/domain/company';
import type { Defect, InspectionItem } from '@/domain/inspection';
import { AppError } from '@/errors';
import type { AppServices } from '@/services/app-services';
import { useServices } from '@/services/ServicesProvider';
import { useSyncStatus } from '@/services/status-hooks';
import { useLocalQuery } from '@/services/use-local-query';

/** Archived vehicles and items are included. */
interface CompanyLists {
  vehicles: Vehicle[];
  inspectionItems: InspectionItem[];
  openDefects: Defect[];
}

export interface RefetchableQuery<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

function findCompanyLists(db: UserDatabase): CompanyLists | undefined {
  const { vehicles, inspectionItems, openDefects } = getUserState(db);
  return vehicles && inspectionItems && openDefects ? { vehicles, inspectionItems, openDefects } : undefined;
}

export function useCompanyLists(): RefetchableQuery<CompanyLists> {
  const { sync } = useServices();
  const { errorCode } = useSyncStatus();
  const data = useLocalQuery(findCompanyLists);
  return { data, error: errorCode && new AppError(errorCode), refetch: sync.synchronize };
}

/** Applies a change that the server has stored, without waiting for the download that follows. */
export function storeListChange(
  { session, sync }: AppServices,
  getChangedLists: (lists: CompanyLists) => Partial<CompanyLists>,
): void {
  const db = session.getUserDatabase();
  const lists = findCompanyLists(db);
  if (lists) db.write(() => updateUserState(db, getChangedLists(lists)));
  void sync.synchronize();
}

export function upsertById<Item extends { id: string }>(items: Item[], savedItem: Item): Item[] {
  if (!items.some(({ id }) => id === savedItem.id)) return [...items, savedItem];
  return items.map((item) => (item.id === savedItem.id ? savedItem : item));
}
