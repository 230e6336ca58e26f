import type { Camera, LatLng, MapContents } from '@route-map/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** What the server last said about an uploaded map. */
export interface Shared {
  code: string;
  version: number;
  shareUrl: string;
  recipients: number;
  uploadedAt: number;
}

export interface OwnMap {
  id: string;
  title: string;
  contents: MapContents;
  /** Where the map was left. Null until it has been looked at. */
  camera: Camera | null;
  shared: Shared | null;
  /** Something is not uploaded yet. Always true without a code. */
  hasChanges: boolean;
  updatedAt: number;
}

export interface OwnMapSummary {
  id: string;
  title: string;
  pointCount: number;
  updatedAt: number;
  code: string | null;
  hasChanges: boolean;
  outline: LatLng[];
  /** The map's id on the server, from its first attempt to upload. */
  remoteId: string | null;
}

export interface OwnMapsState {
  /** Newest first. */
  summaries: OwnMapSummary[];
  opened: Record<string, OwnMap>;
  /** A sentence to show while some edit exists only in memory. */
  saveError: string | null;
  /** Ids of stored maps that cannot be read. Their files are kept. */
  damaged: string[];
}

export function createOwnMapsStore(): StoreApi<OwnMapsState> {
  return createStore<OwnMapsState>(() => ({ summaries: [], opened: {}, saveError: null, damaged: [] }));
}
