import { evenInsets, fitCamera, MAX_ZOOM, screenProjection, type LatLng } from '@route-map/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { colors, sizes } from '../../style/theme';
import { Icon } from '../common/Icon';

const TILE = { width: 56, height: 56 };

export function RouteThumbnail({ outline }: { outline: LatLng[] }): ReactElement {
  const project = screenProjection({ ...TILE, camera: fitCamera(outline, TILE, evenInsets(11), MAX_ZOOM) });
  const corners = outline.map(project).map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);
  return (
    <View aria-hidden style={styles.tile}>
      {outline.length > 1 ? (
        <Svg {...TILE}>
          <Polyline
            points={corners.join(' ')}
            fill="none"
            stroke={colors.route}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name="map" color={colors.route} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...TILE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    backgroundColor: colors.tint,
  },
});
