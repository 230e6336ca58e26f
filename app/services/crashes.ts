import type * as Firebase from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

/** Crashlytics is linked only into builds that have the Firebase files. Elsewhere, importing it throws. */
function linkedFirebase(): typeof Firebase | null {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it must load before the first error
  return require('@react-native-firebase/crashlytics');
}

/** From here on, uncaught errors and rejections are reported. Reports wait on the phone while it is offline. */
export function startCrashReports(): void {
  linkedFirebase()?.getCrashlytics();
}

/** For an error that was caught, but that nothing expected. */
export function reportError(error: unknown): void {
  console.error(error);
  const firebase = linkedFirebase();
  firebase?.recordError(firebase.getCrashlytics(), error instanceof Error ? error : new Error(String(error)));
}
