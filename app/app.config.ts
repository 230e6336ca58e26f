// Reads SERVER_URL, GOOGLE_MAPS_API_KEY and APP_ID from the environment or .env.local: see docs/phones.md.
import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';
import { version } from './package.json';
import { firebaseFiles } from './plugins/firebaseFiles';

const mapKey = process.env.GOOGLE_MAPS_API_KEY;
const appId = process.env.APP_ID || 'org.example.sharedroutemap';
const server = process.env.SERVER_URL ? readServerUrl(process.env.SERVER_URL) : undefined;
const plainHttp = server?.protocol === 'http:';

function readServerUrl(text: string): URL {
  const url = URL.canParse(text) ? new URL(text) : undefined;
  if (url && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`) return url;
  throw new Error('SERVER_URL must be an address with no path, such as https://maps.example.org');
}

/** Fails only when a native project is written, so that bundles and the browser app need no settings. */
function withRequiredSettings(config: ExpoConfig, platform: 'android' | 'ios'): ExpoConfig {
  return withDangerousMod(config, [
    platform,
    (project) => {
      if (!server)
        throw new Error("Set SERVER_URL in app/.env.local to the server's address. See docs/phones.md.");
      if (platform === 'android' && !mapKey) {
        throw new Error(
          'Set GOOGLE_MAPS_API_KEY in app/.env.local: without a key, Android crashes when a map opens. See docs/phones.md.',
        );
      }
      return project;
    },
  ]);
}

const CRASH_REPORTS = [
  './plugins/withFirebaseStart',
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
];

const config: ExpoConfig = {
  name: 'Shared Route Map',
  slug: 'shared-route-map',
  scheme: 'sharedroutemap',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  extra: { serverUrl: server?.origin },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  ios: {
    bundleIdentifier: appId,
    googleServicesFile: firebaseFiles.ios,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Maps are shared through a server that may be on your local network.',
      NSAppTransportSecurity: plainHttp
        ? {
            NSAllowsLocalNetworking: true,
            NSExceptionDomains: { [server.hostname]: { NSExceptionAllowsInsecureHTTPLoads: true } },
          }
        : // A development build loads its code from the developer's computer.
          { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#F8F4F0',
    },
    // GPX files come through the system's picker and leave through its share sheet.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: '#FFFFFF' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location centres a new map and shows where you are on a route. It stays on this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#007AFF', enableRemoteNotifications: false },
    ],
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false }],
    './plugins/withBackupRules',
    ['react-native-maps', { androidGoogleMapsApiKey: mapKey }],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: plainHttp },
        // Firebase comes through Swift Package Manager, which needs dynamic frameworks.
        ios: firebaseFiles.ios ? { useFrameworks: 'dynamic' } : {},
      },
    ],
    ...(firebaseFiles.android || firebaseFiles.ios ? CRASH_REPORTS : []),
  ],
};

export default withRequiredSettings(withRequiredSettings(config, 'android'), 'ios');
