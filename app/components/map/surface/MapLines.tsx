import { splitAtAntimeridian, type LatLng } from '@route-map/core';
import { dequal } from 'dequal/lite';
import { memo, type ReactElement } from 'react';
import { Polyline } from 'react-native-maps';
import { toCoordinate } from './nativeCoordinates';
import type { MapLinesProps } from './props';

type RunProps = Omit<MapLinesProps, 'lines'> & { run: LatLng[] };

// Compared by value, so that only the lines that moved cross to the native side.
const Run = memo(function Run({ run, strokes, layer, testID }: RunProps): ReactElement[] {
  const coordinates = run.map(toCoordinate);
  return strokes.map(({ color, width }, index) => (
    <Polyline
      key={index}
      testID={testID}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      zIndex={layer + index}
    />
  ));
}, dequal);

export function MapLines({ lines, ...look }: MapLinesProps): ReactElement[] {
  return lines
    .flatMap(splitAtAntimeridian)
    .filter((run) => run.length > 1)
    .map((run, index) => <Run key={index} run={run} {...look} />);
}
