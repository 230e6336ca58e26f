import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { samplePayload } from '@route-map/core/testing';
import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';
import { call, outcome, signIn } from './testing/client.ts';
import { projectRoot } from './testing/serverProcess.ts';
import { DATABASES } from './testing/storage.ts';
import { postgresForTest, serverForTest, storageForTest } from './testing/suite.ts';

test('--help and the hosting page list every setting', () => {
  const help = execFileSync(process.execPath, [join(projectRoot(), 'server/main.ts'), '--help'], {
    encoding: 'utf8',
  });
  const page = readFileSync(join(projectRoot(), 'docs/hosting.md'), 'utf8');
  const names = [...help.matchAll(/^ {2}([A-Z_]+)/gm)].map(([, name]) => name);
  expect(names).toEqual(expect.arrayContaining([...Object.keys(readSettings({})), 'DATABASE_URL', 'PLACES']));
  for (const name of names) expect(page).toContain(`\`${name}\``);
  expect(help).toContain('PORT=3000');
});

test('a wrong setting stops the start with a message that names it', async () => {
  await expect(serverForTest({ PORT: 'eighty' })).rejects.toThrow(/exited with 1:\n.*\nPORT: expected/);

  const postgres = await postgresForTest();
  const { url } = await serverForTest({ DATABASE_URL: postgres.url });
  const taken = { DATABASE_URL: postgres.url, PORT: new URL(url).port };
  await expect(serverForTest(taken)).rejects.toThrow(/PORT: .*already in use/);

  const missing = postgres.url.replace('@', ':hunter2@').replace(/postgres$/, 'missing');
  const { message } = await serverForTest({ DATABASE_URL: missing }).catch((error) => error);
  expect(message).toMatch(/DATABASE_URL: .*"missing" does not exist/);
  expect(message).not.toContain('hunter2');

  await postgres.query(`insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9e12)`);
  await expect(serverForTest({ DATABASE_URL: postgres.url })).rejects.toThrow(
    /DATABASE_URL: .*newer release/,
  );
});

test.each(DATABASES)('a shutdown on %s finishes the upload under way', async (kind) => {
  const server = await serverForTest((await storageForTest(kind)).env);
  const maker = await signIn(server.url);
  const { id, code } = await maker.share();
  const viewer = await (await signIn(server.url)).follow(code);
  const upload = request(`${server.url}/snapshots/${id}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${maker.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');

  const stopped = server.stop();
  // This reason makes a client reconnect by itself.
  expect(await new Promise((resolve) => viewer.socket.on('disconnect', resolve))).toBe('transport close');
  upload.end(JSON.stringify({ owner_id: maker.id, title: 'Last', payload: samplePayload() }));
  const [response] = await once(upload, 'response');
  expect(await json(response)).toMatchObject({ code, version: 2 });
  expect(await stopped).toBe(0);

  await server.restart();
  expect((await maker.call('GET', '/me/snapshots')).body).toMatchObject([{ version: 2, title: 'Last' }]);
});

test('logs are JSON and hold no token, secret, code or text, even when queries fail', async () => {
  const postgres = await postgresForTest();
  const server = await serverForTest({ DATABASE_URL: postgres.url, ADDRESS_NEW_USERS_PER_HOUR: '2' });
  const from = (address: string) => ({ headers: { 'x-forwarded-for': address } });
  const [maker, recipient] = [
    await signIn(server.url, from('192.0.2.1')),
    await signIn(server.url, from('192.0.2.2')),
  ];
  // With TRUST_PROXY off, forwarded addresses are not believed.
  await expect(signIn(server.url, from('192.0.2.3'))).rejects.toThrow('429');

  const payload = samplePayload({ annotations: 1 });
  payload.annotations[0]!.text = 'Private words';
  const { id, code } = await maker.share(payload);
  const viewer = await recipient.follow(code);
  const everything = async () => [
    await maker.upload(id, { payload, title: 'Private words' }, 'Private key'),
    await maker.call('PUT', `/snapshots/${randomUUID()}`, '{"title": Private words'),
    await maker.call('GET', '/geocode?q=Private&near=Private'),
    await recipient.download(code),
    await call(server.url, 'POST', '/auth/anonymous', { device_secret: maker.secret }),
    await call(server.url, 'GET', `/m/${code}`),
    await call(server.url, 'GET', `/nowhere/${code}%`),
    await viewer.join(code),
  ];
  await postgres.query(`alter table snapshots add check (title <> 'Private words')`);
  expect(outcome((await everything())[0])).toBe('500 internal');
  await postgres.stop();
  expect(outcome((await everything())[0])).toBe('503 unavailable');
  expect(await server.stop()).toBe(0);

  const output = server.output();
  for (const secret of [maker.token, recipient.token, maker.secret, code, 'Private', '192.0.2']) {
    expect(output).not.toContain(secret);
  }
  const lines = output
    .trim()
    .split('\n')
    .filter((line) => !line.startsWith('Shared Route Map is at'));
  const entries = lines.map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ req: { method: 'GET', route: '/snapshots/by-code/:code' }, status: 200 }),
  );
  expect(entries.filter(({ msg }) => msg.includes('TRUST_PROXY'))).toHaveLength(1);
});

test('replies carry the security headers and the public address, and OpenAPI has the schemas', async () => {
  const { url } = await serverForTest({
    DATABASE_URL: (await postgresForTest()).url,
    PUBLIC_URL: 'https://maps.test/',
  });
  const { body } = await (await signIn(url)).upload(randomUUID());
  expect(body.share_url).toBe(`https://maps.test/m/${body.code}`);

  for (const path of ['/health', `/m/${body.code}`, '/me/snapshots', '/nowhere']) {
    const { headers } = await call(url, 'GET', path);
    expect(headers.get('referrer-policy')).toBe('no-referrer');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('content-security-policy')).toContain("script-src 'self';");
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  }

  const { put } = (await call(url, 'GET', '/openapi.json')).body.paths['/snapshots/{id}'];
  const { points } = put.requestBody.content['application/json'].schema.properties.payload.properties;
  expect(points).toMatchObject({ minItems: 2, maxItems: 500 });
  expect(put.security).toEqual([{ bearer: [] }]);
  expect(Object.keys(put.responses).join(' ')).toBe('200 400 401 403 409 410 413 422 429 503');
});
