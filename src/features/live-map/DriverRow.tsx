import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveDriver, LiveStatus } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import type { Coordinates } from '@/domain/geo';
import { formatAlcoholReading } from '@/domain/roll-call';
import { getElapsedMs, MINUTE_MS, type Timestamp } from '@/domain/time';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/use-formatter';
import type { Tone } from '@/theme/colors';

import { hasFreshPosition, isWorking } from './driver-status';

export interface DriverRowActions {
  onOpenDriver: (driver: LiveDriver) => void;
  onLocate?: (position: Coordinates) => void;
}

interface DriverRowProps extends DriverRowActions {
  driver: LiveDriver;
  serverNow: Timestamp;
}

const STATUS_TONES: Record<LiveStatus, Tone> = {
  onDuty: 'success',
  onBreak: 'warning',
  awaitingRollCall: 'primary',
  blocked: 'danger',
  notStarted: 'neutral',
  finished: 'neutral',
};

function describeWork(
  driver: LiveDriver,
  serverNow: Timestamp,
  t: TFunction<['liveMap', 'records']>,
  formatter: Formatter,
): string {
  const { position, lastEvent } = driver;
  if (!position) return t('row.noPosition');
  if (!hasFreshPosition(driver, serverNow)) {
    return t('row.stalePosition', {
      duration: formatter.formatDuration(getElapsedMs(position.at, serverNow) / MINUTE_MS),
    });
  }
  if (!lastEvent) return t('records:eventType.start');
  return `${t(`records:eventType.${lastEvent.type}`)} · ${formatter.formatAge(getElapsedMs(lastEvent.at, serverNow))}`;
}

function useDetailLines(driver: LiveDriver, serverNow: Timestamp): string[] {
  const { t } = useTranslation(['liveMap', 'records']);
  const formatter = useFormatter();
  const { status, shift, position, blockingRollCall } = driver;

  if (status === 'blocked' && blockingRollCall) {
    const { alcoholMgL, at } = blockingRollCall;
    return [t('row.blocked', { reading: formatAlcoholReading(alcoholMgL), time: formatter.formatTime(at) })];
  }
  if (!shift) return [];
  if (!isWorking(driver)) return [formatter.formatTimeRange(shift.startedAt, shift.workEndedAt)];

  const distance = position?.distanceKm ? ` · ${formatter.formatDistance(position.distanceKm)}` : '';
  return [describeWork(driver, serverNow, t, formatter), `${shift.vehiclePlate}${distance}`];
}

export const DriverRow = memo(function DriverRow({
  driver,
  serverNow,
  onOpenDriver,
  onLocate,
}: DriverRowProps): ReactNode {
  const { t } = useTranslation('liveMap');
  const { displayName, status, position } = driver;
  const detailLines = useDetailLines(driver, serverNow);
  const tone = isWorking(driver) && !hasFreshPosition(driver, serverNow) ? 'neutral' : STATUS_TONES[status];

  return (
    <ListRow
      title={displayName}
      subtitle={detailLines.join('\n') || undefined}
      leading={<Avatar name={displayName} tone={tone} />}
      trailing={
        (isWorking(driver) || status === 'blocked') && <Tag label={t(`status.${status}`)} tone={tone} />
      }
      onPress={status === 'notStarted' ? undefined : () => onOpenDriver(driver)}
      hasChevron={status !== 'notStarted' && !(onLocate && position)}
      control={
        onLocate &&
        position && (
          <IconButton
            icon="locate-outline"
            iconSize={22}
            color="accent"
            label={t('row.locate', { name: displayName })}
            onPress={() => onLocate(position)}
          />
        )
      }
    />
  );
});
