import type { LatLng, Snapshot } from '@route-map/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Freshness {
  /** The copy is current, and the next upload will arrive by itself. */
  live: boolean;
  /**
   * Why the copy may be out of date: the server is out of reach, or it does not know the code (as after a
   * restore from backup). Null while live, while a check is under way, and once the map is removed.
   */
  problem: 'offline' | 'unknown_code' | null;
  /** When the copy was last known to be current. */
  checkedAt: number;
}

export interface ReceivedMap extends Snapshot, Freshness {
  /** Its maker has withdrawn it. */
  removed: boolean;
}

export interface ReceivedSummary {
  code: string;
  title: string;
  pointCount: number;
  updatedAt: number;
  version: number;
  unseen: boolean;
  removed: boolean;
  outline: LatLng[];
}

export interface ReceivedState {
  /** Newest first. */
  summaries: ReceivedSummary[];
  opened: Record<string, ReceivedMap>;
  saveError: string | null;
  /** Codes whose saved copies cannot be read. They are downloaded again. */
  damaged: string[];
}

export function createReceivedStore(): StoreApi<ReceivedState> {
  return createStore<ReceivedState>(() => ({ summaries: [], opened: {}, saveError: null, damaged: [] }));
}
