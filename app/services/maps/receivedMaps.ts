import { applyPatch, type PushEvent, type Snapshot, type UpdateEvent } from '@route-map/core';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Timing } from '../../config/timing';
import {
  createReceivedStore,
  type Freshness,
  type ReceivedMap,
  type ReceivedState,
  type ReceivedSummary,
} from '../../stores/receivedStore';
import type { Device } from '../device/device';
import { createEmitter, type Listen } from '../emitter';
import { failedWith } from '../errors';
import { createCollection, type Collection } from '../storage/collection';
import {
  FORMAT,
  receivedSummarySchema,
  storedReceivedMapSchema,
  summariseReceivedMap,
  type StoredReceivedMap,
} from '../storage/formats';
import type { DevicePreferences } from '../storage/preferences';
import { createOpenCounts, withEntry } from './openCounts';

/** The device's copies of other people's maps. It knows nothing of the network. */
export interface ReceivedMaps {
  store: StoreApi<ReceivedState>;
  collection: Collection<StoredReceivedMap, ReceivedSummary>;
  holds(code: string): boolean;
  followedCodes(): string[];
  /** 0 without a readable copy. */
  versionOf(code: string): number;
  /**
   * The one way in for every version: download, event, patch or catch-up. Only an `added` one may be of a map that
   * is not held. `gap`: a patch to a version that the device does not have.
   */
  accept(incoming: UpdateEvent, source?: 'added'): Promise<'taken' | 'ignored' | 'gap'>;
  /** A held map has gone up to this version. */
  onNewVersion: Listen<PushEvent>;
  markRemoved(code: string): Promise<void>;
  markSeen(code: string): void;
  setFreshness(code: string, changes: Partial<Freshness>): void;
  open(code: string): Promise<ReceivedMap>;
  close(code: string): void;
  remove(code: string): Promise<void>;
}

const checkedName = (code: string): string => `checked/${code}`;
const timeSchema = z.number();

export function createReceivedMaps(
  device: Device,
  preferences: DevicePreferences,
  timing: Timing,
): ReceivedMaps {
  const store = createReceivedStore();
  const openCounts = createOpenCounts();
  const newVersions = createEmitter<PushEvent>();
  const links = new Map<string, Omit<Freshness, 'checkedAt'>>();

  const collection = createCollection({
    shelf: device.receivedShelf,
    small: device.small,
    indexKey: 'received-maps-index',
    timing,
    schema: storedReceivedMapSchema,
    summarySchema: receivedSummarySchema,
    summarise: summariseReceivedMap,
    reconcile: ({ mine, theirs }) => ({
      ...theirs,
      snapshot: theirs.snapshot.version > mine.snapshot.version ? theirs.snapshot : mine.snapshot,
      seenVersion: Math.max(mine.seenVersion, theirs.seenVersion),
      removed: mine.removed || theirs.removed,
    }),
    editsOutliveDeletion: false,
    onListing: (listing) => store.setState(listing),
    onDocument: (code) => show(code),
  });

  const holds = (code: string): boolean =>
    !!collection.summaryOf(code) || store.getState().damaged.includes(code);
  const versionOf = (code: string): number => collection.summaryOf(code)?.version ?? 0;

  function toReceivedMap({ snapshot, removed, receivedAt }: StoredReceivedMap): ReceivedMap {
    const link = removed ? undefined : links.get(snapshot.code);
    const checkedAt = Math.max(receivedAt, preferences.get(checkedName(snapshot.code), timeSchema) ?? 0);
    return { ...snapshot, removed, live: false, problem: null, ...link, checkedAt };
  }

  function show(code: string): void {
    const { opened } = store.getState();
    const map = openCounts.has(code) ? collection.peek(code) : undefined;
    if (map || code in opened) store.setState({ opened: withEntry(opened, code, map && toReceivedMap(map)) });
  }

  function keep(map: StoredReceivedMap): void {
    collection.put(map.snapshot.code, map);
    collection.list(map.snapshot.code);
  }

  /** Reads the copy into memory, if there is a readable one. */
  async function fetchCopy(code: string): Promise<void> {
    try {
      await collection.get(code);
    } catch (error) {
      if (!failedWith(error, 'damaged', 'not_found')) throw error;
    }
  }

  function toSnapshot(incoming: UpdateEvent, held?: Snapshot): Snapshot | null {
    if ('payload' in incoming) return incoming;
    const { base, patch, ...header } = incoming;
    return held?.version === base ? { ...header, payload: applyPatch(held.payload, patch) } : null;
  }

  return {
    store,
    collection,
    holds,
    versionOf,
    onNewVersion: newVersions.listen,

    followedCodes() {
      const { summaries, damaged } = store.getState();
      return [...summaries.filter(({ removed }) => !removed).map(({ code }) => code), ...damaged];
    },

    async accept(incoming, source) {
      const { code, version, title } = incoming;
      if (version > versionOf(code) && holds(code) && !collection.peek(code)) await fetchCopy(code);
      const held = collection.peek(code);
      if (version <= versionOf(code) || held?.removed || !(holds(code) || source === 'added'))
        return 'ignored';
      const snapshot = toSnapshot(incoming, held?.snapshot);
      if (!snapshot) return 'gap';
      const seenVersion = held?.seenVersion ?? version;
      keep({ format: FORMAT, snapshot, receivedAt: Date.now(), seenVersion, removed: false });
      if (held) newVersions.emit({ code, version, title });
      return 'taken';
    },

    async markRemoved(code) {
      if (!holds(code)) return;
      await fetchCopy(code);
      const held = collection.peek(code);
      // A copy that cannot be read, of a map that is gone, has nothing left to show.
      if (held) keep({ ...held, removed: true });
      else await collection.remove(code);
    },

    markSeen(code) {
      const held = collection.peek(code);
      if (held && held.seenVersion < held.snapshot.version)
        keep({ ...held, seenVersion: held.snapshot.version });
    },

    setFreshness(code, { checkedAt, ...link }) {
      links.set(code, { live: false, problem: null, ...links.get(code), ...link });
      if (checkedAt) preferences.set(checkedName(code), checkedAt);
      show(code);
    },

    async open(code) {
      openCounts.open(code);
      const map = await collection.get(code);
      show(code);
      return store.getState().opened[code] ?? toReceivedMap(map);
    },

    close(code) {
      openCounts.close(code);
      show(code);
    },

    async remove(code) {
      await collection.remove(code);
      links.delete(code);
      preferences.set(checkedName(code), undefined);
    },
  };
}
