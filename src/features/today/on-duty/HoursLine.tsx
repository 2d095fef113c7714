import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ShiftWithEvents } from '@/database/shifts';
import { computeContinuousDriving } from '@/domain/continuous-driving';
import { useFormatter } from '@/i18n/use-formatter';

import { useClockValue } from '../use-clock-value';
import { useDriverHours } from './use-driver-hours';

function HoursItem({
  icon,
  label,
  isAtLimit,
}: {
  icon: IconName;
  label: string;
  isAtLimit: boolean;
}): ReactNode {
  const color = isAtLimit ? 'plate' : 'on-fill';
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={isAtLimit ? 'warning' : icon} size={15} color={color} />
      <Text variant="caption" weight="semibold" color={color} tabular>
        {label}
      </Text>
    </View>
  );
}

/** The bottom line of the duty card. */
export function HoursLine({ shift, events }: ShiftWithEvents): ReactNode {
  const { t } = useTranslation('today', { keyPrefix: 'hours' });
  const { formatClockDuration } = useFormatter();
  const { driving, dutySpan } = useDriverHours({ shift, events });
  const minutesUntilReset = useClockValue(
    (now) => computeContinuousDriving(shift, events, now).minutesUntilReset,
  );

  function describeBreakStatus(drivingMinutesLeft: number): string {
    if (shift.state === 'onBreak')
      return minutesUntilReset > 0 ? t('restLonger', { minutes: minutesUntilReset }) : t('rested');
    return drivingMinutesLeft > 0
      ? t('breakDueIn', { duration: formatClockDuration(drivingMinutesLeft) })
      : t('breakDueNow');
  }

  if (!driving && !dutySpan) return null;
  return (
    <View className="gap-2">
      <View className="h-px bg-on-fill opacity-20" />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {driving && (
          <HoursItem
            icon="cafe-outline"
            isAtLimit={driving.remainingMinutes <= 0}
            label={describeBreakStatus(driving.remainingMinutes)}
          />
        )}
        {dutySpan && (
          <HoursItem
            icon="time-outline"
            isAtLimit={dutySpan.remainingMinutes <= 0}
            label={t('dutySpan', {
              duration: formatClockDuration(dutySpan.usedMinutes),
              limit: formatClockDuration(dutySpan.limitMinutes),
            })}
          />
        )}
      </View>
    </View>
  );
}
