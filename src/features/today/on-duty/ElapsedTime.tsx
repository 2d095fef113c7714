import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { ShiftWithEvents } from '@/database/shifts';
import { findEndEvent } from '@/domain/shift-event';
import { findUnfinishedBreak } from '@/domain/shift-totals';
import { countWholeMinutes } from '@/domain/time';
import { useFormatter } from '@/i18n/use-formatter';

import { useClockValue } from '../use-clock-value';

/** Shows the length of the current break during one, and the time on duty otherwise. */
export function ElapsedTime({ shift, events }: ShiftWithEvents): ReactNode {
  const { t } = useTranslation('today');
  const { formatClockDuration, formatTime } = useFormatter(shift.timeZone);
  const endEvent = findEndEvent(events);
  const breakStart = findUnfinishedBreak(events);
  const workMinutes = useClockValue((now) => countWholeMinutes(shift.startedAt, endEvent?.at ?? now));
  const breakMinutes = useClockValue((now) => breakStart && countWholeMinutes(breakStart.at, now));

  function getCaption(): string {
    if (endEvent) return t('duty.ended', { time: formatTime(endEvent.at) });
    if (breakStart) return t('duty.onBreak', { duration: formatClockDuration(workMinutes) });
    return t('duty.since', { time: formatTime(shift.startedAt) });
  }

  return (
    <View accessible className="flex-1">
      <Text variant="caption" color="on-fill-muted">
        {getCaption()}
      </Text>
      <Text variant="display" color="on-fill" tabular>
        {formatClockDuration(breakMinutes ?? workMinutes)}
      </Text>
    </View>
  );
}
