import { memo, useMemo, type ReactElement } from 'react';
import { useEditorState } from '../../contexts/EditorContext';
import { useEditorTaps } from '../../hooks/useEditorTaps';
import { AnnotationMarkers } from '../map/AnnotationMarkers';
import { RouteLine } from '../map/RouteLine';
import { PointMarkers } from './PointMarkers';
import { SelectedPointMarker } from './SelectedPointMarker';

function EditedLine(): ReactElement {
  return <RouteLine points={useEditorState(({ history }) => history.present.points)} />;
}

/** What is drawn on the Editor's map. Each part listens for its own slice of the map. */
export const EditorDrawing = memo(function EditorDrawing(): ReactElement {
  const taps = useEditorTaps();
  const saved = useEditorState(({ history }) => history.present.annotations);
  const draft = useEditorState(({ sheet }) => (sheet?.kind === 'annotation' ? sheet.draft : null));
  const annotations = useMemo(
    () =>
      draft
        ? [...saved.filter(({ id }) => id !== draft.id), { ...draft, text: draft.text.trim() || 'Your text' }]
        : saved,
    [draft, saved],
  );
  return (
    <>
      <EditedLine />
      <AnnotationMarkers
        annotations={annotations}
        frontId={draft?.id ?? null}
        onPress={taps.onAnnotation}
        onMove={taps.onAnnotationMoved}
      />
      <PointMarkers onPress={taps.onPoint} />
      <SelectedPointMarker />
    </>
  );
});
