import L from 'leaflet';
import { leafletLayer } from 'protomaps-leaflet';

import type { TileMetadata } from '@/api/generated';
import { postPageMessage } from '@/platform/web-view-page';

import type { MapPageEvent, MapSettings } from '../messages';
import { buildLabelRules, buildPaintRules } from './basemap-rules';

export interface Basemap {
  configure: (settings: MapSettings) => void;
}

const TILE_SIZE_PX = 256;
const RETRY_INTERVAL_MS = 10_000;

function createTileLayer({ tilesUrl, basemapColors, language }: MapSettings, maxDataZoom: number): L.Layer {
  const layer = leafletLayer({
    url: `${tilesUrl}/{z}/{x}/{y}.mvt`,
    maxDataZoom,
    lang: language,
    paintRules: buildPaintRules(basemapColors),
    labelRules: buildLabelRules(basemapColors, language),
    backgroundColor: basemapColors.land,
  });
  // The class extends `L.GridLayer`, which its type declaration omits.
  return layer as unknown as L.Layer;
}

/** Resolves to `null` when the server is unreachable or has nothing at `url`. */
async function fetchIfAvailable(url: string): Promise<Response | null> {
  const response = await fetch(url).catch(() => null);
  return response?.status === 200 ? response : null;
}

async function fetchMetadata(tilesUrl: string): Promise<TileMetadata | null> {
  const response = await fetchIfAvailable(`${tilesUrl}/metadata`);
  // A connection that drops after the headers truncates the body.
  return response && response.json().catch(() => null);
}

/** The tile layer reports no failures, so this requests the tile that it draws at the map's centre. */
async function hasCenterTile(map: L.Map, tilesUrl: string, maxDataZoom: number): Promise<boolean> {
  const zoom = Math.min(Math.round(map.getZoom()) - 1, maxDataZoom);
  const { x, y } = map.project(map.getCenter().wrap(), zoom).divideBy(TILE_SIZE_PX).floor();
  return (await fetchIfAvailable(`${tilesUrl}/${zoom}/${x}/${y}.mvt`)) !== null;
}

export function createBasemap(map: L.Map): Basemap {
  const layers = L.layerGroup().addTo(map);
  let settings: MapSettings | null = null;
  let metadata: TileMetadata | null = null;
  let hadTiles = false;
  let retryTimer: number | undefined;

  function drawTiles(): void {
    if (settings && metadata) layers.clearLayers().addLayer(createTileLayer(settings, metadata.maxZoom));
  }

  async function checkTiles(): Promise<void> {
    if (!settings) return;
    metadata ??= await fetchMetadata(settings.tilesUrl);
    const hasTiles = metadata !== null && (await hasCenterTile(map, settings.tilesUrl, metadata.maxZoom));
    // A layer never requests a failed tile again, so it is replaced when tiles become available.
    if (layers.getLayers().length === 0 || (hasTiles && !hadTiles)) drawTiles();
    hadTiles = hasTiles;

    const attribution = metadata?.attribution ?? null;
    postPageMessage<MapPageEvent>({ type: 'basemapChange', basemap: { hasTiles, attribution } });
    window.clearTimeout(retryTimer);
    if (!hasTiles) retryTimer = window.setTimeout(checkTiles, RETRY_INTERVAL_MS);
  }

  function configure(newSettings: MapSettings): void {
    settings = newSettings;
    map.getContainer().style.background = settings.basemapColors.land;
    drawTiles();
  }

  map.on('moveend', checkTiles);
  return { configure };
}
