import {
  cameraSchema,
  contentSchema,
  cutToLength,
  EMPTY_CONTENTS,
  LIMITS,
  titleSchema,
  type Camera,
  type MapContents,
} from '@route-map/core';
import type { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Timing } from '../../config/timing';
import {
  createOwnMapsStore,
  type OwnMap,
  type OwnMapsState,
  type OwnMapSummary,
} from '../../stores/ownMapsStore';
import type { Device } from '../device/device';
import { ServiceError } from '../errors';
import { newId } from '../ids';
import { createCollection, type Collection } from '../storage/collection';
import {
  FORMAT,
  ownSummarySchema,
  storedOwnMapSchema,
  summariseOwnMap,
  type StoredOwnMap,
} from '../storage/formats';
import type { DevicePreferences } from '../storage/preferences';
import { mergeTabs } from './mergeTabs';
import { createOpenCounts, withEntry } from './openCounts';

export interface OwnMaps {
  store: StoreApi<OwnMapsState>;
  /** Gives the new map's id. */
  create(title: string, contents?: MapContents): Promise<string>;
  /** Keeps the map in `opened` until the matching `close`. Fails with `not_found` or `damaged`. */
  open(id: string): Promise<OwnMap>;
  close(id: string): void;
  /** For a map that is open. Light enough for every press of the pad: the save follows shortly. */
  setContents(id: string, contents: MapContents): void;
  rememberCamera(id: string, camera: Camera): void;
  rename(id: string, title: string): Promise<void>;
  retrySave(): Promise<void>;
}

/** What sharing needs besides. */
export interface StoredOwnMaps extends OwnMaps {
  collection: Collection<StoredOwnMap, OwnMapSummary>;
  add(map: Omit<StoredOwnMap, 'format' | 'updatedAt'>): Promise<string>;
  /** Changes the map as it is by then, and saves it. */
  change(id: string, changes: (map: StoredOwnMap) => Partial<StoredOwnMap>): Promise<void>;
  remove(id: string): Promise<void>;
}

const COPY_SUFFIX = ' (other tab)';
const cameraName = (id: string): string => `camera/${id}`;

export function checked<Value>(schema: z.ZodType<Value>, value: Value): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new ServiceError('invalid', result.error.issues[0]?.message ?? result.error.message);
}

export function createOwnMaps(device: Device, preferences: DevicePreferences, timing: Timing): StoredOwnMaps {
  const store = createOwnMapsStore();
  const openCounts = createOpenCounts();
  /** Each map as it was before its first edit since an upload, so that undoing back to it is no change. */
  const uploaded = new Map<string, StoredOwnMap>();

  const collection = createCollection({
    shelf: device.ownShelf,
    small: device.small,
    indexKey: 'own-maps-index',
    timing,
    schema: storedOwnMapSchema,
    summarySchema: ownSummarySchema,
    summarise: summariseOwnMap,
    reconcile(versions) {
      const { map, leftOver } = mergeTabs(versions);
      const title = cutToLength(map.title, LIMITS.titleLength - COPY_SUFFIX.length) + COPY_SUFFIX;
      if (leftOver) void add({ title, contents: leftOver, hasChanges: true, remote: null });
      return map;
    },
    editsOutliveDeletion: true,
    onListing: (listing) => store.setState(listing),
    onDocument: (id) => show(id),
  });

  function toOwnMap(id: string, { title, contents, remote, hasChanges, updatedAt }: StoredOwnMap): OwnMap {
    const shown = store.getState().opened[id];
    const camera = shown ? shown.camera : (preferences.get(cameraName(id), cameraSchema) ?? null);
    return { id, title, contents, camera, shared: remote?.shared ?? null, hasChanges, updatedAt };
  }

  function show(id: string): void {
    const { opened } = store.getState();
    const map = openCounts.has(id) ? collection.peek(id) : undefined;
    if (map || id in opened) store.setState({ opened: withEntry(opened, id, map && toOwnMap(id, map)) });
  }

  async function add(map: Omit<StoredOwnMap, 'format' | 'updatedAt'>): Promise<string> {
    const id = newId();
    collection.put(id, { format: FORMAT, updatedAt: Date.now(), ...map });
    await collection.flush();
    return id;
  }

  async function change(id: string, changes: (map: StoredOwnMap) => Partial<StoredOwnMap>): Promise<void> {
    const read = await collection.get(id);
    const map = collection.peek(id) ?? read;
    collection.put(id, { ...map, ...changes(map) });
    await collection.flush();
  }

  return {
    store,
    collection,
    add,
    change,

    async create(title, contents = EMPTY_CONTENTS) {
      checked(contentSchema, contents);
      return add({ title: checked(titleSchema, title.trim()), contents, hasChanges: true, remote: null });
    },

    async open(id) {
      openCounts.open(id);
      const map = await collection.get(id);
      show(id);
      return store.getState().opened[id] ?? toOwnMap(id, map);
    },

    close(id) {
      openCounts.close(id);
      show(id);
      void collection.flush();
    },

    setContents(id, contents) {
      const map = collection.peek(id);
      if (!map || map.contents === contents) return;
      if (!map.hasChanges) uploaded.set(id, map);
      const before = uploaded.get(id);
      const isBack =
        before?.contents === contents && before.title === map.title && before.remote === map.remote;
      collection.put(id, { ...map, contents, updatedAt: Date.now(), hasChanges: !isBack });
    },

    rememberCamera(id, camera) {
      if (!collection.summaryOf(id)) return;
      preferences.set(cameraName(id), camera);
      const { opened } = store.getState();
      if (opened[id]) store.setState({ opened: withEntry(opened, id, { ...opened[id], camera }) });
    },

    async rename(id, newTitle) {
      const title = checked(titleSchema, newTitle.trim());
      await change(id, (map) =>
        map.title === title ? {} : { title, updatedAt: Date.now(), hasChanges: true },
      );
    },

    retrySave: collection.flush,

    async remove(id) {
      await collection.remove(id);
      uploaded.delete(id);
      preferences.set(cameraName(id), undefined);
    },
  };
}
