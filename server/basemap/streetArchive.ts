import { open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { Compression, PMTiles, TileType } from 'pmtiles';
import type { TileAddress } from './tile.ts';

export type Bounds = [west: number, south: number, east: number, north: number];

export interface StreetArchive {
  bounds: Bounds;
  maxZoom: number;
  /** Changes with the file, so that browsers can keep its tiles for good. */
  edition: string;
  gzippedTile(address: TileAddress): Promise<Buffer | null>;
  close(): Promise<void>;
}

async function unpack(bytes: ArrayBuffer, compression: Compression): Promise<ArrayBuffer> {
  return compression === Compression.Gzip ? Uint8Array.from(await promisify(gunzip)(bytes)).buffer : bytes;
}

export async function openStreetArchive(file: string): Promise<StreetArchive> {
  const handle = await open(file);
  const source = {
    getKey: () => file,
    async getBytes(offset: number, length: number) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
      return { data: buffer.buffer.slice(0, bytesRead) };
    },
  };
  try {
    const archive = new PMTiles(source, undefined, unpack);
    const header = await archive.getHeader();
    if (header.tileType !== TileType.Mvt) throw new Error('It does not hold vector tiles');
    if (header.tileCompression > Compression.Gzip) throw new Error('Its tiles must be compressed with gzip');
    const { size, mtimeMs } = await handle.stat();
    if (size < header.tileDataOffset + (header.tileDataLength ?? 0)) throw new Error('The file is cut short');
    return {
      bounds: [header.minLon, header.minLat, header.maxLon, header.maxLat],
      maxZoom: header.maxZoom,
      edition: `${size.toString(36)}-${Math.floor(mtimeMs).toString(36)}`,
      async gzippedTile({ z, x, y }) {
        const tile = await archive.getZxy(z, x, y);
        return tile ? promisify(gzip)(tile.data) : null;
      },
      close: () => handle.close(),
    };
  } catch (error) {
    await handle.close();
    throw error;
  }
}
