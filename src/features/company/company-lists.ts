import type { UserDatabase } from '@/database/local-store';
import { getUserState } from '@/database/users';
import type { Vehicle } from '@/domain/company';
import type { Defect, InspectionItem } from '@/domain/inspection';
import { AppError } from '@/errors';
import { useServices } from '@/services/ServicesProvider';
import { useSyncStatus } from '@/services/status-hooks';
import { useLocalQuery } from '@/services/use-local-query';

/** Archived vehicles and items are included. */
export interface CompanyLists {
  vehicles: Vehicle[];
  inspectionItems: InspectionItem[];
  openDefects: Defect[];
}

export interface RefetchableQuery<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export function findCompanyLists(db: UserDatabase): CompanyLists | undefined {
  const { vehicles, inspectionItems, openDefects } = getUserState(db);
  return vehicles && inspectionItems && openDefects ? { vehicles, inspectionItems, openDefects } : undefined;
}

/** Reads the phone's copy of the lists, which pickers and checklists also read. */
export function useCompanyLists(): RefetchableQuery<CompanyLists> {
  const { sync } = useServices();
  const { errorCode } = useSyncStatus();
  const data = useLocalQuery(findCompanyLists);
  return { data, error: errorCode && new AppError(errorCode), refetch: sync.synchronize };
}
