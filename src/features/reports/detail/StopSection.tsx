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

function HandlingTags({ stop: { waitingMinutes, handlingMinutes } }: { stop: Stop }): ReactNode {
  const { t } = useTranslation('records');
  const { formatDuration } = useFormatter();
  if (waitingMinutes === null || handlingMinutes === null) return null;

  const waitingLabel = `${t('stopField.waiting')} ${formatDuration(waitingMinutes)}`;
  return (
    <View className="ml-9 flex-row flex-wrap gap-1">
      {isLongWait(waitingMinutes) ? (
        <Tag tone="warning" icon="hourglass-outline" label={waitingLabel} />
      ) : (
        <Tag label={waitingLabel} />
      )}
      <Tag label={`${t('stopField.handling')} ${formatDuration(handlingMinutes)}`} />
    </View>
  );
}

function StopCard({ stop, stopNumber, timeZone }: StopCardProps): ReactNode {
  const { t } = useTranslation(['reports', 'records']);
  const { formatDuration, formatTime, formatTimeRange } = useFormatter(timeZone);
  const language = useLanguage();
  const { arrival, stopMinutes, waitingMinutes } = stop;
  const timeText =
    stopMinutes === null
      ? formatTime(arrival.at)
      : formatTimeRange(arrival.at, stop.isCurrent ? null : stop.endAt);
  const cargoText = describeCargo(arrival);

  return (
    <Card className="gap-2">
      <View className="flex-row items-start gap-3">
        <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-primary">
          <Text variant="micro" color="on-fill">
            {stopNumber}
          </Text>
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="subheading">{arrival.customer ?? describeEventLocation(arrival, language)}</Text>
          <Text variant="caption" tabular>
            {`${t(`records:stopKind.${stop.kind}`)} · ${timeText}`}
          </Text>
          {arrival.appointedAt && (
            <Text variant="caption">{t('stops.appointed', { time: formatTime(arrival.appointedAt) })}</Text>
          )}
          {cargoText ? <Text variant="caption">{cargoText}</Text> : null}
        </View>
        {stopMinutes !== null && (
          <View accessible className="items-end gap-0.5">
            <Text weight="bold" color="title" tabular>
              {formatDuration(stopMinutes)}
            </Text>
            <Text variant="caption">{t('records:stopField.stopTime')}</Text>
          </View>
        )}
      </View>
      <HandlingTags stop={stop} />
      {isLongWait(waitingMinutes) && (
        <Text variant="caption" color="warning" className="ml-9">
          {t('stops.longWait', { minutes: LONG_WAIT_MINUTES })}
        </Text>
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
