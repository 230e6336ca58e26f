import {
  annotationShape,
  deleteAnnotation,
  LIMITS,
  saveAnnotation,
  shiftByPixels,
  type Annotation,
} from '@route-map/core';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useEditor, useEditorState } from '../../contexts/EditorContext';
import { useMapCamera } from '../../contexts/MapCameraContext';
import { DraftSheet } from './DraftSheet';
import { StyleControls } from './StyleControls';

interface AnnotationSheetProps {
  draft: Annotation;
  onHeight: (height: number) => void;
}

const TIP_MARGIN = 12;

/** The preview is the sign itself, on the map, so the camera keeps it above the sheet. */
function useKeptInView(draft: Annotation): void {
  const camera = useMapCamera();
  const layout = useStore(camera.store, (state) => state.layout);
  useEffect(() => {
    const { zoom } = camera.live.getState().camera;
    const { body, stem, paddingY, lineHeight } = annotationShape(draft);
    const { x, y } = body;
    const corners = [shiftByPixels(draft, { x, y }, zoom), shiftByPixels(draft, { x: -x, y: 0 }, zoom)];
    if (!layout || corners.every(camera.isInView)) return;
    // Of a sign that is taller than the room, the foot shows; above a keyboard, just the last line.
    const rise = Math.max(
      stem + paddingY + lineHeight / 2,
      Math.min(-y / 2, layout.clear.height / 2 - TIP_MARGIN),
    );
    camera.centre(shiftByPixels(draft, { x: 0, y: -rise }, zoom), zoom);
  }, [camera, draft, layout]);
}

export function AnnotationSheet({ draft, onHeight }: AnnotationSheetProps): ReactElement {
  const editor = useEditor();
  const saved = useEditorState(({ history }) =>
    history.present.annotations.find(({ id }) => id === draft.id),
  );
  const name = draft.kind === 'sign' ? 'Sign' : 'Bubble';
  const change = (changes: Partial<Annotation>): void =>
    editor.showSheet({ kind: 'annotation', draft: { ...draft, ...changes } });
  useKeptInView(draft);

  return (
    <DraftSheet
      title={name}
      text={draft.text}
      savedText={saved?.text}
      limit={LIMITS.annotationLength}
      placeholder={`What does the ${draft.kind} say?`}
      onText={(text) => change({ text })}
      save={(contents, text) => saveAnnotation(contents, { ...draft, text })}
      remove={(contents) => deleteAnnotation(contents, draft.id)}
      onHeight={onHeight}
    >
      <StyleControls
        text={draft}
        onText={change}
        backing={{
          name,
          sizeName: `${name} size`,
          color: draft.sign_color,
          size: draft.sign_size,
          onColor: (sign_color) => change({ sign_color }),
          onSize: (sign_size) => change({ sign_size }),
        }}
      />
    </DraftSheet>
  );
}
