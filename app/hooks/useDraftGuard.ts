import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useAsk } from '../contexts/AskContext';
import { useEditor } from '../contexts/EditorContext';

/** Gives the way to close a sheet. While there is unsaved text, that and leaving the screen ask first. */
export function useDraftGuard(hasUnsavedText: boolean): () => void {
  const ask = useAsk();
  const editor = useEditor();
  const navigation = useNavigation();

  const confirmThen = async (go: () => void): Promise<void> => {
    const question = {
      title: 'Discard your text?',
      message: 'It has not been saved.',
      cancel: 'Keep editing',
    };
    if (await ask({ ...question, choices: [{ label: 'Discard', look: 'danger' }] })) go();
  };
  usePreventRemove(hasUnsavedText, ({ data }) => void confirmThen(() => navigation.dispatch(data.action)));

  const close = (): void => editor.showSheet(null);
  return hasUnsavedText ? () => void confirmThen(close) : close;
}
