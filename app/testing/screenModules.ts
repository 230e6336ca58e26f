// The device's own modules that screens call directly. Import this before the app.
import { Dimensions, Linking, Share } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FakeDisk } from './fakeFileSystem';
import { DENSITY, SCREEN } from './fakeMaps';

export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const freshDevice = () => ({
  /** Null while the user refuses it. */
  location: null as { latitude: number; longitude: number } | null,
  haptics: [] as ('tick' | 'commit')[],
  clipboard: '',
  sharedTexts: [] as string[],
  sharedFiles: [] as { name: string; mimeType: string; text: string }[],
  /** What the user chooses in the document picker. Null cancels. */
  pickedFile: null as { text: string; size?: number } | null,
  /** The link that starts the app. */
  launchUrl: null as string | null,
});
const mockDevice = freshDevice();
const mockDisk = new FakeDisk();
mockDisk.folders.add('cache');
export { mockDevice as device };

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: async () => ({ granted: mockDevice.location !== null }),
  getCurrentPositionAsync: async () => ({ coords: mockDevice.location }),
  watchPositionAsync: async () => ({ remove() {} }),
}));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  selectionAsync: async () => mockDevice.haptics.push('tick'),
  impactAsync: async () => mockDevice.haptics.push('commit'),
}));
jest.mock('expo-clipboard', () => ({
  async setStringAsync(text: string) {
    mockDevice.clipboard = text;
    return true;
  },
}));
jest.mock('expo-file-system', () => require('./fakeFileSystem').fakeFileSystem(mockDisk, { alive: true }));
jest.mock('expo-document-picker', () => ({
  async getDocumentAsync() {
    if (!mockDevice.pickedFile) return { canceled: true, assets: null };
    const { text, size = text.length } = mockDevice.pickedFile;
    mockDisk.files.set('cache/picked', text);
    return { canceled: false, assets: [{ uri: 'cache/picked', name: 'picked.gpx', size }] };
  },
}));
jest.mock('expo-sharing', () => ({
  shareAsync: async (uri: string, { mimeType }: { mimeType: string }) =>
    mockDevice.sharedFiles.push({
      name: uri.replace('cache/', ''),
      mimeType,
      text: mockDisk.files.get(uri)!,
    }),
}));

/** The system hands a link to the running app. */
export function followLink(url: string) {
  const { calls, results } = jest.mocked(Linking.addEventListener).mock;
  calls.forEach(([, listener], index) => {
    if (results[index].value.remove.mock.calls.length === 0) listener({ url });
  });
}

beforeAll(() => {
  const window = { ...SCREEN, scale: DENSITY, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  jest.mocked(useSafeAreaInsets).mockReturnValue(INSETS);
  jest.mocked(Linking.getInitialURL).mockImplementation(async () => mockDevice.launchUrl);
  jest.spyOn(Share, 'share').mockImplementation(async ({ message }) => {
    mockDevice.sharedTexts.push(message!);
    return { action: 'sharedAction' };
  });
});

beforeEach(() => void Object.assign(mockDevice, freshDevice()));
