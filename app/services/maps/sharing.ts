import { payloadSchema, toPayload, type UploadReply } from '@route-map/core';
import { dequal } from 'dequal/lite';
import type { Shared } from '../../stores/ownMapsStore';
import type { Account, Session } from '../account/session';
import type { Api } from '../api/api';
import { failedWith, ServiceError } from '../errors';
import { newId } from '../ids';
import { createTurns } from '../scheduling';
import type { Remote, StoredOwnMap } from '../storage/formats';
import type { Outbox } from './outbox';
import { checked, type StoredOwnMaps } from './ownMaps';
import type { Upload, Uploads } from './uploads';

export interface UploadOutcome extends Shared {
  /** Set where the server had lost the map's earlier code, as after a restore from backup: tell the maker. */
  previousCode: string | null;
}

export interface UploadedMap extends Shared {
  /** Its id on the server, for `restore`. */
  id: string;
  title: string;
  /** Its id on this device. Null where it is missing here. */
  localId: string | null;
}

/** Every `id` is a map's id on this device, except that of `restore`. */
export interface Sharing {
  /**
   * Besides `offline` and the server's limits, it fails with:
   * - `stale_version`: another device has uploaded since. Offer `keepMine` and `takeTheirs`.
   * - `not_owner`: the device has lost its key. Offer `shareUnderNewCode`, or the recovery key.
   * - `map_deleted`: another device has withdrawn the code. The next upload makes a new one.
   */
  upload(id: string): Promise<UploadOutcome>;
  keepMine(id: string): Promise<UploadOutcome>;
  takeTheirs(id: string): Promise<void>;
  shareUnderNewCode(id: string): Promise<UploadOutcome>;
  /** Withdraws the code for good and keeps the map. It needs the server. */
  stopSharing(id: string): Promise<void>;
  /** Deletes the map here at once, and on the server as soon as that can be reached. */
  deleteMap(id: string): Promise<void>;
  /** Also brings the recipient counts of open maps up to date. */
  listUploaded(): Promise<UploadedMap[]>;
  /** Takes the id of an `UploadedMap`, and gives the map's id on this device. */
  restore(id: string): Promise<string>;
}

interface SharingParts {
  api: Api;
  session: Session;
  maps: StoredOwnMaps;
  uploads: Uploads;
  outbox: Outbox;
}

function toShared({ code, version, recipients, share_url, updated_at }: UploadReply): Shared {
  return { code, version, recipients, shareUrl: share_url, uploadedAt: Date.parse(updated_at) };
}

const attemptOn = (knownVersion: number): NonNullable<Remote['unanswered']> => ({
  key: newId(),
  knownVersion,
});

export function createSharing({ api, session, maps, uploads, outbox }: SharingParts): Sharing {
  const inTurn = createTurns();
  const userIdOf = (account: Account): Promise<string> =>
    session.signedIn(async ({ userId }) => userId, account);
  const unshare = (id: string): Promise<void> => maps.change(id, () => ({ remote: null, hasChanges: true }));
  const localIdOf = (remoteId: string): string | null =>
    maps.store.getState().summaries.find((summary) => summary.remoteId === remoteId)?.id ?? null;

  async function ownerOf(remote: Remote | null): Promise<Account | undefined> {
    return (await session.accounts()).find(
      ({ credentials }) => remote && credentials?.userId === remote.ownerId,
    );
  }

  /** Sends the map under a key that stays stored until the server has answered. */
  async function send(id: string, earlier: Remote | null): Promise<UploadOutcome> {
    const { title, contents } = await maps.collection.get(id);
    const payload = checked(payloadSchema, toPayload(contents));
    const account = (await ownerOf(earlier)) ?? (await session.accounts()).at(-1)!;
    const unanswered = earlier?.unanswered ?? attemptOn(earlier?.shared?.version ?? 0);
    const remote = { id: newId(), ownerId: await userIdOf(account), shared: null, ...earlier, unanswered };
    await maps.change(id, () => ({ remote }));

    const { key, knownVersion } = unanswered;
    let reply: UploadReply;
    try {
      reply = await api.upload(account, remote.id, key, { title, payload, known_version: knownVersion });
    } catch (error) {
      // The server has seen the key with another body: that upload did arrive, and the map has changed since.
      if (failedWith(error, 'key_reused'))
        return send(id, { ...remote, unanswered: attemptOn(knownVersion + 1) });
      if (failedWith(error, 'map_deleted')) await unshare(id);
      throw error;
    }

    const shared = toShared(reply);
    const ownerId = await userIdOf(account);
    await maps.change(id, (map) => ({
      remote: { id: remote.id, ownerId, shared, unanswered: null },
      hasChanges: map.title !== title || !dequal(map.contents, contents),
    }));
    const before = earlier?.shared?.code;
    return { ...shared, previousCode: before && before !== shared.code ? before : null };
  }

  async function findUpload(remoteId: string | undefined): Promise<Upload> {
    const upload = remoteId && (await uploads.find(remoteId));
    if (!upload) throw new ServiceError('not_found', 'The server no longer has this map.');
    return upload;
  }

  async function fetchUpload(remoteId: string | undefined): Promise<Omit<StoredOwnMap, 'format'>> {
    const { account, listing } = await findUpload(remoteId);
    const snapshot = await api.readUpload(account, listing.id);
    const { points, annotations, notes } = snapshot.payload;
    const shared = toShared(snapshot);
    return {
      title: snapshot.title,
      contents: { points, annotations, notes },
      updatedAt: shared.uploadedAt,
      hasChanges: false,
      remote: { id: listing.id, ownerId: await userIdOf(account), shared, unanswered: null },
    };
  }

  /** One thing at a time for each map, so that uploads get consecutive versions and none outlives a deletion. */
  const withRemote =
    <Result>(task: (id: string, remote: Remote | null) => Promise<Result>) =>
    (id: string): Promise<Result> =>
      inTurn(id, async () => task(id, (await maps.collection.get(id)).remote));

  return {
    upload: withRemote(send),
    shareUnderNewCode: withRemote((id) => send(id, null)),

    keepMine: withRemote(async (id, remote) => {
      const { listing } = await findUpload(remote?.id);
      return send(id, remote && { ...remote, unanswered: attemptOn(listing.version) });
    }),

    takeTheirs: withRemote(async (id, remote) => {
      const theirs = await fetchUpload(remote?.id);
      await maps.change(id, () => theirs);
    }),

    stopSharing: withRemote(async (id, remote) => {
      if (remote && !(await uploads.withdraw(remote.id)) && !(await ownerOf(remote))) {
        throw new ServiceError(
          'not_owner',
          'This device no longer has the key that this map was shared with.',
        );
      }
      await unshare(id);
    }),

    deleteMap: (id) =>
      inTurn(id, async () => {
        const remoteId = maps.collection.summaryOf(id)?.remoteId;
        if (remoteId) await outbox.add('withdraw', remoteId);
        await maps.remove(id);
        void outbox.send();
      }),

    async listUploaded() {
      const leaving = await outbox.waiting('withdraw');
      const listed = (await uploads.list())
        .filter(({ listing }) => !leaving.includes(listing.id))
        .map(({ listing }) => ({
          ...toShared(listing),
          id: listing.id,
          title: listing.title,
          localId: localIdOf(listing.id),
        }));
      for (const { localId, recipients } of listed) {
        const shown = localId ? maps.store.getState().opened[localId] : undefined;
        if (!shown?.shared || shown.shared.recipients === recipients) continue;
        await maps.change(shown.id, ({ remote }) => ({
          remote: remote?.shared ? { ...remote, shared: { ...remote.shared, recipients } } : remote,
        }));
      }
      return listed;
    },

    restore: (remoteId) =>
      inTurn(remoteId, async () => localIdOf(remoteId) ?? maps.add(await fetchUpload(remoteId))),
  };
}
