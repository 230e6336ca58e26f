import { pickHandles, type LatLng } from '@route-map/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/MapCameraContext';
import { colors } from '../../style/theme';
import { LAYERS } from '../map/layers';
import { MapPin } from '../map/surface/MapPin';

export function ChangeMarkers({ places }: { places: readonly LatLng[] }): ReactElement[] {
  return pickHandles(places, useViewport()).map((index) => (
    <MapPin key={index} at={places[index]!} layer={LAYERS.halo} testID="change-mark">
      <View style={styles.halo} />
    </MapPin>
  ));
}

const styles = StyleSheet.create({
  halo: {
    width: 44,
    height: 44,
    borderWidth: 2,
    borderRadius: 22,
    borderColor: colors.highlight,
    backgroundColor: colors.highlightHalo,
  },
});
