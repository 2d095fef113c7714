import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveDriver } from '@/api/generated';
import { getInitials } from '@/components/initials';
import type { Timestamp } from '@/domain/time';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/use-formatter';
import type { MapMarker } from '@/map/messages';

import { getWorkingTone, hasFreshPosition, isWorking } from './driver-status';

type MarkerBuilder = (driver: LiveDriver, isFresh: boolean) => MapMarker | null;

// Formatting is the costly part of an update, so a marker is rebuilt only when its driver changes.
function createMarkerBuilder(t: TFunction<'liveMap'>, { formatTime }: Formatter): MarkerBuilder {
  const cache = new WeakMap<LiveDriver, { isFresh: boolean; marker: MapMarker }>();

  return (driver, isFresh) => {
    const { driverId, displayName, status, position } = driver;
    if (!position || !isWorking(driver)) return null;
    const cached = cache.get(driver);
    if (cached?.isFresh === isFresh) return cached.marker;

    const labelParts = { status: t(`status.${status}`), time: formatTime(position.at) };
    const marker: MapMarker = {
      id: driverId,
      lat: position.lat,
      lon: position.lon,
      tone: getWorkingTone(driver, isFresh),
      symbol: getInitials(displayName),
      caption: { title: displayName, subtitle: t(isFresh ? 'marker.fresh' : 'marker.stale', labelParts) },
    };
    cache.set(driver, { isFresh, marker });
    return marker;
  };
}

export function useDriverMarkers(drivers: LiveDriver[], serverNow: Timestamp): MapMarker[] {
  const { t } = useTranslation('liveMap');
  const formatter = useFormatter();
  const buildMarker = useMemo(() => createMarkerBuilder(t, formatter), [t, formatter]);

  return drivers.flatMap((driver) => buildMarker(driver, hasFreshPosition(driver, serverNow)) ?? []);
}
