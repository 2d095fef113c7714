import type { Coordinates } from '@/domain/geo';
import type { BasemapColors } from '@/theme/basemap-colors';

/** The page exposes each of these as a CSS variable of the same name. */
export interface OverlayColors extends Record<MarkerTone, string> {
  route: string;
  markerText: string;
  surface: string;
  border: string;
  title: string;
  secondary: string;
}

export interface MapSettings {
  /** The only address that the page requests. */
  tilesUrl: string;
  language: string;
  /** Screen readers read it before a cluster's marker count. */
  clusterLabel: string;
  basemapColors: BasemapColors;
  overlayColors: OverlayColors;
}

export type MarkerTone = 'primary' | 'success' | 'warning' | 'neutral' | 'dark';

export interface MapMarker extends Coordinates {
  id: string;
  tone: MarkerTone;
  /** The characters inside the circle. */
  symbol: string;
  /** A marker with a caption is a button. One without is a small pin. */
  caption?: { title: string; subtitle: string };
  /** What screen readers read for `symbol`, which they otherwise skip. */
  symbolDescription?: string;
}

export type MapPath = [lat: number, lon: number][];

export interface BasemapState {
  /** Whether there is a tile at the map's centre. */
  hasTiles: boolean;
  attribution: string | null;
}

/** Sent by the app to the page. */
export type MapCommand =
  | { type: 'configure'; settings: MapSettings }
  | { type: 'updateMarkers'; changedMarkers: MapMarker[]; removedIds: string[] }
  | { type: 'setRoute'; path: MapPath }
  | { type: 'fitContent' }
  | { type: 'focusPosition'; position: Coordinates };

/** Sent by the page to the app. */
export type MapPageEvent =
  | { type: 'ready' }
  | { type: 'markerPress'; markerId: string }
  // Sent for a cluster that no zoom level separates.
  | { type: 'clusterPress'; markerIds: string[] }
  | { type: 'basemapChange'; basemap: BasemapState };
