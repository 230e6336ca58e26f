import { samplePayload } from '@route-map/core/testing';
import { expect, test } from 'vitest';
import { signIn, succeeded } from '../testing/client.ts';
import { FAULT_TEST, postgresForTest, ROUNDS, serverForTest } from '../testing/suite.ts';

/** About 25 MB in all: well past the default backlog of 1 MB and the system's own buffers. */
const UPLOADS = 160;
const UNLIMITED = { USER_UPLOADS_PER_MINUTE: '1000000', ADDRESS_UPLOADS_PER_MINUTE: '1000000' };

test('a viewer that stops reading is dropped, not queued for, and others go on', FAULT_TEST, async () => {
  const server = await serverForTest({ DATABASE_URL: (await postgresForTest()).url, ...UNLIMITED });
  const payload = samplePayload({ points: 500, annotations: 100 });
  for (const sign of payload.annotations) sign.text = '𠮷'.repeat(200);

  for (let round = 0; round < ROUNDS; round++) {
    const maker = await signIn(server.url);
    const { id, code } = await maker.share(payload);
    const reading = await (await signIn(server.url)).follow(code);
    const stalled = await (await signIn(server.url)).follow(code);
    const { ws } = stalled.socket.io.engine.transport;
    ws.pause();

    for (let count = 0; count < UPLOADS; count++) succeeded(await maker.upload(id, { payload }));
    expect((await reading.drained()).updates).toHaveLength(UPLOADS);
    reading.socket.close();

    ws.resume();
    await expect.poll(() => stalled.socket.connected).toBe(false);
    expect(stalled.updates.length).toBeLessThan(UPLOADS / 2);
  }
});
