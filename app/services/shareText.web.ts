import { Share } from 'react-native';
import type * as Phone from './shareText';

export const shareText: typeof Phone.shareText = (message) =>
  Share.share({ message }).then(
    () => true,
    // Desktops and plain HTTP have no share sheet. An abort is the user closing one.
    (error: Error) => error.name === 'AbortError',
  );
