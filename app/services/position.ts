import type { LatLng } from '@route-map/core';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
} from 'expo-location';

// Left to itself, expo-location lets a browser answer with a fix of any age.
const FRESH_FIX = { accuracy: Accuracy.Balanced, maximumAge: 10_000 };

const toPlace = ({ coords }: LocationObject): LatLng => ({ lat: coords.latitude, lng: coords.longitude });

/** Asks for permission if need be. Null where that is refused or the device has no fix. */
export async function findPosition(): Promise<LatLng | null> {
  try {
    const { granted } = await requestForegroundPermissionsAsync();
    return granted ? toPlace(await getCurrentPositionAsync(FRESH_FIX)) : null;
  } catch {
    // Location services are off, or a browser withholds them over plain HTTP.
    return null;
  }
}

/** Call after `findPosition` has succeeded. Resolves to the function that stops following. */
export async function followPosition(onMove: (place: LatLng) => void): Promise<() => void> {
  const watch = await watchPositionAsync({ accuracy: Accuracy.High, distanceInterval: 2 }, (fix) =>
    onMove(toPlace(fix)),
  );
  return () => watch.remove();
}
