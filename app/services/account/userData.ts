import type { Api } from '../api/api';
import { failedWith } from '../errors';
import type { Connection } from '../live/connection';
import type { Sharing, UploadedMap } from '../maps/sharing';
import { readRecoveryKey, writeRecoveryKey } from './recoveryKey';
import type { Account, Session } from './session';

export interface UserData {
  /** In groups of four, ready to show. It covers every map that this device can upload. */
  recoveryKey(): Promise<string>;
  /** Takes a key as typed or pasted, and gives all uploaded maps, for `sharing.restore`. A mistake is `invalid`. */
  enterRecoveryKey(typed: string): Promise<UploadedMap[]>;
  /** The server first, then the device: offline it deletes nothing. The app goes on as a new user. */
  deleteEverything(): Promise<void>;
}

interface UserDataParts {
  api: Api;
  session: Session;
  connection: Connection;
  sharing: Sharing;
  eraseDevice(): Promise<void>;
}

export function createUserData({ api, session, connection, sharing, eraseDevice }: UserDataParts): UserData {
  async function mayHaveMaps(account: Account): Promise<boolean> {
    try {
      return (await api.listUploads(account)).length > 0;
    } catch (error) {
      if (failedWith(error, 'offline')) return true;
      throw error;
    }
  }

  return {
    async recoveryKey() {
      const [own, ...entered] = await session.accounts();
      // Once a key has been entered, new maps go to it. The device's own secret matters only if it has maps too.
      const accounts = entered.length === 0 || (await mayHaveMaps(own)) ? [own, ...entered] : entered;
      return writeRecoveryKey(accounts.map(({ secret }) => secret));
    },

    async enterRecoveryKey(typed) {
      await session.adopt(readRecoveryKey(typed));
      return sharing.listUploaded();
    },

    async deleteEverything() {
      // Stopped first, or the channel would sign in again as soon as its user is gone.
      connection.stop();
      try {
        for (const account of await session.accounts()) await api.deleteUser(account);
        await eraseDevice();
      } finally {
        connection.start();
      }
    },
  };
}
