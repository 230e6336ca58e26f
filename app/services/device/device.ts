import type { NotifyPermission } from '../../stores/notificationsStore';
import type { Listen, Unsubscribe } from '../emitter';

/** Large texts by key. Each write raises the key's revision by one; a key that is not there has revision 0. */
export interface Shelf {
  revisions(): Promise<Map<string, number>>;
  read(key: string): Promise<{ revision: number; text: string } | null>;
  /** All or nothing. False, with nothing written, where somebody else has written since `base`. */
  write(key: string, text: string, base: number): Promise<boolean>;
  remove(key: string): Promise<void>;
  /** Another tab has written or removed something. */
  onChangeElsewhere: Listen;
}

/** The part of async-storage that the app uses. */
export interface SmallStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  clear(): Promise<void>;
}

export interface Keychain {
  /** Reads and replaces the one secret text in one step, and gives the result. A failed read writes nothing. */
  update(change: (text: string | null) => string): Promise<string>;
}

export interface Lifecycle {
  /** The app is back in the foreground. */
  onReturn: Listen;
  /** The app is leaving the foreground, and may never run again. */
  onLeave: Listen;
  /** The network has changed. Gives whether there is one. */
  onNetwork: Listen<boolean>;
  /** The system has woken the app to check for news. */
  onWake(check: () => Promise<void>): Unsubscribe;
  setWakesWanted(wanted: boolean): Promise<void>;
}

export interface Notifier {
  permission(): Promise<NotifyPermission>;
  ask(): Promise<NotifyPermission>;
  show(notice: { code: string; version: number; title: string; body: string }): Promise<void>;
  /** Gives the code of a tapped notification, including the one that launched the app. */
  onTap: Listen<string>;
}

/** All that the services need of a phone or a browser. */
export interface Device {
  ownShelf: Shelf;
  receivedShelf: Shelf;
  small: SmallStorage;
  keychain: Keychain;
  lifecycle: Lifecycle;
  notifier: Notifier;
}
