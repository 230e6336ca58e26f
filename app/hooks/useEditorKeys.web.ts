import { useIsFocused } from '@react-navigation/native';
import type { Direction } from '@route-map/core';
import { useEffect } from 'react';
import { useEditor } from '../contexts/EditorContext';
import { useMapCamera } from '../contexts/MapCameraContext';

const ARROWS: Record<string, Direction> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
};

export function useEditorKeys(): void {
  const editor = useEditor();
  const { live } = useMapCamera();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const actionFor = ({
      key,
      ctrlKey,
      metaKey,
      altKey,
      shiftKey,
    }: KeyboardEvent): (() => void) | undefined => {
      if (ctrlKey || metaKey)
        return { z: shiftKey ? editor.redo : editor.undo, y: editor.redo }[key.toLowerCase()];
      if (altKey || !editor.store.getState().selection) return undefined;
      const direction = ARROWS[key];
      if (direction) return () => editor.nudge(direction, live.getState().camera.zoom);
      return key === 'Delete' || key === 'Backspace' ? editor.deleteSelected : undefined;
    };
    const onKey = (event: KeyboardEvent): void => {
      // Sheets and dialogs have text fields, which need these keys themselves.
      if (editor.store.getState().sheet || document.querySelector('[aria-modal=true]')) return;
      const action = actionFor(event);
      if (!action) return;
      event.preventDefault();
      event.stopPropagation();
      action();
    };
    // Captured, so that an arrow moves the point and does not also pan the map.
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  }, [editor, isFocused, live]);
}
