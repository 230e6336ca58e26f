import Constants from 'expo-constants';
import { z } from 'zod';

export function configuredServerUrl(): string {
  return z
    .url('This build has no server address: extra.serverUrl is missing from the app config')
    .parse(Constants.expoConfig?.extra?.serverUrl);
}
