import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

export const COLOURS = {
  land: '#F8F4F0',
  water: '#9EBDFF',
  park: '#D8E8C8',
  building: '#DCD9D6',
  minorRoad: '#FFFFFF',
  minorCasing: '#CFCDCA',
  majorRoad: '#FFEEAA',
  majorCasing: '#E9AC77',
  border: '#B3AEA9',
  label: '#666666',
};

export const LABEL_PAINT: SymbolLayerSpecification['paint'] = {
  'text-color': COLOURS.label,
  'text-halo-color': '#FFFFFF',
  'text-halo-width': 1.2,
};

/** The style names no glyph server, so MapLibre draws labels with the first of these that the device has. */
export const LABEL_FONT = ['Noto Sans', 'Roboto', 'Helvetica Neue', 'Segoe UI', 'Arial'];
