import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { FULL_MAP, samplePayload, seededRandom } from '@route-map/core/testing';
import { expect, test } from 'vitest';
import { signIn, succeeded, type User } from '../testing/client.ts';
import { DATABASES } from '../testing/storage.ts';
import { FAULT_TEST, ROUNDS, serverForTest, storageForTest, times } from '../testing/suite.ts';

const UNLIMITED = { USER_UPLOADS_PER_MINUTE: '1000000', ADDRESS_UPLOADS_PER_MINUTE: '1000000' };

/** One maker's uploads of one map, each with all-new contents, so that a mix of two would show. */
class Stream {
  id = randomUUID();
  acknowledged = { version: 0, code: '' };
  sent = new Map();
  maker: User;

  constructor(maker: User) {
    this.maker = maker;
  }

  /** Sends the next version, or sends it again with the same key if its reply never came. */
  async upload() {
    const version = this.acknowledged.version + 1;
    if (!this.sent.has(version)) {
      this.sent.set(version, {
        title: `Version ${version}`,
        payload: samplePayload({ ...FULL_MAP, seed: version }),
      });
    }
    this.sent.delete(version - 2);
    const fields = { ...this.sent.get(version), known_version: version - 1 };
    const reply = await this.maker.upload(this.id, fields, `${this.id} ${version}`).catch(() => undefined);
    if (!reply) return false;
    expect(succeeded(reply)).toMatchObject({ version, code: this.acknowledged.code || expect.any(String) });
    this.acknowledged = reply.body;
    return true;
  }

  async expectStored() {
    const stored = succeeded(await this.maker.call('GET', `/me/snapshots/${this.id}`));
    expect(stored.version).toBeGreaterThanOrEqual(this.acknowledged.version);
    expect({ title: stored.title, payload: stored.payload }).toEqual(this.sent.get(stored.version));
  }
}

test.each(DATABASES)('kill -9 during uploads on %s loses no acknowledged one', FAULT_TEST, async (kind) => {
  const storage = await storageForTest(kind);
  const server = await serverForTest({ ...storage.env, ...UNLIMITED });
  const streams = await times(3, async () => new Stream(await signIn(server.url)));
  const random = seededRandom(7);

  for (let kill = 0; kill < 20 * ROUNDS; kill++) {
    for (const stream of streams) expect(await stream.upload()).toBe(true);
    const running = streams.map(async (stream) => {
      while (await stream.upload());
    });
    await Promise.all([...running, sleep(random() * 150).then(() => server.kill())]);
    await server.restart();
    for (const stream of streams) await stream.expectStored();
  }
});
