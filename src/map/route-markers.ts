import type { TFunction } from 'i18next';

import type { Coordinates } from '@/domain/geo';
import type { ShiftEvent, ShiftEventType } from '@/domain/shift-event';
import { listWaypoints } from '@/domain/waypoints';

import type { MapMarker, MarkerTone } from './messages';

const ENDPOINT_TONES: Partial<Record<ShiftEventType, MarkerTone>> = { start: 'success', end: 'dark' };

export function buildRouteMarkers(events: ShiftEvent[], t: TFunction<['map', 'records']>): MapMarker[] {
  return listWaypoints(events).map(({ event, ...waypoint }) => ({
    ...waypoint,
    id: event.id,
    tone: ENDPOINT_TONES[event.type] ?? 'primary',
    symbolDescription: `${waypoint.symbol}: ${t(`records:eventType.${event.type}`)}`,
  }));
}

export function hasRouteContent(points: Coordinates[], events: ShiftEvent[]): boolean {
  return points.length > 0 || listWaypoints(events).length > 0;
}
