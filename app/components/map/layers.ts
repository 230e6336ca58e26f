/** What covers what on the map. A line's strokes count up from its layer. */
export const LAYERS = {
  line: 1,
  arrows: 3,
  halo: 4,
  annotation: 5,
  badge: 6,
  point: 7,
  routeEnd: 8,
  selectedPoint: 9,
  position: 10,
} as const;
