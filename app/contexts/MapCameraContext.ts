import type { Viewport } from '@route-map/core';
import { createContext } from 'react';
import { useStore } from 'zustand';
import type { MapCamera } from '../stores/mapCamera';
import { useRequired } from './required';

export const MapCameraContext = createContext<MapCamera | null>(null);

export const useMapCamera = (): MapCamera => useRequired(MapCameraContext);

/** For what is drawn on the map, which is mounted only once there is a viewport. */
export function useViewport(): Viewport {
  return useStore(useMapCamera().store, ({ viewport }) => viewport!);
}
