import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as BackgroundTask from 'expo-background-task';
import * as FileSystem from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import type { Listen } from '../emitter';
import { createTurns } from '../scheduling';
import type { Device, Keychain, Lifecycle } from './device';
import { createFileShelf } from './fileShelf';
import { createPhoneNotifier } from './phoneNotifier';
import { runningChecks, WAKE_TASK } from './wakes';

const PHONE = {
  AppState,
  AsyncStorage,
  BackgroundTask,
  FileSystem,
  NetInfo,
  Notifications,
  SecureStore,
  runningChecks,
};
type PhoneModules = typeof PHONE;

const KEYCHAIN_ITEM = 'accounts';
const MINUTES_BETWEEN_WAKES = 15;

function createKeychain({ SecureStore }: PhoneModules): Keychain {
  // A background check runs while the phone is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };
  const inTurn = createTurns();
  return {
    update: (change) =>
      inTurn(KEYCHAIN_ITEM, async () => {
        const before = await SecureStore.getItemAsync(KEYCHAIN_ITEM, options);
        const after = change(before);
        if (after !== before) await SecureStore.setItemAsync(KEYCHAIN_ITEM, after, options);
        return after;
      }),
  };
}

function createLifecycle({ AppState, BackgroundTask, NetInfo, runningChecks }: PhoneModules): Lifecycle {
  // By default NetInfo probes a host of Google's. Only our own server's answer matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const onActive =
    (active: boolean): Listen =>
    (listener) => {
      const subscription = AppState.addEventListener('change', (state) => {
        if ((state === 'active') === active) listener();
      });
      return () => subscription.remove();
    };

  return {
    onReturn: onActive(true),
    onLeave: onActive(false),

    onNetwork(listener) {
      // NetInfo also reports the present state to a new listener, and changes in signal strength.
      let network: string | undefined;
      return NetInfo.addEventListener(({ type, isConnected }) => {
        const previous = network;
        network = `${type} ${isConnected}`;
        if (previous && previous !== network) listener(isConnected !== false);
      });
    },

    onWake(check) {
      runningChecks.add(check);
      return () => void runningChecks.delete(check);
    },

    setWakesWanted: (wanted) =>
      wanted
        ? BackgroundTask.registerTaskAsync(WAKE_TASK, { minimumInterval: MINUTES_BETWEEN_WAKES })
        : BackgroundTask.unregisterTaskAsync(WAKE_TASK),
  };
}

export function createDevice(modules: PhoneModules = PHONE): Device {
  return {
    ownShelf: createFileShelf(modules.FileSystem, 'own-maps'),
    receivedShelf: createFileShelf(modules.FileSystem, 'received-maps'),
    small: modules.AsyncStorage,
    keychain: createKeychain(modules),
    lifecycle: createLifecycle(modules),
    notifier: createPhoneNotifier(modules.Notifications),
  };
}
