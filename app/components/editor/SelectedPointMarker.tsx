import type { LatLng } from '@route-map/core';
import { memo, useEffect, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useEditorState } from '../../contexts/EditorContext';
import { useMapCamera } from '../../contexts/MapCameraContext';
import { colors } from '../../style/theme';
import { LAYERS } from '../map/layers';
import { MapPin } from '../map/surface/MapPin';

const CROSSHAIR = 'M22 4V19M22 25V40M4 22H19M25 22H40';

// Hollow, so that the ground under the point shows.
const RING = (
  <Svg width={44} height={44} fill="none">
    <Circle cx={22} cy={22} r={19} stroke={colors.surface} strokeWidth={5} fill="none" />
    <Path d={CROSSHAIR} stroke={colors.surface} strokeWidth={3} />
    <Circle cx={22} cy={22} r={19} stroke={colors.danger} strokeWidth={2.5} fill="none" />
    <Path d={CROSSHAIR} stroke={colors.danger} strokeWidth={1.2} />
  </Svg>
);

const OriginMarker = memo(function OriginMarker({ at }: { at: LatLng }): ReactElement {
  return (
    <MapPin at={at} layer={LAYERS.halo} testID="point-origin">
      <Svg width={14} height={14}>
        <Circle
          cx={7}
          cy={7}
          r={6}
          stroke={colors.secondary}
          strokeWidth={1.2}
          strokeDasharray="2 2"
          fill="none"
        />
      </Svg>
    </MapPin>
  );
});

export const SelectedPointMarker = memo(function SelectedPointMarker(): ReactElement | null {
  const selection = useEditorState((state) => state.selection);
  const point = useEditorState(
    (state) => state.selection && state.history.present.points[state.selection.index],
  );
  const camera = useMapCamera();
  const layout = useStore(camera.store, (state) => state.layout);

  useEffect(() => {
    if (point) camera.reveal(point);
  }, [camera, layout, point]);

  if (!selection || !point) return null;
  return (
    <>
      <OriginMarker at={selection.before[selection.index]!} />
      <MapPin
        at={point}
        layer={LAYERS.selectedPoint}
        label={`Point ${selection.index + 1}, selected`}
        testID="selected-point"
      >
        {RING}
      </MapPin>
    </>
  );
});
