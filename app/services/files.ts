import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export function readPickedFile({ uri }: DocumentPickerAsset): Promise<string> {
  return new File(uri).text();
}

/** Hands a file to the user: the share sheet on a phone, a download in a browser. */
export async function offerFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  await file.write(text);
  await shareAsync(file.uri, { mimeType });
}
