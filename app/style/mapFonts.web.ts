import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { FontDisplay, loadAsync } from 'expo-font';
import { reportError } from '../services/crashes';
import type * as Phone from './mapFonts';

export const mapFonts: typeof Phone.mapFonts = {
  regular: { fontFamily: 'NotoSans_400Regular, sans-serif' },
  bold: { fontFamily: 'NotoSans_700Bold, sans-serif' },
};

/** Resolves at once: text shows in the system's face until Noto Sans has arrived. */
export const loadMapFonts: typeof Phone.loadMapFonts = async () => {
  loadAsync({
    NotoSans_400Regular: { uri: NotoSans_400Regular, display: FontDisplay.SWAP },
    NotoSans_700Bold: { uri: NotoSans_700Bold, display: FontDisplay.SWAP },
  }).catch(reportError);
};
