import type { AuditFinding } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/colors';

export const FINDING_CATEGORIES = ['rollCalls', 'shifts', 'hours', 'vehicles'] as const;
export type FindingCategory = (typeof FINDING_CATEGORIES)[number];

export const FINDING_KINDS: Record<
  AuditFinding['kind'],
  { category: FindingCategory; icon: IconName; tone: Tone }
> = {
  missingPostRollCall: { category: 'rollCalls', icon: 'clipboard-outline', tone: 'danger' },
  unreviewedRollCall: { category: 'rollCalls', icon: 'warning-outline', tone: 'danger' },
  unconfirmedRollCalls: { category: 'rollCalls', icon: 'checkmark-done-outline', tone: 'primary' },
  unclosedShift: { category: 'shifts', icon: 'flag-outline', tone: 'danger' },
  dutySpan: { category: 'hours', icon: 'time-outline', tone: 'warning' },
  maxDutySpan: { category: 'hours', icon: 'time-outline', tone: 'danger' },
  monthlyDutySpan: { category: 'hours', icon: 'calendar-outline', tone: 'danger' },
  targetRest: { category: 'hours', icon: 'moon-outline', tone: 'warning' },
  minRest: { category: 'hours', icon: 'moon-outline', tone: 'danger' },
  continuousDriving: { category: 'hours', icon: 'cafe-outline', tone: 'danger' },
  openDefect: { category: 'vehicles', icon: 'construct-outline', tone: 'warning' },
  odometerGap: { category: 'vehicles', icon: 'speedometer-outline', tone: 'warning' },
  odometerBackwards: { category: 'vehicles', icon: 'speedometer-outline', tone: 'warning' },
};
