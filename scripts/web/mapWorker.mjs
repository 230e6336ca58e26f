import { cp } from 'node:fs/promises';
import path from 'node:path';
import { fromApp } from '../expo.mjs';

const WORKER = 'maplibre-gl-worker.mjs';

/** Metro does not bundle MapLibre's worker. The version in its path lets browsers keep it for good. */
export async function copyMapWorker(build) {
  const { version } = fromApp('maplibre-gl/package.json');
  await cp(fromApp.resolve(`maplibre-gl/dist/${WORKER}`), path.join(build, 'maplibre', version, WORKER));
}
