import fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { signIn } from '../testing/client.ts';
import { removeFolder, temporaryFolder } from '../testing/storage.ts';
import { serverForTest } from '../testing/suite.ts';
import { openEmbedded } from './embedded.ts';

function dataFolder() {
  const folder = temporaryFolder();
  onTestFinished(() => removeFolder(folder));
  return folder;
}

test('a second process on the folder is refused, and a start after a crash is not', async () => {
  const DATA_DIR = dataFolder();
  // What a crash in the middle of the very first start leaves behind.
  fs.mkdirSync(join(DATA_DIR, 'postgres.new'));
  fs.writeFileSync(join(DATA_DIR, 'postgres.new', 'PG_VERSION'), '19');

  const first = await serverForTest({ DATA_DIR });
  const maker = await signIn(first.url);
  const { code } = await maker.share();
  await expect(serverForTest({ DATA_DIR })).rejects.toThrow(
    /exited with 1:[^]*DATA_DIR.*another server is using/,
  );

  await first.kill();
  const second = await serverForTest({ DATA_DIR });
  expect((await maker.at(second.url).call('GET', '/me/snapshots')).body).toMatchObject([{ code }]);
});

test('each commit syncs the log, and upkeep reuses the space of old versions', async () => {
  const folder = dataFolder();
  const { db, maintain, close } = await openEmbedded(folder);
  onTestFinished(close);

  const synced: number[] = [];
  const realSync = fs.fsyncSync;
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    synced.push(fs.fstatSync(descriptor).ino);
    realSync(descriptor);
  });
  onTestFinished(() => spy.mockRestore());
  const log = join(folder, 'postgres', 'pg_wal');
  for (let commit = 0; commit < 3; commit++) {
    synced.length = 0;
    await db.execute(sql`insert into users default values`);
    const segments = fs.readdirSync(log).map((name) => fs.statSync(join(log, name)).ino);
    expect(synced.filter((file) => segments.includes(file))).not.toEqual([]);
  }

  await db.execute(sql`insert into issued_codes select 'CODE', id, id from users limit 1`);
  await db.execute(
    sql`insert into snapshots select code, issued_to, 1, 'Title', '0', now() from issued_codes`,
  );
  async function sizeAfterVersions() {
    const noise = sql`(select json_agg(gen_random_uuid()) from generate_series(1, 1000))`;
    for (let version = 0; version < 60; version++)
      await db.execute(sql`update snapshots set payload = ${noise}`);
    const { rows } = await db.execute(sql`select pg_total_relation_size('snapshots')::int as size`);
    await maintain!();
    return rows[0]!.size as number;
  }
  const first = await sizeAfterVersions();
  await sizeAfterVersions();
  expect(await sizeAfterVersions()).toBeLessThan(first * 1.3);
});
