import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import type { Database } from '../db/database.ts';
import { readSnapshot } from './queries.ts';

export interface Download {
  etag: string;
  gzipped: Buffer;
}

/** The time is part of it because a restored database can issue a version number again. */
export function etagOf(version: number, updatedAt: Date): string {
  return `W/"${version}-${updatedAt.getTime().toString(36)}"`;
}

/** A crowd downloads the same version, so each is read and compressed once, even when asked for at once. */
export function cacheDownloads(db: Database): (code: string, etag: string) => Promise<Download | undefined> {
  const cache = new LRUCache<string, Download, string>({
    maxSize: 32 * 1024 * 1024,
    // A small result keeps zlib's whole 16 KB chunk alive.
    sizeCalculation: ({ gzipped }) => gzipped.buffer.byteLength,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: code }) => {
      const snapshot = await readSnapshot(db, code);
      return (
        snapshot && {
          etag: etagOf(snapshot.version, new Date(snapshot.updated_at)),
          gzipped: await promisify(gzip)(JSON.stringify(snapshot)),
        }
      );
    },
  });
  return (code, etag) => cache.fetch(code + etag, { context: code });
}
