import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Shared Route Map',
  slug: 'shared-route-map',
  scheme: 'sharedroutemap',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', output: 'single' },
  extra: { serverUrl: process.env.SERVER_URL ?? 'http://localhost:3000' },
};

export default config;
