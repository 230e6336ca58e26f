import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type Region } from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMapCamera } from '../../../contexts/MapCameraContext';
import { SEE_THROUGH } from './MapPin';
import { fromCoordinate, fromRegion, toRegion } from './nativeCoordinates';
import { GLIDE_MS, type MapSurfaceProps } from './props';

export function MapSurface({ onTap, children }: MapSurfaceProps): ReactElement {
  const { live, attach, report } = useMapCamera();
  const { bottom } = useSafeAreaInsets();
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(live.getState().camera, live.getState().width));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    const glideTo = (region: Region, duration: number): void =>
      map.current?.animateToRegion(region, duration);
    // The camera may have been sent elsewhere while the map was starting.
    glideTo(toRegion(live.getState().camera, live.getState().width), 0);
    attach((camera) => glideTo(toRegion(camera, live.getState().width), GLIDE_MS));
  }, [attach, isReady, live]);

  const follow = (isSettled: boolean) => (region: Region) => {
    if (isReady) report(fromRegion(region, live.getState().width), isSettled);
  };

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      // Lifts Google's logo over the navigation bar, and keeps the centre where it was. Apple does this itself.
      mapPadding={
        isReady && Platform.OS === 'android' ? { top: bottom, bottom, left: 0, right: 0 } : undefined
      }
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChange={follow(false)}
      onRegionChangeComplete={follow(true)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onTap(fromCoordinate(nativeEvent.coordinate));
      }}
      onMarkerPress={({ nativeEvent: { id, coordinate } }) => {
        // On Android a marker keeps a tap from the map, even where it has no use for it.
        if (Platform.OS === 'android' && id === SEE_THROUGH) onTap(fromCoordinate(coordinate));
      }}
    >
      {children}
    </MapView>
  );
}
