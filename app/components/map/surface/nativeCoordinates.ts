import { fromWorld, shortestWay, toWorld, worldWidth, type Camera, type LatLng } from '@route-map/core';
import { Platform } from 'react-native';
import type { LatLng as Coordinate, Region } from 'react-native-maps';

export const toCoordinate = ({ lat, lng }: LatLng): Coordinate => ({ latitude: lat, longitude: lng });

export const fromCoordinate = ({ latitude, longitude }: Coordinate): LatLng => ({
  lat: latitude,
  lng: shortestWay(longitude, 360),
});

/** A thin strip as wide as the view. Both maps fit it by its width, which fixes the zoom exactly. */
export function toRegion(camera: Camera, width: number): Region {
  const longitudeDelta = Math.min(350, (360 * width) / worldWidth(camera.zoom));
  return { ...toCoordinate(camera), longitudeDelta, latitudeDelta: longitudeDelta / 1000 };
}

/** The zoom comes from the region's width, because Apple's camera has none. */
export function fromRegion(region: Region, width: number): Camera {
  // Android's span is east minus west, which is negative across the antimeridian.
  const span = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  const zoom = Math.log2((360 * width) / span / worldWidth(0));
  const { lat, lng } = fromCoordinate(region);
  if (Platform.OS !== 'android') return { lat, lng, zoom };
  // Android gives the mean of the edges' latitudes, which is not the middle of a Mercator view.
  const edge = (side: number): number => toWorld({ lat: lat + (side * region.latitudeDelta) / 2, lng }).y;
  return { lat: fromWorld({ x: 0, y: (edge(1) + edge(-1)) / 2 }).lat, lng, zoom };
}
