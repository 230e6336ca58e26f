import {
  foundPlaceSchema,
  ownListingSchema,
  ownSnapshotSchema,
  preferencesSchema,
  snapshotSchema,
  uploadReplySchema,
  type FoundPlace,
  type LatLng,
  type OwnListing,
  type OwnSnapshot,
  type Preferences,
  type Snapshot,
  type UploadReply,
  type UploadRequest,
} from '@route-map/core';
import type { z } from 'zod';
import type { Account, Session } from '../account/session';
import type { Http, HttpCall } from './http';

/** A maker's calls name their account. All others are made as the device's own. */
export interface Api {
  geocode(query: string, near?: LatLng | null, signal?: AbortSignal): Promise<FoundPlace[]>;
  download(code: string): Promise<Snapshot>;
  unsubscribe(code: string): Promise<void>;
  setPushPreferences(preferences: Preferences): Promise<Preferences>;
  upload(
    account: Account,
    id: string,
    key: string,
    map: Omit<UploadRequest, 'owner_id'>,
  ): Promise<UploadReply>;
  listUploads(account: Account): Promise<OwnListing[]>;
  readUpload(account: Account, id: string): Promise<OwnSnapshot>;
  withdraw(account: Account, code: string): Promise<void>;
  deleteUser(account: Account): Promise<void>;
}

export function createApi(http: Http, session: Session): Api {
  const json = <Reply>(call: HttpCall, schema: z.ZodType<Reply>, account?: Account): Promise<Reply> =>
    session.signedIn(({ token }) => http.json({ ...call, token }, schema), account);
  const erase = (url: string, account?: Account): Promise<void> =>
    session.signedIn(({ token }) => http.empty({ method: 'DELETE', url, token }), account);

  return {
    geocode(query, near, signal) {
      // To about a kilometre: enough to rank by, and the view may show where the maker is.
      const params = { q: query, near: near ? `${near.lat.toFixed(2)},${near.lng.toFixed(2)}` : undefined };
      return json({ url: '/geocode', params, signal }, foundPlaceSchema.array());
    },
    download: (code) => json({ url: `/snapshots/by-code/${code}` }, snapshotSchema),
    unsubscribe: (code) => erase(`/subscriptions/${code}`),
    setPushPreferences: (data) => json({ method: 'PATCH', url: '/me', data }, preferencesSchema),
    upload: (account, id, key, map) =>
      session.signedIn(({ token, userId }) => {
        const data = { owner_id: userId, ...map };
        const headers = { 'Idempotency-Key': key };
        return http.json({ method: 'PUT', url: `/snapshots/${id}`, token, headers, data }, uploadReplySchema);
      }, account),
    listUploads: (account) => json({ url: '/me/snapshots' }, ownListingSchema.array(), account),
    readUpload: (account, id) => json({ url: `/me/snapshots/${id}` }, ownSnapshotSchema, account),
    withdraw: (account, code) => erase(`/snapshots/${code}`, account),
    deleteUser: (account) => erase('/me', account),
  };
}
