import { expect, test } from 'vitest';
import { securityHeaders } from './http/securityHeaders.ts';
import { readSettings } from './settings.ts';

test('with nothing set, or only empty values, the server is private and has the stated limits', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    DATA_DIR: './data',
    DATABASE_URL: undefined,
    MAX_BODY_KB: 512,
    MAX_SOCKET_MESSAGE_KB: 4,
    USER_GUESSES_PER_MINUTE: 10,
    ADDRESS_GUESSES_PER_MINUTE: 300,
    ADDRESS_NEW_USERS_PER_HOUR: 5000,
    USER_UPLOADS_PER_MINUTE: 60,
    ADDRESS_UPLOADS_PER_MINUTE: 600,
    MAX_USER_MAPS: 500,
    MAX_USER_SUBSCRIPTIONS: 1000,
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://user:hunter2@host/db'],
  ['PUBLIC_URL', 'maps.test'],
  ['PUBLIC_URL', 'https://example.org/maps'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '10.0.0.0/99'],
  ['STREET_MAP', 'missing.pmtiles'],
  ['PLACES', 'missing.osm.pbf'],
  ['WEB_DIR', 'missing'],
  ['LOG_LEVEL', 'loud'],
  ['MAX_BODY_KB', '1.5'],
  ['USER_UPLOADS_PER_MINUTE', '-4'],
])('%s=%s is refused by name, without repeating the value', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}: expected[^\\n]*$`));
  expect(() => readSettings({ [name]: value })).not.toThrow('hunter2');
});

test('values are taken as operators write them', () => {
  expect(readSettings({ PUBLIC_URL: 'https://Example.org/', TRUST_PROXY: '10.0.0.0/8, ::1' })).toMatchObject({
    PUBLIC_URL: 'https://example.org',
    TRUST_PROXY: ['10.0.0.0/8', '::1'],
  });
});

test('a street style at a URL opens the content security policy to that origin alone', () => {
  const { contentSecurityPolicy } = securityHeaders(
    readSettings({ STREET_MAP: 'https://tiles.test/a/style.json' }),
  );
  expect(contentSecurityPolicy.directives.connectSrc).toEqual([
    "'self'",
    'data:',
    'blob:',
    'https://tiles.test',
  ]);
  expect(contentSecurityPolicy.directives.scriptSrc).toEqual(["'self'"]);
});
