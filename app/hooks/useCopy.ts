import { setStringAsync } from 'expo-clipboard';
import { useToast } from '../contexts/ToastContext';

export function useCopy(): (text: string, confirmation: string) => Promise<void> {
  const toast = useToast();
  return async (text, confirmation) =>
    toast((await setStringAsync(text)) ? confirmation : 'Copying is not allowed here.');
}
