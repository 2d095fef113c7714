import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Gradient } from '@/components/Gradient';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import type { ShiftWithEvents } from '@/database/shifts';
import { findEndEvent } from '@/domain/shift-event';
import { useFormatter } from '@/i18n/use-formatter';
import { MOTION_DURATION_MS } from '@/theme/effects';

import { ElapsedTime } from './ElapsedTime';
import { HoursLine } from './HoursLine';

export function DutyCard({ shift, events }: ShiftWithEvents): ReactNode {
  const { t } = useTranslation('today');
  const { formatNumber } = useFormatter();
  const isOnBreak = shift.state === 'onBreak';
  const breakStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOnBreak ? 1 : 0, { duration: MOTION_DURATION_MS }),
  }));

  return (
    <Gradient name="duty" className="gap-1.5 rounded-card px-4 pb-2.5 pt-3.5">
      <Animated.View style={[StyleSheet.absoluteFill, breakStyle]}>
        <Gradient name="break" className="flex-1" />
      </Animated.View>
      <View className="mb-1 flex-row items-center gap-2">
        <Plate plate={shift.vehiclePlate} />
        <Text size={14} weight="medium" color="on-fill" numberOfLines={1} className="flex-1">
          {shift.vehicleName}
        </Text>
      </View>
      <View className="flex-row items-end gap-2">
        <ElapsedTime shift={shift} events={events} />
        <View accessible className="items-end">
          <Text variant="caption" color="on-fill-muted">
            {t('duty.distance')}
          </Text>
          <Text variant="display" color="on-fill" tabular>
            {formatNumber(shift.distanceKm, 1)}
            <Text weight="semibold" color="on-fill">
              {' km'}
            </Text>
          </Text>
        </View>
      </View>
      {!findEndEvent(events) && <HoursLine shift={shift} events={events} />}
    </Gradient>
  );
}
