import { saveNote, type Box, type Dimensions, type Note } from '@route-map/core';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useEditor, useEditorState } from '../../contexts/EditorContext';
import { NotesOverlay, type RoundButton } from '../notes/NotesOverlay';

interface EditorNotesProps {
  screen: Dimensions;
  free: Box;
  locate: RoundButton;
}

export function EditorNotes({ screen, free, locate }: EditorNotesProps): ReactElement {
  const editor = useEditor();
  const saved = useEditorState(({ history }) => history.present.notes);
  const sheet = useEditorState((state) => state.sheet);
  const hasPad = useEditorState(({ selection }) => selection !== null);

  const notes = useMemo(() => {
    // The little map that is left above the Annotation Sheet belongs to the sign.
    if (sheet?.kind === 'annotation') return [];
    if (sheet?.kind !== 'note') return saved;
    const preview = { ...sheet.draft, text: sheet.draft.text.trim() || 'Your note' };
    return saveNote({ points: [], annotations: [], notes: saved }, preview, sheet.displacement).notes;
  }, [saved, sheet]);
  const buttons = useMemo(() => (sheet ? null : hasPad ? [] : [locate]), [hasPad, locate, sheet]);
  const edit = useCallback(
    (draft: Note) => {
      const open = editor.store.getState().sheet;
      if (!open || open.kind === 'upload') editor.showSheet({ kind: 'note', draft, displacement: 'replace' });
    },
    [editor],
  );

  const draftId = sheet?.kind === 'note' ? sheet.draft.id : undefined;
  return (
    <NotesOverlay
      screen={screen}
      free={free}
      notes={notes}
      buttons={buttons}
      draftId={draftId}
      onPress={edit}
    />
  );
}
