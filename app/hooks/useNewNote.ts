import {
  cutToLength,
  FIRST_NOTE_STYLE,
  freePosition,
  inReadingOrder,
  noteStyleSchema,
  POSITION_NAMES,
} from '@route-map/core';
import { useAsk } from '../contexts/AskContext';
import { useEditor } from '../contexts/EditorContext';
import { useServices } from '../contexts/ServicesContext';
import { newId } from '../services/ids';

export const NOTE_STYLE_PREFERENCE = 'noteStyle';

/** Starts a note on a free place, in the last style used. With none free, it offers the six for editing. */
export function useNewNote(): () => Promise<void> {
  const editor = useEditor();
  const ask = useAsk();
  const { preferences } = useServices();

  return async () => {
    const notes = inReadingOrder(editor.store.getState().history.present.notes);
    const position = freePosition(notes);
    const style = preferences.get(NOTE_STYLE_PREFERENCE, noteStyleSchema) ?? FIRST_NOTE_STYLE;
    let draft = position && { id: newId(), text: '', ...style, position };
    if (!draft) {
      const labels = notes.map(
        (note) => `${POSITION_NAMES[note.position]}: ${cutToLength(note.text.replace(/\s+/g, ' '), 14)}…`,
      );
      const chosen = await ask({
        title: 'All six places have a note',
        message: 'Choose one to edit or delete.',
        choices: labels.map((label) => ({ label })),
      });
      draft = notes.find((_, index) => labels[index] === chosen);
    }
    if (draft) editor.showSheet({ kind: 'note', draft, displacement: 'replace' });
  };
}
