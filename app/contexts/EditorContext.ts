import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Editor, EditorState } from '../stores/editorStore';
import { useRequired } from './required';

export const EditorContext = createContext<Editor | null>(null);

export const useEditor = (): Editor => useRequired(EditorContext);

export function useEditorState<Slice>(pick: (state: EditorState) => Slice): Slice {
  return useStore(useEditor().store, pick);
}
