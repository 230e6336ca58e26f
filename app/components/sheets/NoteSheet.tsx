import {
  deleteNote,
  LIMITS,
  noteStyleSchema,
  POSITION_NAMES,
  saveNote,
  type Displacement,
  type Note,
  type NotePosition,
} from '@route-map/core';
import { useMemo, type ReactElement } from 'react';
import { useAsk } from '../../contexts/AskContext';
import { useEditor, useEditorState } from '../../contexts/EditorContext';
import { useServices } from '../../contexts/ServicesContext';
import { NOTE_STYLE_PREFERENCE } from '../../hooks/useNewNote';
import { useSteady } from '../../hooks/useSteady';
import { PositionPicker } from '../notes/PositionPicker';
import { DraftSheet } from './DraftSheet';
import { StyleControls } from './StyleControls';

interface NoteSheetProps {
  draft: Note;
  displacement: Displacement;
  onHeight: (height: number) => void;
}

export function NoteSheet({ draft, displacement, onHeight }: NoteSheetProps): ReactElement {
  const editor = useEditor();
  const ask = useAsk();
  const { preferences } = useServices();
  const notes = useEditorState(({ history }) => history.present.notes);
  const saved = notes.find(({ id }) => id === draft.id);
  const others = useMemo(() => notes.filter((note) => note !== saved), [notes, saved]);

  const change = (changes: Partial<Note>, choice = displacement): void =>
    editor.showSheet({ kind: 'note', draft: { ...draft, ...changes }, displacement: choice });

  const moveTo = useSteady(async (position: NotePosition) => {
    const occupant = others.find((note) => note.position === position);
    if (!occupant || position === draft.position) return change({ position });
    const answer = await ask({
      title: `Replace the note at ${POSITION_NAMES[position].toLowerCase()}?`,
      message: `“${occupant.text}”`,
      choices: [{ label: 'Replace', look: 'danger' }, ...(saved ? [{ label: 'Swap places' }] : [])],
    });
    if (answer) change({ position }, answer === 'Replace' ? 'replace' : 'swap');
  });

  return (
    <DraftSheet
      title="Note"
      text={draft.text}
      savedText={saved?.text}
      limit={LIMITS.noteLength}
      placeholder="What must nobody miss?"
      besideText={<PositionPicker chosen={draft.position} others={others} onChoose={moveTo} />}
      onText={(text) => change({ text })}
      save={(contents, text) => saveNote(contents, { ...draft, text }, displacement)}
      remove={(contents) => deleteNote(contents, draft.id)}
      onSaved={() => preferences.set(NOTE_STYLE_PREFERENCE, noteStyleSchema.parse(draft))}
      onHeight={onHeight}
    >
      <StyleControls
        text={draft}
        onText={change}
        backing={{
          name: 'Background',
          sizeName: 'Width',
          color: draft.bg_color,
          size: draft.bg_size,
          onColor: (bg_color) => change({ bg_color }),
          onSize: (bg_size) => change({ bg_size }),
        }}
      />
    </DraftSheet>
  );
}
