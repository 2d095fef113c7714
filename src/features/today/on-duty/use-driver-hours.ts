import { findLatestDuty } from '@/database/reports';
import type { ShiftWithEvents } from '@/database/shifts';
import { computeContinuousDriving } from '@/domain/continuous-driving';
import { getDutySpanLimitMinutes } from '@/domain/driver-hours';
import { countWholeMinutes } from '@/domain/time';
import { useMembership } from '@/services/session-hooks';
import { useLocalQuery } from '@/services/use-local-query';

import { useClockValue } from '../use-clock-value';

interface LimitUsage {
  usedMinutes: number;
  limitMinutes: number;
  /** Negative once the limit is exceeded. */
  remainingMinutes: number;
}

/** A value is `null` when the company turned its limit off. */
interface DriverHours {
  driving: LimitUsage | null;
  dutySpan: LimitUsage | null;
}

function getLimitUsage(usedMinutes: number, limitMinutes: number | null): LimitUsage | null {
  return limitMinutes === null
    ? null
    : { usedMinutes, limitMinutes, remainingMinutes: limitMinutes - usedMinutes };
}

export function useDriverHours({ shift, events }: ShiftWithEvents): DriverHours {
  const { hourLimits } = useMembership().company;
  const dutyStartAt = useLocalQuery(findLatestDuty)?.startAt ?? shift.startedAt;
  const drivingMinutes = useClockValue((now) => computeContinuousDriving(shift, events, now).currentMinutes);
  const dutyMinutes = useClockValue((now) => countWholeMinutes(dutyStartAt, now));

  return {
    driving: getLimitUsage(drivingMinutes, hourLimits.continuousDrivingMinutes),
    dutySpan: getLimitUsage(dutyMinutes, getDutySpanLimitMinutes(hourLimits)),
  };
}
