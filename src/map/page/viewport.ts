import type L from 'leaflet';

import type { Coordinates } from '@/domain/geo';

export interface Viewport {
  /** Shows all content, and keeps doing so until the user chooses a view. */
  fitContent: () => void;
  /** Call it after the content changes. */
  followContent: () => void;
  focusPosition: (position: Coordinates) => void;
}

interface ContentArea {
  bounds: L.LatLngBounds;
  padding: L.FitBoundsOptions;
}

// Unlike its cluster plugin, Leaflet does not read this setting.
export const IS_MOTION_ALLOWED = !window.matchMedia('(prefers-reduced-motion: reduce)').matches;

const MAX_FIT_ZOOM = 15;
const FOCUS_ZOOM = 16;

export function createViewport(map: L.Map, getContentArea: () => ContentArea): Viewport {
  let isFollowing = false;
  let fittedBounds: L.LatLngBounds | null = null;

  function fitContent(): void {
    isFollowing = true;
    const { bounds, padding } = getContentArea();
    // A WebView can load before it has a size.
    if (!bounds.isValid() || map.getContainer().clientHeight === 0) return;
    map.invalidateSize().fitBounds(bounds, { ...padding, maxZoom: MAX_FIT_ZOOM, animate: false });
    fittedBounds = map.getBounds();
  }

  function followContent(): void {
    if (!isFollowing) return;
    const { bounds } = getContentArea();
    if (bounds.isValid() && !fittedBounds?.contains(bounds)) fitContent();
  }

  function focusPosition({ lat, lon }: Coordinates): void {
    isFollowing = false;
    map.setView([lat, lon], FOCUS_ZOOM, IS_MOTION_ALLOWED ? {} : { animate: false });
  }

  for (const eventName of ['pointerdown', 'wheel', 'keydown']) {
    window.addEventListener(eventName, () => (isFollowing = false), { capture: true });
  }
  window.addEventListener('resize', () => {
    if (isFollowing) fitContent();
  });

  return { fitContent, followContent, focusPosition };
}
