import type { CalendarDate } from './calendar';
import type { Timestamp } from './time';

export const MAX_ALCOHOL_MG_L = 2;

export type RollCallType = 'pre' | 'post';
export type RollCallMethod = 'inPerson' | 'phone' | 'other';
export type RollCallFlag = 'alcohol' | 'unwell' | 'insufficientSleep' | 'noDetector';

export interface RollCallReview {
  reviewedAt: Timestamp;
  reviewedByName: string;
  note: string | null;
  retestAllowed: boolean;
}

interface RollCallConfirmation {
  confirmedAt: Timestamp;
  confirmedByName: string;
}

/** The fields that the driver enters. */
export interface RollCallAnswers {
  alcoholMgL: number;
  detectorUsed: boolean;
  health: 'good' | 'unwell';
  symptoms: string | null;
  sleepOk: boolean;
  checkerName: string;
  method: RollCallMethod | null;
  methodDetail: string | null;
  instructions: string | null;
  dutyReport: string | null;
  handoverNote: string | null;
}

export interface RollCall extends RollCallAnswers {
  id: string;
  companyId: string;
  driverId: string;
  driverName: string;
  shiftId: string | null;
  vehicleId: string;
  vehiclePlate: string;
  type: RollCallType;
  date: CalendarDate;
  at: Timestamp;
  review: RollCallReview | null;
  confirmation: RollCallConfirmation | null;
}

/** An answer that is still missing raises no flag, so a form can call this while it is incomplete. */
export function listRollCallFlags(answers: Partial<RollCallAnswers>): RollCallFlag[] {
  const flags: RollCallFlag[] = [];
  if ((answers.alcoholMgL ?? 0) > 0) flags.push('alcohol');
  if (answers.health === 'unwell') flags.push('unwell');
  if (answers.sleepOk === false) flags.push('insufficientSleep');
  if (answers.detectorUsed === false) flags.push('noDetector');
  return flags;
}

const READING_FORMAT = new Intl.NumberFormat('en', { minimumFractionDigits: 2, maximumFractionDigits: 3 });
const MIN_DISPLAYED_READING_MG_L = 0.001;

/** Never shows a positive reading as zero. */
export function formatAlcoholReading(alcoholMgL: number): string {
  return READING_FORMAT.format(alcoholMgL > 0 ? Math.max(alcoholMgL, MIN_DISPLAYED_READING_MG_L) : 0);
}
