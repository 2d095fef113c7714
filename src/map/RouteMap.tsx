import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@/domain/geo';
import type { ShiftEvent } from '@/domain/shift-event';

import { MapView } from './MapView';
import type { MapPath } from './messages';
import { buildRouteMarkers } from './route-markers';

interface RouteMapProps {
  points: Coordinates[];
  events: ShiftEvent[];
  interactive: boolean;
}

export function RouteMap({ points, events, interactive }: RouteMapProps): ReactNode {
  const { t } = useTranslation(['map', 'records']);
  const path = useMemo((): MapPath => points.map(({ lat, lon }) => [lat, lon]), [points]);

  return (
    <MapView
      label={t('route')}
      markers={buildRouteMarkers(events, t)}
      path={path}
      interactive={interactive}
    />
  );
}
