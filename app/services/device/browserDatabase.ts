import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import type { Keychain, Shelf, SmallStorage } from './device';

type ShelfKey = [shelf: string, key: string];

interface Tables extends DBSchema {
  texts: { key: ShelfKey; value: { revision: number; text: string } };
  /** Apart from the texts, so that listing a shelf reads none of them. */
  heads: { key: ShelfKey; value: [key: string, revision: number] };
  /** Recent revisions. Two tabs cannot add the same one, and that is how the second learns of the first. */
  claims: { key: [...ShelfKey, revision: number]; value: true };
  small: { key: string; value: string };
  keychain: { key: string; value: string };
}
type Database = Promise<IDBPDatabase<Tables>>;

const NAME = 'shared-route-map';
const SHELF_TABLES = ['claims', 'heads', 'texts'] as const;
const CLAIMS_KEPT = 1_000;

export function openBrowserDatabase(): Database {
  return openDB<Tables>(NAME, 1, {
    upgrade(database) {
      for (const table of [...SHELF_TABLES, 'small', 'keychain'] as const) database.createObjectStore(table);
    },
  });
}

export function createBrowserShelf(database: Database, shelf: string): Shelf {
  const tabs = new BroadcastChannel(`${NAME}/${shelf}`);
  const claimsUpTo = (key: string, revision: number): IDBKeyRange =>
    IDBKeyRange.bound([shelf, key, -Infinity], [shelf, key, revision]);

  return {
    // An array sorts after every string, so the range covers the whole shelf.
    revisions: async () =>
      new Map(await (await database).getAll('heads', IDBKeyRange.bound([shelf], [shelf, []]))),

    read: async (key) => (await (await database).get('texts', [shelf, key])) ?? null,

    async write(key, text, base) {
      const revision = base + 1;
      const transaction = (await database).transaction(SHELF_TABLES, 'readwrite');
      const steps = [
        transaction.objectStore('claims').add(true, [shelf, key, revision]),
        transaction.objectStore('claims').delete(claimsUpTo(key, revision - CLAIMS_KEPT)),
        transaction.objectStore('heads').put([key, revision], [shelf, key]),
        transaction.objectStore('texts').put({ revision, text }, [shelf, key]),
      ];
      // Nothing above waits for an answer, so this commits even if the page is closing.
      transaction.commit();
      try {
        await Promise.all([...steps, transaction.done]);
      } catch (error) {
        if (transaction.error?.name === 'ConstraintError') return false;
        throw error;
      }
      tabs.postMessage(key);
      return true;
    },

    async remove(key) {
      const transaction = (await database).transaction(SHELF_TABLES, 'readwrite');
      await Promise.all([
        transaction.objectStore('claims').delete(claimsUpTo(key, Infinity)),
        transaction.objectStore('heads').delete([shelf, key]),
        transaction.objectStore('texts').delete([shelf, key]),
        transaction.done,
      ]);
      tabs.postMessage(key);
    },

    onChangeElsewhere(listener) {
      const onMessage = (): void => listener();
      tabs.addEventListener('message', onMessage);
      return () => tabs.removeEventListener('message', onMessage);
    },
  };
}

export function createBrowserSmallStorage(database: Database): SmallStorage {
  return {
    getItem: async (key) => (await (await database).get('small', key)) ?? null,
    async setItem(key, text) {
      const transaction = (await database).transaction('small', 'readwrite');
      const put = transaction.store.put(text, key);
      transaction.commit();
      await Promise.all([put, transaction.done]);
    },
    removeItem: async (key) => (await database).delete('small', key),
    getAllKeys: async () => (await database).getAllKeys('small'),
    clear: async () => (await database).clear('small'),
  };
}

export function createBrowserKeychain(database: Database): Keychain {
  return {
    // One transaction, so that two tabs opened together agree on one secret.
    async update(change) {
      const transaction = (await database).transaction('keychain', 'readwrite');
      const text = change((await transaction.store.get('accounts')) ?? null);
      await Promise.all([transaction.store.put(text, 'accounts'), transaction.done]);
      return text;
    },
  };
}
