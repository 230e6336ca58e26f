import type { LatLng } from '@route-map/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../style/theme';
import { Disc } from './Disc';
import { LAYERS } from './layers';
import { MapPin } from './surface/MapPin';

export function PositionMarker({ at }: { at: LatLng }): ReactElement {
  return (
    <MapPin at={at} layer={LAYERS.position} label="You are here">
      <View style={styles.halo}>
        <Disc color={colors.route} />
      </View>
    </MapPin>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 12, borderRadius: 24, backgroundColor: colors.routeHalo },
});
