import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import { unaccent } from '@electric-sql/pglite/contrib/unaccent';
import { expect, onTestFinished, test } from 'vitest';
import { outcome, signIn, User } from '../testing/client.ts';
import { DATABASES, removeFolder, temporaryFolder } from '../testing/storage.ts';
import { postgresForTest, serverForTest } from '../testing/suite.ts';
import held from './fixtures/format1.json' with { type: 'json' };

// A dump of a database that the first release wrote. It never changes: later releases must migrate it.
const dump = readFileSync(new URL('./fixtures/format1.sql', import.meta.url), 'utf8');

const load = {
  async PGlite() {
    const DATA_DIR = temporaryFolder();
    onTestFinished(() => removeFolder(DATA_DIR));
    const client = await PGlite.create(join(DATA_DIR, 'postgres'), { extensions: { pg_trgm, unaccent } });
    await client.exec(dump);
    await client.close();
    return { DATA_DIR };
  },
  async PostgreSQL() {
    const postgres = await postgresForTest();
    await postgres.query(dump);
    return { DATABASE_URL: postgres.url };
  },
};

test.each(DATABASES)('a database of the first format opens on %s with all that it held', async (kind) => {
  const { url } = await serverForTest(await load[kind]());
  const { id, code, title, payload } = held.map;
  const maker = await signIn(url, { secret: held.makerSecret });
  const recipient = Object.assign(new User(url), held.recipient);

  const viewer = await recipient.connect();
  expect(await viewer.join(code)).toEqual({ version: 2 });
  expect((await recipient.download(code)).body).toMatchObject({ title, payload });
  expect(outcome(await recipient.download(held.withdrawn.code))).toBe('404 code_removed');
  expect(outcome(await maker.upload(held.withdrawn.id))).toBe('410 map_deleted');
  expect((await maker.upload(id, { title, payload }, 'fixture-key')).body.version).toBe(2);
  expect((await maker.upload(id)).body).toMatchObject({ code, version: 3, recipients: 1 });
  expect((await viewer.drained()).pushes).toHaveLength(1);
});
