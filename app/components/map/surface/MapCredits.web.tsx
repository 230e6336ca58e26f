import { scaleBar, WORLD_CAMERA } from '@route-map/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { useMapCamera } from '../../../contexts/MapCameraContext';
import { colors } from '../../../style/theme';
import { useBaseMap } from './useBaseMap.web';

const STREETS_EXPECTED_FROM_ZOOM = 11;
const WIDEST_SCALE = 64;

export const MapCredits = memo(function MapCredits(): ReactElement {
  const baseMap = useBaseMap();
  const camera = useStore(useMapCamera().store, ({ viewport }) => viewport?.camera ?? WORLD_CAMERA);
  const scale = scaleBar(camera, WIDEST_SCALE);
  const [west, south, east, north] = baseMap?.streets ?? [0, 0, 0, 0];
  const hasStreets = camera.lng > west && camera.lng < east && camera.lat > south && camera.lat < north;

  return (
    <View testID="map-credits" style={styles.strip}>
      <Text style={[styles.text, styles.scale, { width: scale.width, minWidth: scale.width }]}>
        {scale.label}
      </Text>
      <View style={styles.words}>
        {baseMap && !hasStreets && camera.zoom >= STREETS_EXPECTED_FROM_ZOOM && (
          <Text style={[styles.text, styles.hint]}>This server has no streets for this area</Text>
        )}
        <Text style={styles.text}>{baseMap?.credits}</Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, padding: 4, pointerEvents: 'none' },
  words: { flex: 1, alignItems: 'flex-end' },
  text: {
    paddingHorizontal: 3,
    backgroundColor: colors.veil,
    color: colors.text,
    fontSize: 10,
    lineHeight: 14,
    textAlign: 'right',
  },
  hint: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  scale: {
    paddingHorizontal: 1,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.text,
    textAlign: 'left',
    // A browser-only value, which React Native's types lack.
    ...({ whiteSpace: 'nowrap' } as object),
  },
});
