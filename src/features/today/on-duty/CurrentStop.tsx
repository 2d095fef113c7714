import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ShiftWithEvents } from '@/database/shifts';
import type { ShiftEvent } from '@/domain/shift-event';
import { computeWaitingMinutes, isLongWait, listStops, type Stop, STOP_EVENT_TYPES } from '@/domain/stops';
import type { Timestamp } from '@/domain/time';
import { StopDetailsSheet } from '@/features/corrections/StopDetailsSheet';
import { useFormatter } from '@/i18n/use-formatter';

import { useClockValue } from '../use-clock-value';
import { useRecordEvent } from './use-record-event';

function findCurrentStop(events: ShiftEvent[], now: Timestamp): Stop | undefined {
  return listStops(events, now).find((stop) => stop.isCurrent);
}

/** Returns the current stop's handling time once handling has started, and its waiting time until then. */
function computePhaseMinutes(events: ShiftEvent[], now: Timestamp): number {
  const stop = findCurrentStop(events, now);
  if (!stop) return 0;
  return stop.handlingMinutes ?? computeWaitingMinutes(stop.arrival, now, events);
}

export function CurrentStop({ shift, events }: ShiftWithEvents): ReactNode {
  const { t } = useTranslation(['today', 'records']);
  const { formatClockDuration, formatTime } = useFormatter(shift.timeZone);
  const recordEvent = useRecordEvent();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const minutes = useClockValue((now) => computePhaseMinutes(events, now));
  // `now` affects only a stop's durations, which are not read here.
  const stop = findCurrentStop(events, shift.startedAt);

  if (!stop) return null;
  const { kind, arrival, handlingStart } = stop;
  const handlingStartType = STOP_EVENT_TYPES[kind].handlingStart;
  const hasLongWait = !handlingStart && isLongWait(minutes);
  const appointment = arrival.appointedAt && t('stop.appointed', { time: formatTime(arrival.appointedAt) });
  const details = [arrival.customer, appointment].filter(Boolean).join(' · ');

  return (
    <View
      className={`flex-row items-center gap-2 rounded-card border pr-2 ${hasLongWait ? 'border-warning bg-warning-tint' : 'border-border bg-surface'}`}
    >
      <Touchable
        onPress={() => setIsSheetOpen(true)}
        className="min-h-[68px] flex-1 flex-row items-center py-2 pl-3.5"
      >
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            {hasLongWait && <Icon name="hourglass" size={16} color="warning" />}
            <Text variant="heading" color={hasLongWait ? 'warning' : 'title'} tabular className="shrink">
              {t(`stop.${handlingStart ? kind : 'waiting'}`, { duration: formatClockDuration(minutes) })}
            </Text>
          </View>
          <Text variant="caption" weight="semibold" color="accent" numberOfLines={2}>
            {details || t('stop.addDetails')}
          </Text>
        </View>
        {handlingStart && <Icon name="chevron-forward" size={18} color="disabled" />}
      </Touchable>
      {!handlingStart && (
        <Button
          variant={hasLongWait ? 'outline' : 'tonal'}
          label={t(`records:eventType.${handlingStartType}`)}
          disabled={shift.state === 'onBreak'}
          onPress={() => recordEvent(handlingStartType)}
          className="max-w-[50%]"
        />
      )}
      {isSheetOpen && (
        <StopDetailsSheet
          shift={shift}
          events={events}
          event={arrival}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
