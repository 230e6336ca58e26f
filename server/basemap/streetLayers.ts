import type {
  ExpressionSpecification as Expression,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { COLOURS, LABEL_FONT, LABEL_PAINT } from './palette.ts';

/** From this zoom on, the street map names the towns within its bounds. */
export const STREET_PLACES_ZOOM = 10;

const NAME: Expression = ['coalesce', ['get', 'name'], ['get', 'name:latin'], ''];
const MAJOR = ['motorway', 'trunk', 'primary', 'secondary'];
const MINOR = ['tertiary', 'minor', 'service', 'busway'];
const PATHS = ['path', 'track'];
const LANDMARKS = ['railway', 'attraction', 'hospital', 'stadium', 'town_hall', 'park', 'museum', 'college'];
const IN_TUNNEL: Expression = ['==', ['get', 'brunnel'], 'tunnel'];
const IS_AREA: Expression = ['==', ['geometry-type'], 'Polygon'];

const ofClass = (classes: string[]): Expression => ['in', ['get', 'class'], ['literal', classes]];
const from = (layer: string): { source: string; 'source-layer': string } => ({
  source: 'streets',
  'source-layer': layer,
});

function roadWidth(scale: number, casing = 0): Expression {
  const at = (width: number): Expression => [
    'match',
    ['get', 'class'],
    'service',
    width * scale * 0.55 + casing,
    width * scale + casing,
  ];
  return ['interpolate', ['exponential', 1.6], ['zoom'], 8, at(0.2), 13, at(1.4), 16, at(7), 20, at(48)];
}

function roadLine(id: string, filter: Expression, colour: string, width: Expression): LayerSpecification {
  return {
    id,
    type: 'line',
    ...from('transportation'),
    minzoom: 7,
    filter,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': colour, 'line-width': width },
  };
}

function dashedLine(id: string, filter: Expression, minzoom: number, dashes: number[]): LayerSpecification {
  return {
    id,
    type: 'line',
    ...from('transportation'),
    minzoom,
    filter,
    paint: {
      'line-color': COLOURS.minorCasing,
      'line-width': ['interpolate', ['linear'], ['zoom'], 14, 0.8, 20, 3],
      'line-dasharray': dashes,
    },
  };
}

function area(
  layer: string,
  colour: string,
  minzoom: number,
  filter: Expression = IS_AREA,
): LayerSpecification {
  return {
    id: `${layer}-area`,
    type: 'fill',
    ...from(layer),
    minzoom,
    filter,
    paint: { 'fill-color': colour },
  };
}

function pointLabel(id: string, layer: string, size: number, rest: object): LayerSpecification {
  const text = layer === 'housenumber' ? (['get', 'housenumber'] satisfies Expression) : NAME;
  return {
    id,
    type: 'symbol',
    ...from(layer),
    layout: {
      'text-field': text,
      'text-font': LABEL_FONT,
      'text-size': size,
      'text-max-width': 8,
      'text-padding': 12,
    },
    paint: LABEL_PAINT,
    ...rest,
  };
}

const aboveGround = (classes: string[]): Expression => [
  'all',
  ofClass(classes),
  ['!', IN_TUNNEL],
  ['!', IS_AREA],
];

/** For tiles in the OpenMapTiles schema. */
export const STREET_SHAPES: LayerSpecification[] = [
  area('landcover', COLOURS.park, 9, ofClass(['grass', 'wood'])),
  area('landuse', COLOURS.park, 12, ofClass(['pitch', 'cemetery', 'playground', 'zoo'])),
  area('water', COLOURS.water, 7, ['!', IN_TUNNEL]),
  {
    id: 'waterway',
    type: 'line',
    ...from('waterway'),
    minzoom: 9,
    filter: ['!', IN_TUNNEL],
    paint: { 'line-color': COLOURS.water, 'line-width': roadWidth(0.4) },
  },
  area('transportation', COLOURS.land, 13, ['all', IS_AREA, ofClass(['pier', 'bridge'])]),
  roadLine('pier', aboveGround(['pier']), COLOURS.land, roadWidth(0.5)),
  {
    id: 'building',
    type: 'fill',
    ...from('building'),
    minzoom: 13,
    paint: { 'fill-color': COLOURS.building, 'fill-opacity': 0.7 },
  },
  dashedLine('tunnel', ['all', IN_TUNNEL, ofClass([...MAJOR, ...MINOR])], 14, [4, 3]),
  dashedLine('path', aboveGround(PATHS), 14, [2, 1.5]),
  dashedLine('rail', aboveGround(['rail', 'transit']), 11, [8, 1]),
  roadLine('minor-casing', aboveGround(MINOR), COLOURS.minorCasing, roadWidth(1, 1.6)),
  roadLine('major-casing', aboveGround(MAJOR), COLOURS.majorCasing, roadWidth(1.3, 1.6)),
  roadLine('minor-road', aboveGround(MINOR), COLOURS.minorRoad, roadWidth(1)),
  roadLine('major-road', aboveGround(MAJOR), COLOURS.majorRoad, roadWidth(1.3)),
];

/** Where labels collide, the later layer wins. */
export const STREET_LABELS: LayerSpecification[] = [
  pointLabel('house-number', 'housenumber', 10, { minzoom: 17.5 }),
  pointLabel('shop', 'poi', 11, { minzoom: 18, filter: ['!', ofClass([...LANDMARKS, 'bus'])] }),
  pointLabel('landmark', 'poi', 11, { minzoom: 16.5, filter: ofClass(LANDMARKS) }),
  {
    id: 'street-name',
    type: 'symbol',
    ...from('transportation_name'),
    minzoom: 14,
    filter: ofClass([...MAJOR, ...MINOR, ...PATHS]),
    layout: {
      'symbol-placement': 'line',
      'text-field': NAME,
      'text-font': LABEL_FONT,
      'text-size': ['interpolate', ['linear'], ['zoom'], 14, 10, 19, 14],
    },
    paint: LABEL_PAINT,
  },
  pointLabel('district', 'place', 12, {
    minzoom: 13,
    maxzoom: 15.5,
    filter: ofClass(['suburb', 'quarter', 'neighbourhood', 'hamlet']),
  }),
  pointLabel('town', 'place', 14, {
    minzoom: STREET_PLACES_ZOOM,
    maxzoom: 14,
    filter: ofClass(['city', 'town', 'village']),
  }),
];
