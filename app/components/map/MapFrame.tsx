import type { Box, Dimensions } from '@route-map/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useMapCamera } from '../../contexts/MapCameraContext';
import { centredPanel, colors, sizes } from '../../style/theme';
import { MapCredits } from './surface/MapCredits';
import { MapSurface } from './surface/MapSurface';
import type { MapSurfaceProps } from './surface/props';

interface MapFrameProps extends MapSurfaceProps {
  /** The header and any notices. */
  top: ReactNode;
  /** The toolbar or the pad. */
  bottom?: ReactNode;
  /** While a sheet is open, the bottom bar gives way to this much of it. */
  sheetHeight?: number;
  /** Fills the room between the bars with notes and round buttons, and tells the camera what they cover. */
  overlay: (screen: Dimensions, free: Box) => ReactNode;
}

/** The full-bleed map of the Editor and the Viewer, and the stack of bars over it. */
export function MapFrame({
  top,
  bottom,
  sheetHeight,
  overlay,
  onTap,
  children,
}: MapFrameProps): ReactElement {
  const safe = useSafeAreaInsets();
  const hasViewport = useStore(useMapCamera().store, ({ viewport }) => viewport !== null);
  const [screen, setScreen] = useState<Dimensions | null>(null);
  const [free, setFree] = useState<Box | null>(null);
  const sides = { marginLeft: safe.left, marginRight: safe.right };

  return (
    <View
      testID="map-frame"
      style={styles.frame}
      onLayout={({ nativeEvent }) => setScreen(nativeEvent.layout)}
    >
      {hasViewport && <MapSurface onTap={onTap}>{children}</MapSurface>}
      <View style={[styles.passThrough, sides, { paddingTop: safe.top }]}>
        <View style={styles.topBars}>{top}</View>
      </View>
      <View
        testID="map-free-area"
        style={[styles.free, sides]}
        onLayout={({ nativeEvent }) => setFree(nativeEvent.layout)}
      >
        {screen && free && overlay(screen, free)}
      </View>
      {sheetHeight ? (
        <View style={[styles.passThrough, { height: sheetHeight }]} />
      ) : (
        <View style={[styles.passThrough, sides, { paddingBottom: safe.bottom }]}>
          {bottom}
          <MapCredits />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A map has a real left and right, whatever the language.
  frame: { flex: 1, direction: 'ltr', overflow: 'hidden', backgroundColor: colors.land },
  passThrough: { pointerEvents: 'box-none' },
  topBars: {
    ...centredPanel,
    gap: sizes.gap,
    padding: sizes.margin,
    paddingBottom: 0,
    pointerEvents: 'box-none',
  },
  free: { flex: 1, pointerEvents: 'box-none' },
});
