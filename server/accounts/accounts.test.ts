import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { call, newSecret, outcome } from '../testing/client.ts';
import { onEachDatabase, times } from '../testing/suite.ts';

onEachDatabase((setup, kind) => {
  test('a sign-in needs no body, and each gives a new user', async () => {
    const replies = [
      await call(setup.url, 'POST', '/auth/anonymous'),
      await call(setup.url, 'POST', '/auth/anonymous', {}),
      await call(setup.url, 'POST', '/auth/anonymous', ''),
      await call(setup.url, 'POST', '/auth/anonymous', '', {
        'content-type': 'application/x-www-form-urlencoded',
      }),
    ];
    expect(replies.map(outcome)).toEqual(['200', '200', '200', '200']);
    expect(new Set(replies.map(({ body }) => body.user_id)).size).toBe(4);
  });

  test('one secret gives one user, also at the same moment, and every token works', async () => {
    const secret = newSecret();
    const devices = await times(8, () => setup.user({ secret }));
    expect(new Set(devices.map((device) => device.id)).size).toBe(1);
    for (const device of devices) expect((await device.call('GET', '/me/snapshots')).status).toBe(200);
  });

  test.each(['x'.repeat(31), 'x'.repeat(129), 42])(
    'a secret of the wrong shape is refused',
    async (secret) => {
      const reply = await call(setup.url, 'POST', '/auth/anonymous', { device_secret: secret });
      expect(outcome(reply)).toBe('400 invalid');
      expect(reply.body.message).toContain('device_secret');
    },
  );

  test('field case: the token stops working, and the maker uploads again as the same user', async () => {
    const { maker, id, code } = await setup.sharedMap();
    for (let count = 0; count < 50; count++) await setup.user({ secret: maker.secret });
    expect(outcome(await maker.upload(id))).toBe('401 unauthorized');
    await maker.signIn();
    expect((await maker.upload(id)).body).toMatchObject({ code, version: 2 });
  });

  test('preferences start with notify on, and each field changes alone', async () => {
    const user = await setup.user();
    const patch = async (body: object) => (await user.call('PATCH', '/me', body)).body;
    expect(await patch({})).toEqual({ notify: true, push_token: null });
    expect(await patch({ push_token: 'abc' })).toEqual({ notify: true, push_token: 'abc' });
    expect(await patch({ notify: false })).toEqual({ notify: false, push_token: 'abc' });
    expect(await patch({ push_token: null })).toEqual({ notify: false, push_token: null });
    expect(outcome(await user.call('PATCH', '/me', { notify: 'yes' }))).toBe('400 invalid');
  });

  test('erasing a user takes their tokens, maps and subscriptions, and tells recipients', async () => {
    const { maker, id, code } = await setup.sharedMap();
    const other = await setup.sharedMap();
    const recipient = await setup.user();
    const viewer = await recipient.follow(code);
    const makerAsViewer = await maker.follow(other.code);
    const oldId = maker.id;

    expect((await maker.call('DELETE', '/me')).status).toBe(204);

    expect((await viewer.drained()).removals).toEqual([code]);
    expect(outcome(await recipient.download(code))).toBe('404 code_removed');
    expect(outcome(await maker.call('GET', '/me/snapshots'))).toBe('401 unauthorized');
    await expect.poll(() => makerAsViewer.socket.connected).toBe(false);
    expect((await other.maker.upload(other.id)).body.recipients).toBe(0);
    await maker.signIn();
    expect(maker.id).not.toBe(oldId);
    expect(outcome(await maker.upload(id))).toBe('410 map_deleted');
  });

  test('uploads that race with erasing leave no map behind', async () => {
    const maker = await setup.user();
    const uploads = times(12, () => maker.upload(randomUUID()));
    expect((await maker.call('DELETE', '/me')).status).toBe(204);
    const recipient = await setup.user();
    for (const reply of await uploads) {
      if (reply.status === 200)
        expect(outcome(await recipient.download(reply.body.code))).toBe('404 code_removed');
      else expect(outcome(reply)).toBe('401 unauthorized');
    }
  });

  if (kind === 'PostgreSQL') {
    test('a dump of the database holds neither tokens nor secrets', async () => {
      const user = await setup.user();
      const { stdout } = await setup.postgres!.run('pg_dump', setup.postgres!.url);
      expect(stdout).toContain(user.id);
      expect(stdout).not.toContain(user.token);
      expect(stdout).not.toContain(user.secret);
    });
  }
});
