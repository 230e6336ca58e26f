/** What covers what on the map. A line's strokes count up from its layer. */
export const LAYERS = {
  line: 1,
  arrows: 3,
  halo: 5,
  badge: 6,
  annotation: 7,
  point: 8,
  routeEnd: 9,
  selectedPoint: 10,
  frontAnnotation: 10,
  position: 11,
} as const;
