import { randomUUID } from 'node:crypto';

import type { Company, Member, Vehicle } from '@/domain/company';
import type { Defect, Inspection, InspectionItem, InspectionResult } from '@/domain/inspection';
import type { Report } from '@/domain/report';
import type { RollCall, RollCallAnswers } from '@/domain/roll-call';
import type { TrackPoint } from '@/domain/sampling';
import type { Shift } from '@/domain/shift';
import { createShiftEvent, type ShiftEvent, type ShiftEventType } from '@/domain/shift-event';

export const TEST_DATE = '2027-01-22';
export const TEST_TIME_ZONE = 'Asia/Tokyo';
const COMPANY_ID = '00000000-0000-4000-8000-000000000001';
export const USER_ID = '00000000-0000-4000-8000-000000000002';
export const DRIVER_ID = '00000000-0000-4000-8000-000000000003';
export const VEHICLE_ID = '00000000-0000-4000-8000-000000000004';
export const SHIFT_ID = '00000000-0000-4000-8000-000000000005';

const RECORD_OWNER = {
  companyId: COMPANY_ID,
  driverId: DRIVER_ID,
  driverName: 'Ken Sato',
  vehicleId: VEHICLE_ID,
  vehiclePlate: '品川 100 あ 12-34',
  date: TEST_DATE,
};

/** Converts `HH:mm` or `HH:mm:ss` in `TEST_TIME_ZONE` to a timestamp. */
export function buildTime(time: string, date = TEST_DATE) {
  return new Date(`${date}T${time}+09:00`).toISOString();
}

export function buildCompany(overrides: Partial<Company> = {}): Company {
  return {
    id: COMPANY_ID,
    name: 'Keihin Freight',
    inviteCode: null,
    createdAt: buildTime('09:00', '2026-12-01'),
    active: true,
    timeZone: TEST_TIME_ZONE,
    language: 'en',
    hourLimits: {
      dutySpanMinutes: 13 * 60,
      maxDutySpanMinutes: 15 * 60,
      monthlyDutySpanMinutes: 284 * 60,
      targetRestMinutes: 11 * 60,
      minRestMinutes: 9 * 60,
      continuousDrivingMinutes: 4 * 60,
    },
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: DRIVER_ID,
    companyId: COMPANY_ID,
    userId: USER_ID,
    displayName: 'Ken Sato',
    role: 'driver',
    active: true,
    ...overrides,
  };
}

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: VEHICLE_ID,
    companyId: COMPANY_ID,
    plate: RECORD_OWNER.vehiclePlate,
    name: 'Isuzu Giga 10 t',
    archived: false,
    inUse: false,
    lastOdometerKm: null,
    ...overrides,
  };
}

export function buildInspectionItem(overrides: Partial<InspectionItem> = {}): InspectionItem {
  return {
    id: randomUUID(),
    companyId: COMPANY_ID,
    label: 'Tyre pressure',
    order: 0,
    archived: false,
    ...overrides,
  };
}

export function buildInspectionResult(overrides: Partial<InspectionResult> = {}): InspectionResult {
  return {
    itemId: randomUUID(),
    label: 'Tyre pressure',
    result: 'ok',
    note: null,
    photoKey: null,
    ...overrides,
  };
}

export function buildInspection(overrides: Partial<Inspection> = {}): Inspection {
  const results = overrides.results ?? [buildInspectionResult()];
  return {
    ...RECORD_OWNER,
    id: randomUUID(),
    vehicleName: 'Isuzu Giga 10 t',
    at: buildTime('05:55'),
    results,
    allOk: results.every(({ result }) => result !== 'ng'),
    ...overrides,
  };
}

export function buildDefect(overrides: Partial<Defect> = {}): Defect {
  const openedAt = buildTime('05:55', '2027-01-21');
  return {
    id: randomUUID(),
    vehicleId: VEHICLE_ID,
    itemId: randomUUID(),
    label: 'Brake fluid level',
    state: 'open',
    openedAt,
    occurrences: [
      {
        inspectionId: randomUUID(),
        at: openedAt,
        driverName: 'Aya Mori',
        note: 'Below the minimum',
        photoKey: null,
      },
    ],
    closedAt: null,
    closedByName: null,
    closeNote: null,
    ...overrides,
  };
}

export function buildRollCallAnswers(overrides: Partial<RollCallAnswers> = {}): RollCallAnswers {
  return {
    alcoholMgL: 0,
    detectorUsed: true,
    health: 'good',
    symptoms: null,
    sleepOk: true,
    checkerName: 'M. Tanaka',
    method: null,
    methodDetail: null,
    instructions: null,
    dutyReport: null,
    handoverNote: null,
    ...overrides,
  };
}

export function buildRollCall(overrides: Partial<RollCall> = {}): RollCall {
  return {
    ...RECORD_OWNER,
    ...buildRollCallAnswers(),
    id: randomUUID(),
    shiftId: null,
    type: 'pre',
    at: buildTime('05:50'),
    review: null,
    confirmation: null,
    ...overrides,
  };
}

export function buildShift(overrides: Partial<Shift> = {}): Shift {
  return {
    ...RECORD_OWNER,
    id: SHIFT_ID,
    vehicleName: 'Isuzu Giga 10 t',
    timeZone: TEST_TIME_ZONE,
    state: 'open',
    startedAt: buildTime('06:00'),
    endedAt: null,
    distanceKm: 0,
    breakMinutes: 0,
    preRollCallId: randomUUID(),
    postRollCallId: null,
    inspectionId: randomUUID(),
    locationRestricted: false,
    routeIncomplete: false,
    startOdometerKm: null,
    endOdometerKm: null,
    acknowledgedDefects: [],
    manualClose: null,
    ...overrides,
  };
}

export function buildEvent(
  type: ShiftEventType,
  time: string,
  overrides: Partial<ShiftEvent> = {},
): ShiftEvent {
  return createShiftEvent({
    id: randomUUID(),
    shiftId: SHIFT_ID,
    type,
    at: buildTime(time),
    addressState: 'failed',
    ...overrides,
  });
}

export function buildTrackPoint(overrides: Partial<TrackPoint> = {}): TrackPoint {
  return { at: buildTime('06:00'), lat: 35.58, lon: 139.74, accuracyM: 10, speedKmh: null, ...overrides };
}

/** Builds the report of an open shift that has only its `start` event. */
export function buildReport(overrides: Partial<Report> = {}): Report {
  const shift = overrides.shift ?? buildShift();
  return {
    shift,
    events: [buildEvent('start', '06:00', { shiftId: shift.id, at: shift.startedAt })],
    rollCalls: [buildRollCall({ id: shift.preRollCallId, shiftId: shift.id })],
    inspection: buildInspection({ id: shift.inspectionId }),
    corrections: [],
    trackPoints: [],
    ...overrides,
  };
}
