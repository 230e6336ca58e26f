import type { Viewport } from '@route-map/core';
import { useLayoutEffect } from 'react';
import { useMapCamera } from '../../../contexts/MapCameraContext';

/** Runs `place` now and on every frame of a camera move, without a render. */
export function useEveryFrame(place: (viewport: Viewport) => void): void {
  const { live } = useMapCamera();
  useLayoutEffect(() => {
    place(live.getState());
    return live.subscribe(place);
  }, [live, place]);
}
