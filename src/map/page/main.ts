import L from 'leaflet';

import { postPageMessage, subscribeToAppMessages } from '@/platform/web-view-page';

import type { MapCommand, MapPageEvent, MapSettings } from '../messages';
import { createBasemap } from './basemap';
import { CAPTION_PADDING, createMarkerLayer } from './marker-layer';
import { createViewport, IS_MOTION_ALLOWED } from './viewport';

// The app draws a button over the top-right corner.
const ROUTE_PADDING: L.FitBoundsOptions = { paddingTopLeft: [30, 24], paddingBottomRight: [56, 32] };

const map = L.map('map', {
  attributionControl: false,
  zoomControl: false,
  minZoom: 2,
  maxZoom: 18,
  // With whole zoom levels, fitted content can fill as little as half of the view.
  zoomSnap: 0.25,
  zoomAnimation: IS_MOTION_ALLOWED,
});
L.control.scale({ imperial: false, maxWidth: 80 }).addTo(map);

let clusterLabel = '';
const basemap = createBasemap(map);
const markerLayer = createMarkerLayer(map, () => clusterLabel);
// Leaflet simplifies a line for each zoom level, to a tolerance of `smoothFactor` pixels.
const routeCasing = L.polyline([], { className: 'route-casing', weight: 8, smoothFactor: 1.5 }).addTo(map);
const routeLine = L.polyline([], { className: 'route-line', weight: 4, smoothFactor: 1.5 }).addTo(map);
const viewport = createViewport(map, () => ({
  bounds: L.latLngBounds(markerLayer.listPositions()).extend(routeLine.getBounds()),
  padding: routeLine.isEmpty() ? CAPTION_PADDING : ROUTE_PADDING,
}));

function applySettings(settings: MapSettings): void {
  clusterLabel = settings.clusterLabel;
  document.documentElement.lang = settings.language;
  for (const [name, color] of Object.entries(settings.overlayColors)) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
  basemap.configure(settings);
}

function executeCommand(command: MapCommand): void {
  switch (command.type) {
    case 'configure':
      applySettings(command.settings);
      break;
    case 'updateMarkers':
      markerLayer.updateMarkers(command.changedMarkers, command.removedIds);
      viewport.followContent();
      break;
    case 'setRoute':
      routeCasing.setLatLngs(command.path);
      routeLine.setLatLngs(command.path);
      viewport.followContent();
      break;
    case 'fitContent':
      viewport.fitContent();
      break;
    case 'focusPosition':
      viewport.focusPosition(command.position);
      break;
  }
}

subscribeToAppMessages(executeCommand);
postPageMessage<MapPageEvent>({ type: 'ready' });
