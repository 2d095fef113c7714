import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { listShiftStops } from '@/domain/activities';
import type { Report } from '@/domain/report';
import { isLongWait, LONG_WAIT_MINUTES, type Stop } from '@/domain/stops';
import { MINUTE_MS } from '@/domain/time';
import { describeCargo, describeEventLocation } from '@/i18n/describe-records';
import { useFormatter, useLanguage } from '@/i18n/use-formatter';
import { useNow } from '@/platform/use-now';

import { ReportSection } from './ReportSection';

interface StopCardProps {
  stop: Stop;
  stopNumber: number;
  timeZone: string;
}

function StopDuration({
  label,
  minutes,
  isMarked,
}: {
  label: string;
  minutes: number | null;
  isMarked?: boolean;
}): ReactNode {
  const { formatDuration } = useFormatter();
  if (minutes === null) return null;
  return (
    <View accessible className="flex-1">
      <Text variant="caption">{label}</Text>
      <Text weight="bold" color={isMarked ? 'warning' : 'title'} tabular>
        {formatDuration(minutes)}
      </Text>
    </View>
  );
}

function StopCard({ stop, stopNumber, timeZone }: StopCardProps): ReactNode {
  const { t } = useTranslation(['reports', 'records']);
  const { formatTime, formatTimeRange } = useFormatter(timeZone);
  const language = useLanguage();
  const { arrival, stopMinutes, waitingMinutes, handlingMinutes } = stop;
  const timeText =
    stopMinutes === null
      ? formatTime(arrival.at)
      : formatTimeRange(arrival.at, stop.isCurrent ? null : stop.endAt);
  const appointmentText =
    arrival.appointedAt && t('stops.appointed', { time: formatTime(arrival.appointedAt) });
  const cargoText = describeCargo(arrival);

  return (
    <Card className="gap-3">
      <View className="flex-row items-start gap-3">
        <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-primary">
          <Text variant="micro" color="on-fill">
            {stopNumber}
          </Text>
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="subheading">{arrival.customer ?? describeEventLocation(arrival, language)}</Text>
          <Text variant="caption" tabular>
            {[t(`records:stopKind.${stop.kind}`), timeText, appointmentText].filter(Boolean).join(' · ')}
          </Text>
          {cargoText ? <Text variant="caption">{cargoText}</Text> : null}
          {isLongWait(waitingMinutes) && (
            <Tag
              tone="warning"
              icon="hourglass-outline"
              label={t('stops.longWait', { minutes: LONG_WAIT_MINUTES })}
              className="mt-1 self-start"
            />
          )}
        </View>
      </View>
      {stopMinutes !== null && (
        <View className="flex-row gap-2 border-t border-muted pt-3">
          <StopDuration label={t('records:stopField.stopTime')} minutes={stopMinutes} />
          <StopDuration
            label={t('records:stopField.waiting')}
            minutes={waitingMinutes}
            isMarked={isLongWait(waitingMinutes)}
          />
          <StopDuration label={t('records:stopField.handling')} minutes={handlingMinutes} />
        </View>
      )}
    </Card>
  );
}

export function StopSection({ report: { shift, events } }: { report: Report }): ReactNode {
  const { t } = useTranslation('reports');
  const stops = listShiftStops(shift, events, useNow(MINUTE_MS));
  if (stops.length === 0) return null;

  return (
    <ReportSection title={t('stops.title')}>
      {stops.map((stop, index) => (
        <StopCard key={stop.arrival.id} stop={stop} stopNumber={index + 1} timeZone={shift.timeZone} />
      ))}
    </ReportSection>
  );
}
