import { readCode } from '@route-map/core';
import type { StoreApi } from 'zustand/vanilla';
import type { ReceivedMap, ReceivedState } from '../../stores/receivedStore';
import type { Session } from '../account/session';
import type { Api } from '../api/api';
import { OWN_MAP_MESSAGE } from '../api/http';
import { ServiceError } from '../errors';
import type { Connection } from '../live/connection';
import type { Follower } from '../live/follower';
import type { Outbox } from './outbox';
import type { ReceivedMaps } from './receivedMaps';
import type { Uploads } from './uploads';

export interface Receiving {
  store: StoreApi<ReceivedState>;
  /**
   * Downloads and follows a map, and gives its clean code. A code that is held already just resolves. Fails with
   * `invalid`, `code_not_found`, `code_removed`, `own_map`, `rate_limited` or `offline`.
   */
  add(code: string): Promise<string>;
  /** Keeps the map in `opened` until the matching `close`. Fails with `not_found` or `damaged`. */
  open(code: string): Promise<ReceivedMap>;
  close(code: string): void;
  /** For a map that is open: clears its mark in the Library. */
  markSeen(code: string): void;
  /** Works offline too. */
  remove(code: string): Promise<void>;
}

interface ReceivingParts {
  api: Api;
  session: Session;
  connection: Connection;
  follower: Follower;
  maps: ReceivedMaps;
  outbox: Outbox;
  uploads: Uploads;
  onAdded(): void;
}

export function createReceiving(parts: ReceivingParts): Receiving {
  const { api, session, connection, follower, maps, outbox, uploads } = parts;

  /** The server can tell only for the account that downloads, not for those of recovery keys. */
  async function isRecovered(code: string): Promise<boolean> {
    if ((await session.accounts()).length === 1) return false;
    return (await uploads.list()).some(({ listing }) => listing.code === code);
  }

  function hurry(): void {
    if (!connection.store.getState().online) void connection.retry();
  }

  return {
    store: maps.store,
    close: maps.close,
    markSeen: maps.markSeen,

    async add(typed) {
      const reading = readCode(typed);
      if ('problem' in reading) throw new ServiceError('invalid', reading.problem);
      const { code } = reading;
      if (maps.versionOf(code) > 0) return code;
      if (await isRecovered(code)) throw new ServiceError('own_map', OWN_MAP_MESSAGE);
      await maps.accept(await api.download(code), 'added');
      await maps.collection.flush();
      hurry();
      parts.onAdded();
      return code;
    },

    async open(code) {
      const map = await maps.open(code);
      if (map.problem) follower.check(code);
      hurry();
      return map;
    },

    async remove(code) {
      await maps.remove(code);
      await outbox.add('unsubscribe', code);
      void outbox.send();
    },
  };
}
