import type { LiveDriver, LiveStatus } from '@/api/generated';
import { getElapsedMs, MINUTE_MS, type Timestamp } from '@/domain/time';

const MAX_FRESH_POSITION_AGE_MS = 10 * MINUTE_MS;

export const OFF_DUTY_STATUSES = [
  'blocked',
  'awaitingRollCall',
  'notStarted',
  'finished',
] as const satisfies LiveStatus[];

export function isWorking({ status }: LiveDriver): boolean {
  return status === 'onDuty' || status === 'onBreak';
}

export function hasFreshPosition({ position }: LiveDriver, serverNow: Timestamp): boolean {
  return position !== null && getElapsedMs(position.at, serverNow) <= MAX_FRESH_POSITION_AGE_MS;
}

export function getWorkingTone({ status }: LiveDriver, isFresh: boolean): 'neutral' | 'warning' | 'success' {
  if (!isFresh) return 'neutral';
  return status === 'onBreak' ? 'warning' : 'success';
}
