import L from 'leaflet';
import {
  type MarkerCluster,
  MarkerClusterGroup,
  type MarkerClusterGroupOptions,
} from 'leaflet.markercluster';

import { postPageMessage } from '@/platform/web-view-page';

import type { MapMarker, MapPageEvent } from '../messages';
import { arrangeCaptions } from './caption-layout';
import { createCountIcon, createMarkerIcon, createPinGridIcon, PIN_SIZE_PX } from './marker-icons';

export interface MarkerLayer {
  updateMarkers: (changedMarkers: MapMarker[], removedIds: string[]) => void;
  listPositions: () => L.LatLng[];
}

export const CAPTION_PADDING: L.FitBoundsOptions = { paddingTopLeft: [64, 66], paddingBottomRight: [80, 80] };

// A small fleet arranges its captions, and clusters only markers that would hide each other.
const MAX_SMALL_FLEET_SIZE = 30;
const SMALL_FLEET_CLUSTER_RADIUS_PX = 28;
const LARGE_FLEET_CLUSTER_RADIUS_PX = 72;
const MIN_SEPARABLE_DISTANCE_M = 60;

function addClusterGroup(map: L.Map, options: MarkerClusterGroupOptions): L.FeatureGroup {
  // Spiderfying is off because the plugin collapses a spiderfied cluster whenever any marker changes.
  const group = new MarkerClusterGroup({ ...options, showCoverageOnHover: false, spiderfyOnMaxZoom: false });
  // The plugin declares its base class with the types of Leaflet 2.
  return (group as unknown as L.FeatureGroup).addTo(map);
}

export function createMarkerLayer(map: L.Map, getClusterLabel: () => string): MarkerLayer {
  const entriesById = new Map<string, { marker: MapMarker; layer: L.Marker; group: L.FeatureGroup }>();
  let isLargeFleet = false;
  const pinGroup = addClusterGroup(map, {
    maxClusterRadius: PIN_SIZE_PX,
    iconCreateFunction: (cluster: MarkerCluster) => createPinGridIcon(listClusterMarkers(cluster)),
    clusterLabel: (cluster: MarkerCluster) =>
      listClusterMarkers(cluster)
        .map((pin) => pin.symbol)
        .join(', '),
  });
  const captionedGroup = addClusterGroup(map, {
    maxClusterRadius: () => (isLargeFleet ? LARGE_FLEET_CLUSTER_RADIUS_PX : SMALL_FLEET_CLUSTER_RADIUS_PX),
    iconCreateFunction: (cluster: MarkerCluster) => createCountIcon(cluster.getChildCount()),
    clusterLabel: (cluster: MarkerCluster) => `${getClusterLabel()}: ${cluster.getChildCount()}`,
    zoomToBoundsOnClick: false,
  });

  function listClusterMarkers(cluster: MarkerCluster): MapMarker[] {
    const childLayers = cluster.getAllChildMarkers();
    return [...entriesById.values()]
      .filter(({ layer }) => childLayers.includes(layer))
      .map(({ marker }) => marker);
  }

  function removeMarker(markerId: string): void {
    const entry = entriesById.get(markerId);
    entry?.group.removeLayer(entry.layer);
    entriesById.delete(markerId);
  }

  function upsertMarker(marker: MapMarker): void {
    removeMarker(marker.id);
    const group = marker.caption ? captionedGroup : pinGroup;
    const layer = L.marker([marker.lat, marker.lon], { icon: createMarkerIcon(marker), keyboard: false });
    layer.on('click', () => postPageMessage<MapPageEvent>({ type: 'markerPress', markerId: marker.id }));
    entriesById.set(marker.id, { marker, layer, group });
    group.addLayer(layer);
  }

  function arrangeSmallFleet(): void {
    if (entriesById.size <= MAX_SMALL_FLEET_SIZE) arrangeCaptions(map.getContainer());
  }

  function updateMarkers(changedMarkers: MapMarker[], removedIds: string[]): void {
    removedIds.forEach(removeMarker);
    changedMarkers.forEach(upsertMarker);
    arrangeSmallFleet();
    if (isLargeFleet || entriesById.size <= MAX_SMALL_FLEET_SIZE) return;

    isLargeFleet = true;
    // The plugin reads the radius again only when it is cleared.
    const layers = captionedGroup.getLayers();
    captionedGroup.clearLayers().addLayer(L.layerGroup(layers));
  }

  function openCluster(cluster: MarkerCluster): void {
    const bounds = cluster.getBounds();
    const diagonalM = bounds.getNorthWest().distanceTo(bounds.getSouthEast());
    if (diagonalM >= MIN_SEPARABLE_DISTANCE_M && map.getZoom() < map.getMaxZoom()) {
      cluster.zoomToBounds(CAPTION_PADDING);
    } else {
      const markerIds = listClusterMarkers(cluster).map(({ id }) => id);
      postPageMessage<MapPageEvent>({ type: 'clusterPress', markerIds });
    }
  }

  captionedGroup.on('clusterclick', (event) => openCluster(event.propagatedFrom));
  captionedGroup.on('animationend', arrangeSmallFleet);
  // The plugin adds the markers of a new view after this listener has run.
  map.on('moveend', () => requestAnimationFrame(arrangeSmallFleet));

  return {
    updateMarkers,
    listPositions: () => Array.from(entriesById.values(), ({ layer }) => layer.getLatLng()),
  };
}
