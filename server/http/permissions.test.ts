import { expect, test } from 'vitest';
import { call, outcome, User } from '../testing/client.ts';
import { onEachDatabase } from '../testing/suite.ts';

type Shared = { maker: User; id: string; code: string };
type Attempt = (caller: User, map: Shared) => ReturnType<User['call']>;

const OK = '200';
const DONE = '204';
const NOT_OWNER = '403 not_owner';

/** What a stranger, a recipient and the owner get. A caller with no valid token always gets 401. */
const MATRIX: [route: string, attempt: Attempt, stranger: string, recipient: string, owner: string][] = [
  ['PUT /snapshots/{id}', (user, { id }) => user.upload(id, { title: 'Changed' }), NOT_OWNER, NOT_OWNER, OK],
  [
    'PUT /snapshots/{id}',
    (user, { id, maker }) => user.upload(id, { owner_id: maker.id }),
    NOT_OWNER,
    NOT_OWNER,
    OK,
  ],
  [
    'PUT /snapshots/{id}',
    (user, { maker }) => user.upload(crypto.randomUUID(), { owner_id: maker.id }),
    NOT_OWNER,
    NOT_OWNER,
    OK,
  ],
  [
    'DELETE /snapshots/{code}',
    (user, { code }) => user.call('DELETE', `/snapshots/${code}`),
    NOT_OWNER,
    NOT_OWNER,
    DONE,
  ],
  [
    'DELETE /snapshots/{code}',
    (user) => user.call('DELETE', '/snapshots/22222222'),
    NOT_OWNER,
    NOT_OWNER,
    NOT_OWNER,
  ],
  ['GET /snapshots/by-code/{code}', (user, { code }) => user.download(code), OK, OK, '409 own_map'],
  [
    'DELETE /subscriptions/{code}',
    (user, { code }) => user.call('DELETE', `/subscriptions/${code}`),
    DONE,
    DONE,
    DONE,
  ],
  ['GET /me/snapshots', (user) => user.call('GET', '/me/snapshots'), OK, OK, OK],
  [
    'GET /me/snapshots/{id}',
    (user, { id }) => user.call('GET', `/me/snapshots/${id}`),
    '404 not_found',
    '404 not_found',
    OK,
  ],
  ['PATCH /me', (user, { maker }) => user.call('PATCH', '/me', { notify: false, id: maker.id }), OK, OK, OK],
  ['GET /geocode', (user) => user.call('GET', '/geocode?q=43.7,7.4'), OK, OK, OK],
  ['DELETE /me', (user) => user.call('DELETE', '/me'), DONE, DONE, DONE],
];

onEachDatabase((setup) => {
  test('the matrix covers every route but the two public ones', async () => {
    const { paths } = (await call(setup.url, 'GET', '/openapi.json')).body;
    const routes = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );
    expect(new Set(routes)).toEqual(
      new Set(['GET /health', 'POST /auth/anonymous', ...MATRIX.map(([route]) => route)]),
    );
  });

  test.each(MATRIX)('%s (row %#)', async (_route, attempt, forStranger, forRecipient, forOwner) => {
    const map = await setup.sharedMap();
    const [stranger, recipient] = [await setup.user(), await setup.user()];
    await recipient.download(map.code);
    const bystander = await (await setup.user()).follow(map.code);

    for (const token of ['', 'wrong', map.maker.id, map.maker.secret]) {
      const impostor = Object.assign(new User(setup.url), { id: map.maker.id, token });
      expect(outcome(await attempt(impostor, map))).toBe('401 unauthorized');
    }
    const replies = [await attempt(stranger, map), await attempt(recipient, map)];
    expect(replies.map(outcome)).toEqual([forStranger, forRecipient]);
    for (const id of [map.id, map.maker.id]) expect(JSON.stringify(replies)).not.toContain(id);

    // Nothing of the maker's or of another recipient's has changed.
    expect((await map.maker.call('GET', '/me/snapshots')).body).toMatchObject([
      { version: 1, title: 'Harbour walk' },
    ]);
    expect((await map.maker.call('PATCH', '/me', {})).body.notify).toBe(true);
    expect(await bystander.join(map.code)).toEqual({ version: 1 });
    expect(bystander.everything).toEqual([]);

    expect(outcome(await attempt(map.maker, map))).toBe(forOwner);
  });

  test('on the socket, a stranger learns nothing, and no client can speak for the server', async () => {
    const { maker, id, code, payload } = await setup.sharedMap();
    const stranger = await (await setup.user()).connect();
    const [recipient, bystander] = [
      await (await setup.user()).follow(code),
      await (await setup.user()).follow(code),
    ];

    expect(await stranger.join(code)).toEqual({ error: 'not_subscribed' });
    expect(await stranger.join('22222222')).toEqual({ error: 'not_subscribed' });
    for (const client of [stranger, recipient]) {
      client.socket
        .emit('snapshot:updated', { code, version: 9, payload })
        .emit('snapshot:removed', { code })
        .emit('push', { code, version: 9, title: 'Forged' })
        .emit('news', JSON.stringify({ kind: 'removed', codes: [code] }))
        .emit('leave', { code });
      await client.drained();
    }

    const joins = Array.from({ length: 200 }, () => stranger.join(code));
    await maker.upload(id);
    await Promise.all(joins);
    expect((await stranger.drained()).everything).toEqual([]);
    expect((await bystander.drained()).everything).toMatchObject([{ version: 2 }, { version: 2 }]);
  });
});
