import L from 'leaflet';

import type { MapMarker } from '../messages';

const BUTTON_SIZE_PX = 48;
export const PIN_SIZE_PX = 26;
const MAX_PINS_PER_ROW = 4;

/** Names come from users, so text reaches the page only through `textContent`. */
function createTextElement(className: string, text: string): HTMLElement {
  const element = L.DomUtil.create('div', className);
  element.textContent = text;
  return element;
}

function createMarkerElement({ tone, symbol, caption, symbolDescription }: MapMarker): HTMLElement {
  const element = L.DomUtil.create('div', `${caption ? 'captioned-marker' : 'pin'} tone-${tone}`);
  const symbolElement = element.appendChild(createTextElement('marker-symbol', symbol));
  if (symbolDescription) {
    symbolElement.setAttribute('role', 'img');
    symbolElement.setAttribute('aria-label', symbolDescription);
  } else {
    symbolElement.setAttribute('aria-hidden', 'true');
  }
  if (caption) {
    element.setAttribute('role', 'button');
    L.DomUtil.create('div', 'marker-caption', element).append(
      createTextElement('marker-title', caption.title),
      createTextElement('marker-subtitle', caption.subtitle),
    );
  }
  return element;
}

function createIcon(element: HTMLElement, widthPx: number, heightPx = widthPx): L.DivIcon {
  return L.divIcon({ html: element, className: '', iconSize: [widthPx, heightPx] });
}

export function createMarkerIcon(marker: MapMarker): L.DivIcon {
  return createIcon(createMarkerElement(marker), marker.caption ? BUTTON_SIZE_PX : PIN_SIZE_PX);
}

export function createCountIcon(markerCount: number): L.DivIcon {
  return createIcon(createTextElement('cluster tone-primary', String(markerCount)), BUTTON_SIZE_PX);
}

/** Lays out pins that would cover each other, such as the start and the end of a round trip. */
export function createPinGridIcon(pins: MapMarker[]): L.DivIcon {
  const element = L.DomUtil.create('div', 'pin-grid');
  element.append(...pins.map(createMarkerElement));
  const columnCount = Math.min(pins.length, MAX_PINS_PER_ROW);
  return createIcon(element, columnCount * PIN_SIZE_PX, Math.ceil(pins.length / columnCount) * PIN_SIZE_PX);
}
