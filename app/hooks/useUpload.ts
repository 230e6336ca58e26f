import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAsk } from '../contexts/AskContext';
import { useServices } from '../contexts/ServicesContext';
import { failedWith } from '../services/errors';
import type { UploadOutcome } from '../services/maps/sharing';

/** Uploads a map. Where that needs a decision, it asks the maker, and changes nothing until they answer. */
export function useUpload(id: string): UseMutationResult<UploadOutcome | null, Error, void> {
  const { sharing } = useServices();
  const ask = useAsk();

  async function settleConflict(): Promise<UploadOutcome | null> {
    const answer = await ask({
      title: 'Another device has uploaded this map',
      message: 'Recipients have that version. Which one do you want to keep?',
      choices: [{ label: 'Take the other version' }, { label: 'Upload mine over it', look: 'danger' }],
    });
    if (answer === 'Upload mine over it') return sharing.keepMine(id);
    if (answer) await sharing.takeTheirs(id);
    return null;
  }

  async function offerNewCode(): Promise<UploadOutcome | null> {
    const answer = await ask({
      title: 'This device cannot update that code',
      message:
        'It no longer has the key that the map was shared with, as after a phone is restored. To keep the code, enter your recovery key in Settings. Or share the map under a new code, and send that to your recipients.',
      choices: [{ label: 'Share under a new code', look: 'filled' }],
    });
    return answer && sharing.shareUnderNewCode(id);
  }

  return useMutation({
    mutationFn: () =>
      sharing.upload(id).catch((error: unknown) => {
        if (failedWith(error, 'stale_version')) return settleConflict();
        if (failedWith(error, 'not_owner')) return offerNewCode();
        throw error;
      }),
  });
}
