import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FastifyInstance } from 'fastify';
import { startOnDemand, workerFile } from '../geodata/thread.ts';
import { openStreetArchive, type Bounds, type StreetArchive } from './streetArchive.ts';
import { basemapStyle } from './style.ts';
import { WORLD_MAX_ZOOM, type TileAddress } from './tile.ts';

export interface BasemapOptions {
  /** A .pmtiles file, or the URL of a MapLibre style. */
  streetMap?: string;
}

interface BasemapConfig {
  style: StyleSpecification | string;
  credits: string;
  streets: Bounds | null;
}

const WORLD_CREDITS = 'Natural Earth · GeoNames';
const STREET_CREDITS = '© OpenStreetMap · OpenMapTiles';
/** The thread holds on to every tile that it has cut, until it has been idle for this long. */
const WORLD_IDLE_MS = 10 * 60_000;

function readAddress(params: Record<keyof TileAddress, string>, maxZoom: number): TileAddress | null {
  if (!Object.values(params).every((part) => /^\d+$/.test(part))) return null;
  const [z, x, y] = [Number(params.z), Number(params.x), Number(params.y)];
  return z <= maxZoom && x < 2 ** z && y < 2 ** z ? { z, x, y } : null;
}

function serveTiles(
  app: FastifyInstance,
  { name, maxZoom, keepSeconds }: { name: string; maxZoom: number; keepSeconds: number },
  gzippedTile: (address: TileAddress) => Promise<Uint8Array | null>,
): void {
  app.get<{ Params: Record<keyof TileAddress, string> }>(
    `/basemap/${name}/:z/:x/:y`,
    async (request, reply) => {
      const address = readAddress(request.params, maxZoom);
      if (!address) return reply.callNotFound();
      const tile = await gzippedTile(address);
      reply.header('Cache-Control', `public, max-age=${keepSeconds}`);
      if (!tile) return reply.code(204).send();
      return reply.type('application/vnd.mapbox-vector-tile').header('Content-Encoding', 'gzip').send(tile);
    },
  );
}

async function serveStreets(app: FastifyInstance, file: string): Promise<StreetArchive> {
  const archive = await openStreetArchive(file).catch((cause: Error) => {
    throw new Error(`STREET_MAP: ${file} cannot be used. ${cause.message}.`, { cause });
  });
  app.addHook('onClose', archive.close);
  serveTiles(
    app,
    { name: 'streets', maxZoom: archive.maxZoom, keepSeconds: 365 * 86_400 },
    archive.gzippedTile,
  );
  return archive;
}

async function serveBasemap(app: FastifyInstance, streetMap?: string): Promise<BasemapConfig> {
  if (streetMap && /^https?:\/\//i.test(streetMap)) {
    return { style: streetMap, credits: '© OpenStreetMap', streets: [-180, -90, 180, 90] };
  }
  const streets = streetMap ? await serveStreets(app, streetMap) : null;
  const world = startOnDemand<TileAddress, Uint8Array>(
    workerFile('worldTiles', import.meta.url),
    WORLD_IDLE_MS,
  );
  app.addHook('onClose', () => world.destroy());
  serveTiles(app, { name: 'world', maxZoom: WORLD_MAX_ZOOM, keepSeconds: 7 * 86_400 }, (address) =>
    world.run(address),
  );
  return {
    style: basemapStyle(streets),
    credits: streets ? `${STREET_CREDITS} · ${WORLD_CREDITS}` : WORLD_CREDITS,
    streets: streets?.bounds ?? null,
  };
}

export async function basemapRoutes(app: FastifyInstance, { streetMap }: BasemapOptions): Promise<void> {
  const config = await serveBasemap(app, streetMap);
  app.get('/basemap/config', (_request, reply) => reply.header('Cache-Control', 'no-cache').send(config));
}
