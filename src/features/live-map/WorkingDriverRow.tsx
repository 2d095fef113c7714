import compact from 'lodash/compact';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LiveDriver } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Coordinates } from '@/domain/geo';
import { getElapsedMs, MINUTE_MS, type Timestamp } from '@/domain/time';
import { useFormatter } from '@/i18n/use-formatter';

import { getWorkingTone, hasFreshPosition } from './driver-status';

export interface WorkingDriverRowProps {
  driver: LiveDriver;
  serverNow: Timestamp;
  onOpenDriver: (driver: LiveDriver) => void;
  onLocate?: (position: Coordinates) => void;
}

export const WorkingDriverRow = memo(function WorkingDriverRow({
  driver,
  serverNow,
  onOpenDriver,
  onLocate,
}: WorkingDriverRowProps): ReactNode {
  const { t } = useTranslation(['liveMap', 'records']);
  const { formatAge, formatDistance, formatDuration } = useFormatter();
  const { displayName, status, shift, position, lastEvent } = driver;
  const isFresh = hasFreshPosition(driver, serverNow);
  const tone = getWorkingTone(driver, isFresh);
  const distanceText = position?.distanceKm ? formatDistance(position.distanceKm) : null;

  function describeActivity(): string {
    if (!position) return t('row.noPosition');
    if (!isFresh) {
      return t('row.stalePosition', {
        duration: formatDuration(getElapsedMs(position.at, serverNow) / MINUTE_MS),
      });
    }
    if (!lastEvent) return t('records:eventType.start');
    return `${t(`records:eventType.${lastEvent.type}`)} · ${formatAge(getElapsedMs(lastEvent.at, serverNow))}`;
  }

  return (
    <View className="flex-row items-center border-b border-muted">
      <Touchable
        feedback="highlight"
        onPress={() => onOpenDriver(driver)}
        className={`flex-1 flex-row items-center gap-3 py-2.5 pl-4 ${onLocate ? '' : 'pr-4'}`}
      >
        <Avatar name={displayName} tone={tone} />
        <View className="flex-1">
          <View className="mb-0.5 flex-row items-center gap-2">
            <Text variant="subheading" className="shrink">
              {displayName}
            </Text>
            <Tag label={t(`status.${status}`)} tone={tone} />
          </View>
          <Text variant="caption">{describeActivity()}</Text>
          <Text variant="caption" tabular>
            {compact([shift?.vehiclePlate, distanceText]).join(' · ')}
          </Text>
        </View>
      </Touchable>
      {onLocate && (
        <View className="px-1">
          <IconButton
            icon="locate-outline"
            iconSize={22}
            color="accent"
            label={t('row.locate', { name: displayName })}
            disabled={!position}
            onPress={() => position && onLocate(position)}
          />
        </View>
      )}
    </View>
  );
});
