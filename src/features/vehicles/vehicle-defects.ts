import { listOpenDefects } from '@/database/company-lists';
import type { UserDatabase } from '@/database/local-store';
import type { Defect } from '@/domain/inspection';

export function listVehicleDefects(db: UserDatabase, vehicleId: string): Defect[] {
  return listOpenDefects(db).filter((defect) => defect.vehicleId === vehicleId);
}
