import { makePatch, type PatchEvent, type PushEvent, type Snapshot } from '@route-map/core';
import type { StoredVersion } from '../snapshots/upload.ts';

/** Something committed that connected clients must hear of, whichever process they are on. */
export type News =
  | { kind: 'uploaded'; snapshot: Snapshot; patchEvent?: PatchEvent }
  | { kind: 'push'; userIds: string[]; event: PushEvent }
  | { kind: 'removed'; codes: string[] }
  | { kind: 'unsubscribed'; userId: string; code: string }
  | { kind: 'erased'; userId: string };

/** Resolves once this process has acted on the news, and never rejects. */
export type Announce = (news: News) => Promise<void>;

const bytesOf = (event: object): number => Buffer.byteLength(JSON.stringify(event));

export function uploadNews(snapshot: Snapshot, replaced: StoredVersion | undefined): News {
  // After a restore from backup, viewers hold a later version than the one that a patch would build on.
  if (replaced?.version !== snapshot.version - 1) return { kind: 'uploaded', snapshot };
  const { payload, ...header } = snapshot;
  const patchEvent = { ...header, base: replaced.version, patch: makePatch(replaced.payload, payload) };
  return {
    kind: 'uploaded',
    snapshot,
    patchEvent: bytesOf(patchEvent) < bytesOf(snapshot) ? patchEvent : undefined,
  };
}
