import L from 'leaflet';
import { type MarkerCluster, MarkerClusterGroup } from 'leaflet.markercluster';

import { postPageMessage } from '@/platform/web-view-page';

import type { MapMarker, MapPageEvent } from '../messages';

export interface MarkerLayer {
  upsertMarker: (marker: MapMarker) => void;
  removeMarker: (markerId: string) => void;
  listPositions: () => L.LatLng[];
}

export const CAPTION_PADDING: L.FitBoundsOptions = { paddingTopLeft: [72, 48], paddingBottomRight: [88, 96] };

const BUTTON_SIZE_PX = 48;
const PIN_SIZE_PX = 26;
const CLUSTER_RADIUS_PX = 64;
const MIN_SEPARABLE_DISTANCE_M = 60;

/** Names come from users, so text reaches the page only through `textContent`. */
function createTextElement(className: string, text: string): HTMLElement {
  const element = L.DomUtil.create('div', className);
  element.textContent = text;
  return element;
}

function createIcon(element: HTMLElement, sizePx: number): L.DivIcon {
  return L.divIcon({ html: element, className: '', iconSize: [sizePx, sizePx] });
}

function createMarkerIcon({ tone, symbol, caption, accessibilityLabel }: MapMarker): L.DivIcon {
  const element = L.DomUtil.create('div', `marker marker-${tone}`);
  element.setAttribute('role', caption ? 'button' : 'img');
  element.setAttribute('aria-label', accessibilityLabel);
  element.append(createTextElement('marker-symbol', symbol));
  if (!caption) return createIcon(element, PIN_SIZE_PX);

  L.DomUtil.create('div', 'marker-caption', element).append(
    createTextElement('marker-title', caption.title),
    createTextElement('marker-subtitle', caption.subtitle),
  );
  return createIcon(element, BUTTON_SIZE_PX);
}

function createClusterIcon(cluster: MarkerCluster): L.DivIcon {
  return createIcon(createTextElement('cluster', String(cluster.getChildCount())), BUTTON_SIZE_PX);
}

export function createMarkerLayer(map: L.Map, getClusterLabel: () => string): MarkerLayer {
  const pinGroup = L.layerGroup().addTo(map);
  // The plugin declares its base class with the types of Leaflet 2.
  const clusterGroup = new MarkerClusterGroup({
    maxClusterRadius: CLUSTER_RADIUS_PX,
    iconCreateFunction: createClusterIcon,
    clusterLabel: (cluster) => `${getClusterLabel()}: ${cluster.getChildCount()}`,
    showCoverageOnHover: false,
    // The plugin collapses a spiderfied cluster whenever any marker changes.
    spiderfyOnMaxZoom: false,
    zoomToBoundsOnClick: false,
  }) as unknown as L.FeatureGroup;
  clusterGroup.addTo(map);
  const layersById = new Map<string, { layer: L.Marker; group: L.LayerGroup }>();

  function removeMarker(markerId: string): void {
    const entry = layersById.get(markerId);
    entry?.group.removeLayer(entry.layer);
    layersById.delete(markerId);
  }

  function upsertMarker(marker: MapMarker): void {
    removeMarker(marker.id);
    const group = marker.caption ? clusterGroup : pinGroup;
    const layer = L.marker([marker.lat, marker.lon], { icon: createMarkerIcon(marker), keyboard: false });
    layer.on('click', () => postPageMessage<MapPageEvent>({ type: 'markerPress', markerId: marker.id }));
    group.addLayer(layer);
    layersById.set(marker.id, { layer, group });
  }

  function openCluster(cluster: MarkerCluster): void {
    const bounds = cluster.getBounds();
    const diagonalM = bounds.getNorthWest().distanceTo(bounds.getSouthEast());
    if (diagonalM >= MIN_SEPARABLE_DISTANCE_M && map.getZoom() < map.getMaxZoom()) {
      cluster.zoomToBounds(CAPTION_PADDING);
      return;
    }
    const childLayers = cluster.getAllChildMarkers();
    const childEntries = [...layersById].filter(([, { layer }]) => childLayers.includes(layer));
    postPageMessage<MapPageEvent>({
      type: 'clusterPress',
      markerIds: childEntries.map(([markerId]) => markerId),
    });
  }

  clusterGroup.on('clusterclick', (event) => openCluster(event.propagatedFrom));

  return {
    upsertMarker,
    removeMarker,
    listPositions: () => Array.from(layersById.values(), ({ layer }) => layer.getLatLng()),
  };
}
