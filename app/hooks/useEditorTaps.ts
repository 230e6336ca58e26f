import {
  annotationAt,
  arrangeAnnotations,
  moveAnnotation,
  nearestWithinReach,
  NEW_ANNOTATIONS,
  type Annotation,
  type LatLng,
} from '@route-map/core';
import { useMemo } from 'react';
import { useEditor } from '../contexts/EditorContext';
import { useMapCamera } from '../contexts/MapCameraContext';

interface EditorTaps {
  onMap: (place: LatLng) => void;
  onPoint: (index: number) => void;
  onAnnotation: (annotation: Annotation, touched?: LatLng) => void;
  onAnnotationMoved: (id: string, place: LatLng) => void;
}

/** What a touch on the map means. A phone may report one touch twice, so each of these is safe to repeat. */
export function useEditorTaps(): EditorTaps {
  const editor = useEditor();
  const { live } = useMapCamera();

  return useMemo(() => {
    const state = editor.store.getState;

    const edit = (draft: Annotation): void => {
      if (!state().sheet) editor.showSheet({ kind: 'annotation', draft });
    };

    const onMap: EditorTaps['onMap'] = (place) => {
      const { mode, selection, sheet, history } = state();
      if (sheet?.kind === 'upload') editor.showSheet(null);
      if (sheet) return;

      const { points, annotations } = history.present;
      const viewport = live.getState();
      const point = mode === 'route' ? nearestWithinReach(points, place, viewport.camera.zoom) : null;
      if (point !== null || selection) return editor.select(point);

      const annotation = annotationAt(arrangeAnnotations(annotations, viewport, null), place, viewport);
      if (annotation) edit(annotation);
      else if (mode === 'route') editor.addPoint(place);
      else editor.startAnnotation({ ...NEW_ANNOTATIONS[mode], lat: place.lat, lng: place.lng });
    };

    return {
      onMap,
      // A sign's marker also catches taps that are meant for a point on it, or for the map beside its post.
      onAnnotation: (annotation, touched) => (touched ? onMap(touched) : edit(annotation)),
      onPoint(index) {
        const { mode, sheet, history } = state();
        if (mode === 'route' && !sheet) editor.select(index);
        else onMap(history.present.points[index]!);
      },
      onAnnotationMoved(id, place) {
        const { sheet } = state();
        if (sheet?.kind === 'annotation' && sheet.draft.id === id) {
          editor.showSheet({ ...sheet, draft: { ...sheet.draft, ...place } });
        } else {
          editor.apply((contents) => moveAnnotation(contents, id, place));
        }
      },
    };
  }, [editor, live]);
}
