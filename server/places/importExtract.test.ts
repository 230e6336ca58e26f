import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { IN_MEMORY, openEmbedded } from '../db/embedded.ts';
import { openPostgres } from '../db/postgres.ts';
import { writeExtract } from '../testing/osmExtract.ts';
import { startPostgres } from '../testing/postgres.ts';
import { DATABASES, removeFolder, temporaryFolder } from '../testing/storage.ts';
import { importExtract } from './importExtract.ts';
import { placeExtracts, places } from './tables.ts';

const folder = temporaryFolder();
afterAll(() => removeFolder(folder));

function extractOf(name, count) {
  const labels = Array.from({ length: count }, (_, index) => `${name} ${index}`);
  const nodes = labels.map((label, index) => ({
    type: 'node',
    id: index + 1,
    lat: 10,
    lon: 20,
    tags: { name: label },
  }));
  return { labels, file: writeExtract(join(folder, `${name}.osm.pbf`), nodes) };
}
const OLD = extractOf('Old', 1250);
const NEW = extractOf('New', 30);

describe.each(DATABASES)('on %s', (kind) => {
  let database, postgres;
  beforeAll(async () => {
    postgres = kind === 'PostgreSQL' ? await startPostgres() : undefined;
    database = postgres ? await openPostgres(postgres.url, () => {}) : await openEmbedded(IN_MEMORY);
  });
  afterAll(async () => {
    await database.close();
    await postgres?.destroy();
  });
  beforeEach(() => database.db.delete(placeExtracts).execute());

  const stored = async () =>
    (await database.db.select().from(places).orderBy(places.number)).map(({ label }) => label);

  async function run(file, { stopAt = '' } = {}) {
    const stop = new AbortController();
    const info = vi.fn((...entry) => entry.at(-1) === stopAt && stop.abort());
    await importExtract({ db: database.db, file, log: { info, warn: info }, signal: stop.signal });
    return info.mock.calls.map((entry) => entry.at(-1));
  }

  test('a file is imported once, with progress', async () => {
    expect(await run(NEW.file)).toEqual(expect.arrayContaining(['Reading places', 'Storing places']));
    expect(await run(NEW.file)).toEqual(['Places are ready to search']);
    expect(await stored()).toEqual(NEW.labels);
  });

  test('an import that was cut short is finished by several starts at once, with each place stored once', async () => {
    await expect(run(OLD.file, { stopAt: 'Storing places' })).rejects.toThrow(/abort/);
    expect(await stored()).toEqual(OLD.labels.slice(0, 100));
    await Promise.all([run(OLD.file), run(OLD.file), run(OLD.file)]);
    expect(await stored()).toEqual(OLD.labels);
  });

  test('another file replaces the places of the last, but a damaged one leaves them', async () => {
    await run(OLD.file);
    await run(NEW.file);
    expect(await stored()).toEqual(NEW.labels);

    const broken = join(folder, 'broken.osm.pbf');
    writeFileSync(broken, readFileSync(OLD.file).subarray(0, -100));
    await expect(run(broken)).rejects.toThrow('damaged or cut short');
    writeFileSync(broken, '<html>404</html>');
    await expect(run(broken)).rejects.toThrow('not an OpenStreetMap extract');
    expect(await stored()).toEqual(NEW.labels);
  });
});
