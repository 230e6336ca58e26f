import { useAsk } from '../contexts/AskContext';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';

/** Removes a received map after a confirmation. `onConfirmed` runs just before it goes. */
export function useRemoveReceived(): (
  map: { code: string; title: string },
  onConfirmed?: () => void,
) => Promise<void> {
  const ask = useAsk();
  const toast = useToast();
  const { received } = useServices();
  return async ({ code, title }, onConfirmed) => {
    const answer = await ask({
      title: `Remove “${title}”?`,
      message: 'It leaves this device, and you get no more updates.',
      choices: [{ label: 'Remove', look: 'danger' }],
    });
    if (!answer) return;
    onConfirmed?.();
    await received.remove(code).catch((error: Error) => toast(error.message));
  };
}
