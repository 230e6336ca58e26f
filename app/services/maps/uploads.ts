import type { OwnListing } from '@route-map/core';
import type { Account, Session } from '../account/session';
import type { Api } from '../api/api';

export interface Upload {
  account: Account;
  listing: OwnListing;
}

/** What the server holds for all of the device's accounts. */
export interface Uploads {
  list(): Promise<Upload[]>;
  find(remoteId: string): Promise<Upload | undefined>;
  /** Goes by the map's id, since the reply that named its code may have been lost. Says whether it was there. */
  withdraw(remoteId: string): Promise<boolean>;
}

export function createUploads(api: Api, session: Session): Uploads {
  async function list(): Promise<Upload[]> {
    const lists = (await session.accounts()).map(async (account) =>
      (await api.listUploads(account)).map((listing) => ({ account, listing })),
    );
    return (await Promise.all(lists)).flat();
  }

  const find = async (remoteId: string): Promise<Upload | undefined> =>
    (await list()).find(({ listing }) => listing.id === remoteId);

  return {
    list,
    find,
    async withdraw(remoteId) {
      const upload = await find(remoteId);
      if (upload) await api.withdraw(upload.account, upload.listing.code);
      return !!upload;
    },
  };
}
