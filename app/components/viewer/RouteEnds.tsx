import { endsMeet, type LatLng } from '@route-map/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/MapCameraContext';
import { colors } from '../../style/theme';
import { Icon } from '../common/Icon';
import { Disc } from '../map/Disc';
import { LAYERS } from '../map/layers';
import { MapPin } from '../map/surface/MapPin';

const START = (
  <Disc color={colors.route}>
    <Icon name="play-arrow" size={16} color={colors.surface} />
  </Disc>
);
const FINISH = (
  <Disc color={colors.finish}>
    <Icon name="flag" size={14} color={colors.surface} />
  </Disc>
);

/** Where the route ends as it began, the two stand side by side. */
export const RouteEnds = memo(function RouteEnds({
  start,
  finish,
}: {
  start: LatLng;
  finish: LatLng;
}): ReactElement {
  if (endsMeet(start, finish, useViewport().camera.zoom)) {
    return (
      <MapPin at={start} layer={LAYERS.routeEnd} label="Start and finish">
        <View style={styles.pair}>
          {START}
          {FINISH}
        </View>
      </MapPin>
    );
  }
  return (
    <>
      <MapPin at={start} layer={LAYERS.routeEnd} label="Start">
        {START}
      </MapPin>
      <MapPin at={finish} layer={LAYERS.routeEnd} label="Finish">
        {FINISH}
      </MapPin>
    </>
  );
});

const styles = StyleSheet.create({ pair: { flexDirection: 'row' } });
