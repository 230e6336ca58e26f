import { reportError } from '../crashes';
import type { Unsubscribe } from '../emitter';
import {
  createBrowserKeychain,
  createBrowserShelf,
  createBrowserSmallStorage,
  openBrowserDatabase,
} from './browserDatabase';
import { createBrowserNotifier } from './browserNotifier';
import type { Device, Lifecycle, Shelf } from './device';

function onWindow(events: string[], listener: (event: Event) => void): Unsubscribe {
  events.forEach((event) => window.addEventListener(event, listener));
  return () => events.forEach((event) => window.removeEventListener(event, listener));
}

const lifecycle: Lifecycle = {
  onReturn: (listener) => onWindow(['visibilitychange'], () => document.hidden || listener()),
  onLeave: (listener) => onWindow(['visibilitychange', 'pagehide', 'beforeunload', 'blur'], () => listener()),
  // NetInfo's web side polls the server, and in Chromium listens to neither of these events.
  onNetwork: (listener) => onWindow(['online', 'offline'], ({ type }) => listener(type === 'online')),
  // Nothing wakes a closed page.
  onWake: () => () => {},
  setWakesWanted: async () => {},
};

/** Some browsers ask the user about lasting storage, so the request waits until there is a map to keep. */
function lasting(shelf: Shelf): Shelf {
  return {
    ...shelf,
    write(key, text, base) {
      if (base === 0) navigator.storage?.persist().catch(reportError);
      return shelf.write(key, text, base);
    },
  };
}

export function createDevice(): Device {
  const database = openBrowserDatabase();
  return {
    ownShelf: lasting(createBrowserShelf(database, 'own-maps')),
    receivedShelf: lasting(createBrowserShelf(database, 'received-maps')),
    small: createBrowserSmallStorage(database),
    keychain: createBrowserKeychain(database),
    lifecycle,
    notifier: createBrowserNotifier(),
  };
}
