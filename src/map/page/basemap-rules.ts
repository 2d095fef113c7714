import {
  CenteredTextSymbolizer,
  exp,
  type Filter,
  GeomType,
  type LabelRule,
  LineLabelSymbolizer,
  LineSymbolizer,
  type PaintRule,
  PolygonSymbolizer,
} from 'protomaps-leaflet';

import type { BasemapColors } from '@/theme/basemap-colors';

// Layer names and `kind` values are those of the Protomaps basemap schema.
const PARK_KINDS = ['park', 'national_park', 'nature_reserve', 'forest', 'wood', 'grass', 'golf_course'];
const ROAD_CLASSES = [
  { kind: 'minor_road', color: 'road', minZoom: 13, maxWidthPx: 12 },
  { kind: 'major_road', color: 'road', minZoom: 8, maxWidthPx: 16 },
  { kind: 'highway', color: 'highway', minZoom: 5, maxWidthPx: 22 },
] as const;
const MIN_ROAD_WIDTH_PX = 1;
const MAX_ROAD_WIDTH_ZOOM = 18;
const ROAD_WIDTH_BASE = 1.6;
const CASING_WIDTH_PX = 1.5;

function filterByKind(...kinds: string[]): Filter {
  return (_zoom, feature) => kinds.includes(String(feature.props.kind));
}

function buildAreaRule(dataLayer: string, fill: string, filter: Filter = () => true): PaintRule {
  return {
    dataLayer,
    symbolizer: new PolygonSymbolizer({ fill }),
    filter: (zoom, feature) => feature.geomType === GeomType.Polygon && filter(zoom, feature),
  };
}

function buildRoadRule(road: (typeof ROAD_CLASSES)[number], color: string, extraWidthPx: number): PaintRule {
  const width = exp(ROAD_WIDTH_BASE, [
    [road.minZoom, MIN_ROAD_WIDTH_PX + extraWidthPx],
    [MAX_ROAD_WIDTH_ZOOM, road.maxWidthPx + extraWidthPx],
  ]);
  return {
    dataLayer: 'roads',
    minzoom: road.minZoom,
    symbolizer: new LineSymbolizer({ color, width, lineCap: 'round', lineJoin: 'round' }),
    filter: filterByKind(road.kind),
  };
}

// The library's default rules draw every road in one colour and without a casing.
export function buildPaintRules(colors: BasemapColors): PaintRule[] {
  const dashedLine = new LineSymbolizer({ color: colors.railway, dash: [4, 3], dashColor: colors.railway });
  return [
    buildAreaRule('landuse', colors.park, filterByKind(...PARK_KINDS)),
    buildAreaRule('water', colors.water),
    {
      dataLayer: 'water',
      symbolizer: new LineSymbolizer({ color: colors.water, width: 2 }),
      filter: filterByKind('river', 'canal'),
    },
    { ...buildAreaRule('buildings', colors.building), minzoom: 15 },
    { dataLayer: 'boundaries', symbolizer: dashedLine, filter: filterByKind('country', 'region') },
    { dataLayer: 'roads', symbolizer: dashedLine, filter: filterByKind('rail') },
    ...ROAD_CLASSES.map((road) => buildRoadRule(road, colors.roadCasing, CASING_WIDTH_PX)),
    ...ROAD_CLASSES.map((road) => buildRoadRule(road, colors[road.color], 0)),
  ];
}

/** Earlier rules win where labels collide. */
export function buildLabelRules(colors: BasemapColors, language: string): LabelRule[] {
  const { fontFamily } = getComputedStyle(document.body);
  const text = {
    labelProps: [`name:${language}`, 'name'],
    fill: colors.label,
    stroke: colors.land,
    width: 2,
    lineHeight: 1.4,
  };
  const roadLabel = new LineLabelSymbolizer({ ...text, font: `400 11px ${fontFamily}` });
  return [
    {
      dataLayer: 'places',
      symbolizer: new CenteredTextSymbolizer({ ...text, font: `500 13px ${fontFamily}` }),
      filter: filterByKind('country', 'locality'),
      sort: (first, second) => Number(first.min_zoom) - Number(second.min_zoom),
    },
    {
      dataLayer: 'places',
      minzoom: 13,
      symbolizer: new CenteredTextSymbolizer({ ...text, font: `500 12px ${fontFamily}` }),
      filter: filterByKind('macrohood', 'neighbourhood'),
    },
    { dataLayer: 'roads', minzoom: 14, symbolizer: roadLabel, filter: filterByKind('highway', 'major_road') },
    { dataLayer: 'roads', minzoom: 16, symbolizer: roadLabel, filter: filterByKind('minor_road') },
  ];
}
