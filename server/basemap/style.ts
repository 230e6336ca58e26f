import type {
  ExpressionSpecification as Expression,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { COLOURS, LABEL_FONT, LABEL_PAINT } from './palette.ts';
import type { Bounds, StreetArchive } from './streetArchive.ts';
import { STREET_LABELS, STREET_PLACES_ZOOM, STREET_SHAPES } from './streetLayers.ts';
import { WORLD_MAX_ZOOM } from './tile.ts';

/** The outlines can be off by a kilometre or two, so they fade to plain land before that would show. */
const FADE = { start: 9.5, end: 11 };

const WORLD_SHAPES: LayerSpecification[] = [
  // The sea comes with the tiles, so that where they are missing, as when offline, a route is not out at sea.
  { id: 'blank', type: 'background', paint: { 'background-color': COLOURS.land } },
  {
    id: 'sea',
    type: 'fill',
    source: 'world',
    'source-layer': 'sea',
    maxzoom: FADE.end,
    paint: {
      'fill-color': COLOURS.water,
      'fill-antialias': false,
      'fill-opacity': ['interpolate', ['linear'], ['zoom'], FADE.start, 1, FADE.end, 0],
    },
  },
  {
    id: 'land',
    type: 'fill',
    source: 'world',
    'source-layer': 'land',
    maxzoom: FADE.end,
    paint: { 'fill-color': COLOURS.land },
  },
  {
    id: 'border',
    type: 'line',
    source: 'world',
    'source-layer': 'borders',
    maxzoom: FADE.start,
    paint: {
      'line-color': COLOURS.border,
      'line-width': ['interpolate', ['linear'], ['zoom'], 1, 0.5, 8, 1.4],
      'line-opacity': ['interpolate', ['linear'], ['zoom'], FADE.start - 1, 1, FADE.start, 0],
    },
  },
];

const CITY_NAMES: SymbolLayerSpecification = {
  id: 'city',
  type: 'symbol',
  source: 'world',
  'source-layer': 'cities',
  maxzoom: 15,
  layout: {
    'text-field': ['get', 'name'],
    'text-font': LABEL_FONT,
    'text-size': ['step', ['get', 'population'], 11, 100_000, 12, 1_000_000, 13],
    'text-padding': 8,
    'symbol-sort-key': ['-', ['get', 'population']],
  },
  paint: LABEL_PAINT,
};

const COUNTRY_NAMES: SymbolLayerSpecification = {
  id: 'country',
  type: 'symbol',
  source: 'world',
  'source-layer': 'countries',
  maxzoom: 8,
  filter: ['<=', ['get', 'fromZoom'], ['zoom']],
  layout: {
    'text-field': ['get', 'name'],
    'text-font': LABEL_FONT,
    'text-size': ['interpolate', ['linear'], ['zoom'], 1, 10, 6, 14],
    'text-transform': 'uppercase',
    'text-letter-spacing': 0.06,
    'text-max-width': 7,
    'symbol-sort-key': ['get', 'fromZoom'],
  },
  paint: LABEL_PAINT,
};

function outside([west, south, east, north]: Bounds): Expression {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return ['!', ['within', { type: 'Polygon', coordinates: [ring] }]];
}

/** Tile paths name no host, so that they work under whatever address the page was opened at. */
export function basemapStyle(streets: StreetArchive | null): StyleSpecification {
  const world = { type: 'vector' as const, tiles: ['/basemap/world/{z}/{x}/{y}'], maxzoom: WORLD_MAX_ZOOM };
  if (!streets)
    return { version: 8, sources: { world }, layers: [...WORLD_SHAPES, CITY_NAMES, COUNTRY_NAMES] };

  const { bounds, maxZoom, edition } = streets;
  const tiles = [`/basemap/streets/{z}/{x}/{y}?edition=${edition}`];
  return {
    version: 8,
    sources: { world, streets: { type: 'vector', tiles, bounds, maxzoom: maxZoom } },
    layers: [
      ...WORLD_SHAPES,
      ...STREET_SHAPES,
      { ...CITY_NAMES, filter: ['any', ['<', ['zoom'], STREET_PLACES_ZOOM], outside(bounds)] },
      COUNTRY_NAMES,
      ...STREET_LABELS,
    ],
  };
}
