import L from 'leaflet';

import { postPageMessage, subscribeToAppMessages } from '@/platform/web-view-page';

import type { MapCommand, MapPageEvent, MapSettings } from '../messages';
import { createBasemap } from './basemap';
import { CAPTION_PADDING, createMarkerLayer } from './marker-layer';

const MAX_FIT_ZOOM = 15;
const FOCUS_ZOOM = 16;
const ROUTE_PADDING: L.FitBoundsOptions = { padding: [44, 36] };

const map = L.map('map', {
  attributionControl: false,
  zoomControl: false,
  minZoom: 2,
  maxZoom: 18,
  zoomSnap: 0.25,
});
L.control.scale({ imperial: false, maxWidth: 80 }).addTo(map);

let clusterLabel = '';
// False once the user has chosen a view, which a resize then keeps.
let isViewFitted = false;
const basemap = createBasemap(map);
const markerLayer = createMarkerLayer(map, () => clusterLabel);
// Leaflet simplifies a line for each zoom level, to a tolerance of `smoothFactor` pixels.
const routeCasing = L.polyline([], { className: 'route-casing', weight: 8, smoothFactor: 1.5 }).addTo(map);
const routeLine = L.polyline([], { className: 'route-line', weight: 4, smoothFactor: 1.5 }).addTo(map);

function applySettings(settings: MapSettings): void {
  clusterLabel = settings.clusterLabel;
  document.documentElement.lang = settings.language;
  for (const [name, color] of Object.entries(settings.overlayColors)) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
  basemap.configure(settings);
}

function fitContent(): void {
  isViewFitted = true;
  const bounds = L.latLngBounds(markerLayer.listPositions()).extend(routeLine.getBounds());
  // A WebView can load before it has a size.
  if (!bounds.isValid() || map.getContainer().clientHeight === 0) return;
  map.invalidateSize();
  const padding = routeLine.isEmpty() ? CAPTION_PADDING : ROUTE_PADDING;
  map.fitBounds(bounds, { ...padding, maxZoom: MAX_FIT_ZOOM, animate: false });
}

function executeCommand(command: MapCommand): void {
  switch (command.type) {
    case 'configure':
      applySettings(command.settings);
      break;
    case 'updateMarkers':
      command.removedIds.forEach(markerLayer.removeMarker);
      command.changedMarkers.forEach(markerLayer.upsertMarker);
      break;
    case 'setRoute':
      routeCasing.setLatLngs(command.path);
      routeLine.setLatLngs(command.path);
      break;
    case 'fitContent':
      fitContent();
      break;
    case 'focusPosition':
      isViewFitted = false;
      map.setView([command.position.lat, command.position.lon], FOCUS_ZOOM);
      break;
  }
}

for (const eventName of ['pointerdown', 'wheel', 'keydown']) {
  window.addEventListener(eventName, () => (isViewFitted = false), { capture: true });
}
window.addEventListener('resize', () => {
  if (isViewFitted) fitContent();
});
subscribeToAppMessages(executeCommand);
postPageMessage<MapPageEvent>({ type: 'ready' });
