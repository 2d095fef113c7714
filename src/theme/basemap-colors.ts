import type { ColorScheme } from './colors';

const LIGHT_BASEMAP_COLORS = {
  land: '#EBEDF1',
  water: '#C3DBF3',
  park: '#D3E7D1',
  building: '#E1E4EA',
  road: '#FFFFFF',
  highway: '#FFEDB8',
  roadCasing: '#CBD0DA',
  railway: '#B4BAC6',
  label: '#5C6370',
};

export type BasemapColors = typeof LIGHT_BASEMAP_COLORS;

export const BASEMAP_COLORS: Record<ColorScheme, BasemapColors> = {
  light: LIGHT_BASEMAP_COLORS,
  dark: {
    land: '#1D212C',
    water: '#10243F',
    park: '#1B2E27',
    building: '#242936',
    road: '#434B60',
    highway: '#6B6654',
    roadCasing: '#171A23',
    railway: '#4A5165',
    label: '#9CA3B4',
  },
};
