import { CODE_ALPHABET, deviceSecretSchema } from '@route-map/core';
import { newSecret, readRecoveryKey, writeRecoveryKey } from './recoveryKey';

const secret = newSecret();
const key = writeRecoveryKey([secret]);

test('a secret is one that the server takes, shown in groups of four', () => {
  expect(deviceSecretSchema.parse(secret)).toBe(secret);
  expect(key).toMatch(/^(\w{4} ){7}\w{4}$/);
  expect(newSecret()).not.toBe(secret);
});

test.each([
  ['in lower case with hyphens', key.toLowerCase().replaceAll(' ', '-')],
  ['broken over lines, in quotes', `“${key.replaceAll(' ', '\r\n')}”\n`],
  [
    'in full-width characters',
    key.replace(/\w/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0)),
  ],
  ['after its label', `My recovery key: ${key}`],
])('reads a key %s', (_, typed) => expect(readRecoveryKey(typed)).toEqual([secret]));

test('reads a key of several secrets', () => {
  const secrets = [secret, newSecret()];
  expect(readRecoveryKey(writeRecoveryKey(secrets))).toEqual(secrets);
});

test('notices every wrong character, and every swap of neighbours', () => {
  const slips = Array.from(secret).flatMap((character, at) => [
    ...Array.from(CODE_ALPHABET, (other) => secret.slice(0, at) + other + secret.slice(at + 1)),
    secret.slice(0, at) + secret.charAt(at + 1) + character + secret.slice(at + 2),
  ]);
  for (const slip of slips.filter((text) => text !== secret))
    expect(() => readRecoveryKey(slip)).toThrow('mistake');
});

test('names a missing character, and one that no key has', () => {
  expect(() => readRecoveryKey(secret.slice(1))).toThrow('32 characters. This one has 31.');
  expect(() => readRecoveryKey('')).toThrow('This one has 0.');
  expect(() => readRecoveryKey(`O${secret.slice(1)}`)).toThrow('Check the “O”');
});
