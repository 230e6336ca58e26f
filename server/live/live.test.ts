import { applyPatch, patchEventSchema } from '@route-map/core';
import { FULL_MAP, samplePayload } from '@route-map/core/testing';
import { expect, test } from 'vitest';
import { movePoint, Viewer } from '../testing/client.ts';
import { onEachDatabase, times } from '../testing/suite.ts';

onEachDatabase((setup) => {
  test.each([{}, { token: 'wrong' }, { token: 7 }])('the handshake refuses %j', async (auth) => {
    await expect(new Viewer(setup.url, auth).connected()).rejects.toThrow('unauthorized');
  });

  test('check 9: an upload reaches the viewers of that map, whole or as a patch, and nobody else', async () => {
    const { maker, id, code, payload } = await setup.sharedMap(samplePayload(FULL_MAP));
    const plain = await (await setup.user()).follow(code);
    const patched = await (await setup.user()).follow(code, { patches: true });
    const elsewhere = await (await setup.user()).follow((await setup.sharedMap()).code);
    await maker.call('PATCH', '/me', { push_token: 'maker' });
    const owner = await maker.connect();

    const next = movePoint(payload, 250);
    const { updated_at } = (await maker.upload(id, { payload: next, title: 'Gate B' })).body;
    await Promise.all([plain, patched, elsewhere, owner].map((viewer) => viewer.drained()));

    expect(plain.updates).toEqual([{ code, version: 2, title: 'Gate B', updated_at, payload: next }]);
    expect(patched.updates).toMatchObject([{ code, version: 2, title: 'Gate B', updated_at, base: 1 }]);
    expect(applyPatch(payload, patchEventSchema.parse(patched.updates[0]).patch)).toEqual(next);
    expect(JSON.stringify(patched.everything).length).toBeLessThan(450);
    for (const viewer of [plain, patched])
      expect(viewer.pushes).toEqual([{ code, version: 2, title: 'Gate B' }]);
    expect([...elsewhere.everything, ...owner.everything]).toEqual([]);
  });

  test('the whole map is sent where a patch would be no smaller, or would skip versions', async () => {
    const { maker, id, code } = await setup.sharedMap(samplePayload({ points: 2, annotations: 1, notes: 1 }));
    const viewer = await (await setup.user()).follow(code, { patches: true });
    const payload = samplePayload({ points: 9, annotations: 2, notes: 2, seed: 5 });
    await maker.upload(id, { payload });
    await maker.upload(id, { payload, known_version: 6 });
    expect((await viewer.drained()).updates).toMatchObject([
      { version: 2, payload },
      { version: 7, payload },
    ]);
  });

  test('a push needs notify and a push token, but no room', async () => {
    const { maker, id, code } = await setup.sharedMap();
    const preferences = [{ push_token: 'a' }, { push_token: 'b', notify: false }, { notify: true }];
    const viewers = await times(3, async (index) => {
      const user = await setup.user();
      await user.call('PATCH', '/me', preferences[index]);
      await user.download(code);
      return user.connect();
    });
    await maker.upload(id);
    await Promise.all(viewers.map((viewer) => viewer.drained()));
    expect(viewers.map((viewer) => viewer.everything)).toEqual([
      [{ code, version: 2, title: 'Harbour walk' }],
      [],
      [],
    ]);
  });

  test('whoever joins during a stream of uploads misses none', async () => {
    const { maker, id, code } = await setup.sharedMap();
    const viewers = await times(30, async () => {
      const user = await setup.user();
      await user.download(code);
      return user.connect();
    });
    const joins = [];
    for (const viewer of viewers) {
      const upload = maker.upload(id);
      joins.push(new Promise((resolve) => setTimeout(() => resolve(viewer.join(code)), joins.length % 8)));
      await upload;
    }
    for (const [index, viewer] of viewers.entries()) {
      const { version } = await joins[index];
      const later = (await viewer.drained()).versions.filter((seen) => seen > version);
      expect(later).toEqual(Array.from({ length: 31 - version }, (_, step) => version + 1 + step));
    }
  });

  test('a leave sent right after its join holds, and joining twice sends once', async () => {
    const { maker, id, code } = await setup.sharedMap();
    const [leaving, staying] = await times(2, async () => (await setup.user()).follow(code));
    leaving!.socket.emit('join', { code }).emit('leave', { code });
    await staying!.join(code);
    await leaving!.drained();
    await maker.upload(id);
    expect((await leaving!.drained()).versions).toEqual([]);
    expect((await staying!.drained()).versions).toEqual([2]);
  });

  test('unsubscribing stops events and pushes on all devices of the user', async () => {
    const { maker, id, code } = await setup.sharedMap();
    const user = await setup.user();
    const devices = [await user.follow(code), await user.follow(code, { patches: true })];
    await user.call('DELETE', `/subscriptions/${code}`);
    await maker.upload(id);
    for (const device of devices) {
      expect(await device.join(code)).toEqual({ error: 'not_subscribed' });
      expect(device.everything).toEqual([]);
    }
  });

  test('check 12: deleting a map tells its viewers, once', async () => {
    const { maker, code } = await setup.sharedMap();
    const viewers = await times(2, async (index) =>
      (await setup.user()).follow(code, { patches: index === 1 }),
    );
    await times(2, () => maker.call('DELETE', `/snapshots/${code}`));
    for (const viewer of viewers) {
      expect(await viewer.join(code)).toEqual({ error: 'not_subscribed' });
      expect(viewer.removals).toEqual([code]);
    }
  });

  test('a message over 4 KB ends the connection', async () => {
    const viewer = await (await setup.user()).connect();
    expect(await viewer.join('x'.repeat(4000))).toEqual({ error: 'invalid' });
    await expect(viewer.join('x'.repeat(4100))).rejects.toThrow('disconnected');
  });
});
