import type { Timestamp } from './time';

export type Language = 'en' | 'ja';
export type Role = 'driver' | 'manager';

/** `null` turns a limit off. */
export interface HourLimits {
  dutySpanMinutes: number | null;
  maxDutySpanMinutes: number | null;
  monthlyDutySpanMinutes: number | null;
  targetRestMinutes: number | null;
  minRestMinutes: number | null;
  continuousDrivingMinutes: number | null;
}

export interface Company {
  id: string;
  name: string;
  /** Only managers receive it. */
  inviteCode: string | null;
  createdAt: Timestamp;
  active: boolean;
  timeZone: string;
  language: Language;
  hourLimits: HourLimits;
}

export interface Member {
  id: string;
  companyId: string;
  /** `null` after the user deleted their account. */
  userId: string | null;
  displayName: string;
  role: Role;
  active: boolean;
}

export interface Vehicle {
  id: string;
  companyId: string;
  plate: string;
  name: string;
  archived: boolean;
  inUse: boolean;
  lastOdometerKm: number | null;
}
