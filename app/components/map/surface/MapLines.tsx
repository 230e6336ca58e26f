import { splitAtAntimeridian, type LatLng } from '@route-map/core';
import { dequal } from 'dequal/lite';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { toCoordinate } from './nativeCoordinates';
import type { MapLinesProps } from './props';

type RunProps = Omit<MapLinesProps, 'lines' | 'over'> & { run: LatLng[] };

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

/** Counts the changes of `value`, a render late, so that what depends on it never holds up a press. */
function useChangeCount(value: unknown): number {
  const deferred = useDeferredValue(value);
  const [seen, setSeen] = useState({ value, count: 0 });
  if (seen.value !== deferred) setSeen({ value: deferred, count: seen.count + 1 });
  return seen.count;
}

export function MapLines({ lines, over, ...look }: MapLinesProps): ReactElement[] {
  // A new key adds the lines to the map again, which puts them back on top.
  const lifts = useChangeCount(Platform.OS === 'ios' && over);
  return lines
    .flatMap(splitAtAntimeridian)
    .filter((run) => run.length > 1)
    .map((run, index) => <Run key={`${lifts} ${index}`} run={run} {...look} />);
}
