import { STREET_ZOOM, type LatLng } from '@route-map/core';
import { useEffect, useMemo, useState } from 'react';
import type { RoundButton } from '../components/notes/NotesOverlay';
import { useMapCamera } from '../contexts/MapCameraContext';
import { useToast } from '../contexts/ToastContext';
import { reportError } from '../services/crashes';
import { findPosition, followPosition } from '../services/position';

/** Asks for the location only once its button is pressed. The position stays in this hook. */
export function useWhereAmI(): { position: LatLng | null; button: RoundButton } {
  const camera = useMapCamera();
  const toast = useToast();
  const [position, setPosition] = useState<LatLng | null>(null);
  const isFound = position !== null;

  useEffect(() => {
    if (!isFound) return;
    const following = followPosition(setPosition).catch(reportError);
    return () => void following.then((stop) => stop?.());
  }, [isFound]);

  const button = useMemo<RoundButton>(() => {
    const locate = async (): Promise<void> => {
      const place = await findPosition();
      if (!place) return toast('Your location is not available. Allow it in your settings.');
      setPosition(place);
      camera.centre(place, Math.max(camera.live.getState().camera.zoom, STREET_ZOOM - 1));
    };
    return { label: 'Where am I', icon: 'my-location', onPress: () => void locate() };
  }, [camera, toast]);

  return { position, button };
}
