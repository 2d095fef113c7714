import type { CalendarDate } from './calendar';
import type { Timestamp } from './time';

export interface InspectionItem {
  id: string;
  companyId: string;
  label: string;
  order: number;
  archived: boolean;
}

export type InspectionOutcome = 'ok' | 'ng' | 'na';

export interface InspectionResult {
  itemId: string;
  label: string;
  result: InspectionOutcome;
  note: string | null;
  photoKey: string | null;
}

export interface Inspection {
  id: string;
  companyId: string;
  driverId: string;
  driverName: string;
  vehicleId: string;
  vehiclePlate: string;
  vehicleName: string;
  date: CalendarDate;
  at: Timestamp;
  results: InspectionResult[];
  allOk: boolean;
}

/** One NG result that opened or repeated a defect. */
export interface DefectOccurrence {
  inspectionId: string;
  at: Timestamp;
  driverName: string;
  note: string;
  photoKey: string | null;
}

export interface Defect {
  id: string;
  vehicleId: string;
  itemId: string;
  label: string;
  state: 'open' | 'repaired' | 'noRepairNeeded';
  openedAt: Timestamp;
  occurrences: DefectOccurrence[];
  closedAt: Timestamp | null;
  closedByName: string | null;
  closeNote: string | null;
}

export function listNgResults({ results }: Pick<Inspection, 'results'>): InspectionResult[] {
  return results.filter(({ result }) => result === 'ng');
}
