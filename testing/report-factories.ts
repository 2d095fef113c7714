import { randomUUID } from 'node:crypto';

import type { Correction } from '@/domain/correction';
import type { ReportSummary } from '@/domain/report';
import type { RollCallReview } from '@/domain/roll-call';
import type { ShiftEvent } from '@/domain/shift-event';

import { buildShift, buildTime, TEST_DATE } from './factories';

export const MANUAL_CLOSE = {
  endedAt: buildTime('17:00'),
  closedAt: buildTime('20:00'),
  closedByName: 'Mika Tanaka',
  reason: 'Forgot End work',
};

export const CONFIRMATION = { confirmedAt: buildTime('18:00'), confirmedByName: 'Mika Tanaka' };

/** Builds the summary of a closed shift with a new id. */
export function buildReportSummary(overrides: Partial<ReportSummary> = {}): ReportSummary {
  const shift = buildShift({
    id: randomUUID(),
    state: 'closed',
    endedAt: buildTime('17:00'),
    postRollCallId: randomUUID(),
  });
  return { ...shift, flagged: false, ngCount: 0, stopCount: 0, ...overrides };
}

export function buildManuallyClosedShift() {
  return buildShift({ state: 'closed', endedAt: MANUAL_CLOSE.endedAt, manualClose: MANUAL_CLOSE });
}

export function buildReview(overrides: Partial<RollCallReview> = {}): RollCallReview {
  return {
    reviewedAt: buildTime('06:10'),
    reviewedByName: 'Mika Tanaka',
    note: null,
    retestAllowed: false,
    ...overrides,
  };
}

export function buildTimeCorrection(event: ShiftEvent, previousTime: string): Correction {
  return {
    id: randomUUID(),
    shiftId: event.shiftId,
    eventId: event.id,
    kind: 'time',
    reason: 'Tapped late',
    correctedAt: buildTime('18:00'),
    correctedByName: 'Mika Tanaka',
    previousAt: buildTime(previousTime),
    at: event.at,
    address: null,
  };
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

/** Builds the response of `GET /reports/totals` for shifts that all fall on `TEST_DATE`. */
export function buildTotals(shiftCount: number, distanceKm = 0) {
  return {
    shiftCount,
    distanceKm,
    days: shiftCount > 0 ? [{ date: TEST_DATE, shiftCount, distanceKm }] : [],
  };
}
