import { directionArrows, type LatLng } from '@route-map/core';
import { memo, type ReactElement } from 'react';
import { useViewport } from '../../contexts/MapCameraContext';
import { colors } from '../../style/theme';
import { LAYERS } from './layers';
import { MapLines } from './surface/MapLines';

const CASED_LINE = [
  { color: colors.surface, width: 8 },
  { color: colors.route, width: 5 },
];
const ARROW = [
  { color: colors.route, width: 5 },
  { color: colors.surface, width: 1.8 },
];

export const RouteLine = memo(function RouteLine({ points }: { points: readonly LatLng[] }): ReactElement {
  const arrows = directionArrows(points, useViewport());
  return (
    <>
      <MapLines testID="route-line" lines={[points]} strokes={CASED_LINE} layer={LAYERS.line} />
      <MapLines testID="route-arrows" lines={arrows} strokes={ARROW} layer={LAYERS.arrows} over={points} />
    </>
  );
});
