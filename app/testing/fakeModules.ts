import { createEmitter } from '../services/emitter';
import { FakeDisk, fakeFileSystem, nativeCall, type Run } from './fakeFileSystem';

export interface ShownNotification {
  identifier: string;
  content: { title: string; body: string };
}

/** What a phone keeps between runs of the app, and what its system does to the app. */
export class PhoneSystem {
  disk = new FakeDisk();
  small = new Map<string, string>();
  keychain = new Map<string, string>();
  /** So many of the next keychain reads throw, as they can while the phone is locked. */
  failingKeychainReads = 0;

  connected = true;
  networkChanges = createEmitter();
  appStates = createEmitter<string>();
  backgroundTasks = new Set<string>();

  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  /** What the user will say when asked about notifications. */
  answer: 'granted' | 'denied' = 'granted';
  timesAsked = 0;
  shown: ShownNotification[] = [];
  lastResponse: object | null = null;
  responses = createEmitter<object>();
}

/** The native modules that the services use, for one run of the app on one phone. */
export function fakeModules(system: PhoneSystem, run: Run) {
  const native =
    <Args extends unknown[], Result>(call: (...args: Args) => Result) =>
    async (...args: Args) => {
      await nativeCall(run);
      return call(...args);
    };
  const network = () => ({ type: system.connected ? 'wifi' : 'none', isConnected: system.connected });
  const permission = () => ({
    status: system.permission,
    granted: system.permission === 'granted',
    canAskAgain: system.permission !== 'denied',
  });

  return {
    runningChecks: new Set<() => Promise<void>>(),
    FileSystem: fakeFileSystem(system.disk, run),

    AsyncStorage: {
      getItem: native((key: string) => system.small.get(key) ?? null),
      setItem: native((key: string, text: string) => void system.small.set(key, text)),
      removeItem: native((key: string) => void system.small.delete(key)),
      getAllKeys: native(() => [...system.small.keys()]),
      clear: native(() => system.small.clear()),
    },

    SecureStore: {
      getItemAsync: native((key: string) => {
        if (system.failingKeychainReads === 0) return system.keychain.get(key) ?? null;
        system.failingKeychainReads -= 1;
        throw new Error('User interaction is not allowed');
      }),
      setItemAsync: native((key: string, text: string) => void system.keychain.set(key, text)),
    },

    NetInfo: {
      configure() {},
      addEventListener(listener: (state: object) => void) {
        listener(network());
        return system.networkChanges.listen(() => listener(network()));
      },
    },

    AppState: {
      addEventListener: (_type: string, listener: (state: string) => void) => ({
        remove: system.appStates.listen(listener),
      }),
    },

    BackgroundTask: {
      registerTaskAsync: native((name: string) => void system.backgroundTasks.add(name)),
      unregisterTaskAsync: native((name: string) => void system.backgroundTasks.delete(name)),
    },

    Notifications: {
      AndroidImportance: { HIGH: 6 },
      setNotificationHandler() {},
      setNotificationChannelAsync: native(() => null),
      getPermissionsAsync: native(permission),
      requestPermissionsAsync: native(() => {
        system.timesAsked += 1;
        if (system.permission === 'undetermined') system.permission = system.answer;
        return permission();
      }),
      scheduleNotificationAsync: native((request: ShownNotification) => void system.shown.push(request)),
      addNotificationResponseReceivedListener: (listener: (response: object) => void) => ({
        remove: system.responses.listen((response) => run.alive && listener(response)),
      }),
      getLastNotificationResponse: () => system.lastResponse,
      clearLastNotificationResponse: () => void (system.lastResponse = null),
    },
  };
}
