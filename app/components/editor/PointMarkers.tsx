import { pickHandles, type RoutePoint } from '@route-map/core';
import { memo, type ReactElement } from 'react';
import { useEditorState } from '../../contexts/EditorContext';
import { useViewport } from '../../contexts/MapCameraContext';
import { colors } from '../../style/theme';
import { Disc } from '../map/Disc';
import { LAYERS } from '../map/layers';
import { MapPin } from '../map/surface/MapPin';

interface PointMarkerProps {
  point: RoutePoint;
  index: number;
  isLast: boolean;
  onPress: (index: number) => void;
}

const PointMarker = memo(function PointMarker({
  point,
  index,
  isLast,
  onPress,
}: PointMarkerProps): ReactElement {
  return (
    <MapPin
      at={point}
      layer={isLast ? LAYERS.routeEnd : LAYERS.point}
      look={`${index} ${isLast}`}
      label={`Point ${index + 1}`}
      onPress={() => onPress(index)}
    >
      <Disc color={isLast ? colors.finish : colors.route}>{index + 1}</Disc>
    </MapPin>
  );
});

/** The numbered handles, less the selected one. They stand still during a run of presses. */
export const PointMarkers = memo(function PointMarkers({
  onPress,
}: Pick<PointMarkerProps, 'onPress'>): ReactElement[] {
  const points = useEditorState(({ selection, history }) => selection?.before ?? history.present.points);
  const selected = useEditorState(({ selection }) => selection?.index);
  return pickHandles(points, useViewport())
    .filter((index) => index !== selected)
    .map((index) => (
      <PointMarker
        key={points[index]!.id}
        point={points[index]!}
        index={index}
        isLast={index > 0 && index === points.length - 1}
        onPress={onPress}
      />
    ));
});
