import type { ReactElement } from 'react';
import { useEditorState } from '../../contexts/EditorContext';
import { AnnotationSheet } from '../sheets/AnnotationSheet';
import { NoteSheet } from '../sheets/NoteSheet';
import { UploadSheet } from '../sheets/UploadSheet';

export function EditorSheets({
  id,
  onHeight,
}: {
  id: string;
  onHeight: (height: number) => void;
}): ReactElement | null {
  const sheet = useEditorState((state) => state.sheet);
  switch (sheet?.kind) {
    case 'upload':
      return <UploadSheet id={id} onHeight={onHeight} />;
    case 'annotation':
      return <AnnotationSheet draft={sheet.draft} onHeight={onHeight} />;
    case 'note':
      return <NoteSheet draft={sheet.draft} displacement={sheet.displacement} onHeight={onHeight} />;
    default:
      return null;
  }
}
