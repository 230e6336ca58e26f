import { fitContents, isEmpty, STREET_ZOOM, WORLD_CAMERA } from '@route-map/core';
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { findPosition } from '../services/position';
import { createEditor, type Editor } from '../stores/editorStore';
import { createMapCamera, type MapCamera } from '../stores/mapCamera';

/** Makes the editor and camera for a map that is open, and ties both to its stored copy. */
export function useEditorSession(id: string): { editor: Editor; camera: MapCamera } {
  const { ownMaps } = useServices();
  const toast = useToast();
  const [session] = useState(() => {
    const { contents, camera } = ownMaps.store.getState().opened[id]!;
    return {
      editor: createEditor(contents, toast),
      camera: createMapCamera((screen, insets) => camera ?? fitContents(contents, screen, insets)),
      isNew: !camera && isEmpty(contents),
    };
  });

  useEffect(() => {
    const { editor, camera } = session;
    const subscriptions = [
      editor.store.subscribe(({ history }) => ownMaps.setContents(id, history.present)),
      ownMaps.store.subscribe(({ opened }) => {
        // A change from outside, such as another tab's, becomes a step that can be undone.
        const stored = opened[id]?.contents;
        if (stored && stored !== editor.store.getState().history.present) editor.apply(() => stored);
      }),
      camera.store.subscribe(({ viewport }, before) => {
        if (viewport && viewport !== before.viewport) ownMaps.rememberCamera(id, viewport.camera);
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [id, ownMaps, session]);

  useEffect(() => {
    const { editor, camera, isNew } = session;
    if (!isNew) return;
    void findPosition().then((place) => {
      // A fix can be slow, and must not pull the map from under someone who has started.
      const hasStarted =
        !isEmpty(editor.store.getState().history.present) ||
        camera.live.getState().camera.zoom > WORLD_CAMERA.zoom + 1;
      if (place && !hasStarted) camera.centre(place, STREET_ZOOM);
    });
  }, [session]);

  return session;
}
