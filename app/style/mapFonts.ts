import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';

/** Signs, bubbles and notes use one face everywhere, so that they wrap alike on every device. */
export const mapFonts: Record<'regular' | 'bold', TextStyle> = {
  regular: { fontFamily: 'NotoSans_400Regular' },
  bold: { fontFamily: 'NotoSans_700Bold' },
};

export function loadMapFonts(): Promise<void> {
  return loadAsync({ NotoSans_400Regular, NotoSans_700Bold });
}
