import { signInReplySchema } from '@route-map/core';
import { z } from 'zod';
import type { Http } from '../api/http';
import type { Keychain } from '../device/device';
import { failedWith, ServiceError } from '../errors';
import { createTurns } from '../scheduling';
import { FORMAT, formatSchema } from '../storage/formats';
import { newSecret } from './recoveryKey';

const credentialsSchema = z.object({ userId: z.string(), token: z.string() });
const accountSchema = z.object({ secret: z.string(), credentials: credentialsSchema.nullable() });
const keyringSchema = z.object({
  format: formatSchema,
  accounts: z.tuple([accountSchema], accountSchema),
});

export type Credentials = z.infer<typeof credentialsSchema>;
export type Account = z.infer<typeof accountSchema>;
type Accounts = [Account, ...Account[]];

/**
 * The device's own account comes first, and holds its subscriptions for good. Each recovery key that is
 * entered adds an account after it, so that entering one takes nothing away.
 */
export interface Session {
  accounts(): Promise<Accounts>;
  /** Signs in where need be, and once more if the call's token is refused. */
  signedIn<Result>(call: (credentials: Credentials) => Promise<Result>, account?: Account): Promise<Result>;
  /** Puts these accounts last, where new maps are uploaded. */
  adopt(secrets: string[]): Promise<void>;
  /** Forgets every account, and makes a new secret. */
  startAfresh(): Promise<void>;
}

const freshAccounts = (): Accounts => [{ secret: newSecret(), credentials: null }];
const toText = (accounts: Accounts): string => JSON.stringify({ format: FORMAT, accounts });
const fromText = (text: string): Accounts => keyringSchema.parse(JSON.parse(text)).accounts;

export function createSession(keychain: Keychain, http: Http): Session {
  const inTurn = createTurns();
  let known: Accounts | undefined;

  async function update(change: (accounts: Accounts) => Accounts): Promise<Accounts> {
    try {
      const text = await keychain.update((text) =>
        toText(change(text === null ? freshAccounts() : fromText(text))),
      );
      return (known = fromText(text));
    } catch (cause) {
      throw new ServiceError('keychain', 'This device’s key could not be read. Try again.', { cause });
    }
  }

  // From the keychain each time, since another tab may have changed it.
  const accounts = (): Promise<Accounts> => update((unchanged) => unchanged);

  function find(all: Accounts, wanted?: Account): Account {
    const account = wanted ? all.find(({ secret }) => secret === wanted.secret) : all[0];
    if (!account) throw new ServiceError('unauthorized', 'This device’s data has been deleted.');
    return account;
  }

  async function signIn(secret: string): Promise<Credentials> {
    const call = { method: 'POST', url: '/auth/anonymous', data: { device_secret: secret } };
    const { user_id: userId, token } = await http.json(call, signInReplySchema);
    return { userId, token };
  }

  /** Calls that are refused together share one sign-in. */
  const renew = (wanted?: Account, refused?: Credentials): Promise<Credentials> =>
    inTurn('sign-in', async () => {
      const { secret, credentials: stored } = find(await accounts(), wanted);
      if (stored && stored.token !== refused?.token) return stored;
      const credentials = await signIn(secret);
      await update((all) => {
        for (const account of all) if (account.secret === secret) account.credentials = credentials;
        return all;
      });
      return credentials;
    });

  return {
    accounts,

    async signedIn(call, account) {
      const credentials = (known && find(known, account).credentials) ?? (await renew(account));
      try {
        return await call(credentials);
      } catch (error) {
        if (!failedWith(error, 'unauthorized')) throw error;
        return call(await renew(account, credentials));
      }
    },

    async adopt(secrets) {
      const added = await Promise.all(
        secrets.map(async (secret) => ({ secret, credentials: await signIn(secret) })),
      );
      await update(([own, ...others]) => [
        own,
        ...others.filter(({ secret }) => !secrets.includes(secret)),
        ...added.filter(({ secret }) => secret !== own.secret),
      ]);
    },

    startAfresh: async () => void (await inTurn('sign-in', () => update(freshAccounts))),
  };
}
