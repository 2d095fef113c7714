import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable as GestureTouchable } from 'react-native-gesture-handler';

import { IconCircle } from '@/components/IconCircle';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { countDaysBetween, getCalendarDate } from '@/domain/calendar';
import type { Shift } from '@/domain/shift';
import type { ShiftEvent } from '@/domain/shift-event';
import { useFormatter } from '@/i18n/use-formatter';

import { EVENT_ICONS } from './event-icons';
import { EventDetails } from './EventDetails';

const DELETED_ICON = { filled: 'close', tone: 'neutral' } as const;
const LONG_PRESS_DELAY_MS = 400;

interface EventRowProps {
  event: ShiftEvent;
  shift: Pick<Shift, 'date' | 'timeZone'>;
  isLast: boolean;
  isCorrected?: boolean;
  trailing?: ReactNode;
  /** Called on a long press, and on a tap too, which is how a screen reader activates the row. */
  onOpen?: (event: ShiftEvent) => void;
}

export function EventRow({ event, shift, isLast, isCorrected, trailing, onOpen }: EventRowProps): ReactNode {
  const { t } = useTranslation(['corrections', 'records']);
  const { formatTime } = useFormatter(shift.timeZone);
  const { filled, tone } = event.deleted ? DELETED_ICON : EVENT_ICONS[event.type];
  const dayOffset = countDaysBetween(shift.date, getCalendarDate(event.at, shift.timeZone));
  const textProps = { color: event.deleted ? 'secondary' : 'title', strikethrough: event.deleted } as const;

  const content = (
    <View className="min-h-14 flex-row gap-2.5 px-4">
      <View className="min-w-11 pt-1">
        <Text size={15} weight="semibold" tabular {...textProps}>
          {formatTime(event.at)}
        </Text>
        {dayOffset > 0 && <Text variant="micro">{`+${dayOffset}`}</Text>}
      </View>
      <View className="items-center">
        <IconCircle icon={filled} tone={tone} size={30} />
        {!isLast && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className="flex-1 pb-3.5">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text size={15} weight="bold" className="grow" {...textProps}>
            {t(`records:eventType.${event.type}`)}
          </Text>
          {isCorrected && <Tag label={t('corrected')} tone="primary" />}
          {trailing}
        </View>
        <EventDetails event={event} />
      </View>
    </View>
  );

  if (!onOpen || event.deleted) return content;
  return (
    <GestureTouchable
      accessible
      role="button"
      activeOpacity={0.6}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={() => onOpen(event)}
      onLongPress={() => onOpen(event)}
    >
      {content}
    </GestureTouchable>
  );
}
