import { CODE_ALPHABET } from '@route-map/core';
import { getRandomValues } from 'expo-crypto';
import { ServiceError } from '../errors';

const BASE = CODE_ALPHABET.length;
const RANDOM_LENGTH = 28;
const CHECK_LENGTH = 4;
const SECRET_LENGTH = RANDOM_LENGTH + CHECK_LENGTH;

/**
 * The server makes a user of any secret, so only the secret itself can show a typing mistake. These are
 * Reed–Solomon sums over the alphabet's 31 characters.
 */
function withCheck(random: string): string {
  const digits = Array.from(random, (character) => CODE_ALPHABET.indexOf(character));
  const sums = Array.from({ length: CHECK_LENGTH }, (_, power) =>
    digits.reduce((sum, digit, place) => sum + digit * (place + 1) ** power, 1),
  );
  return random + sums.map((sum) => CODE_ALPHABET[sum % BASE]).join('');
}

export function newSecret(): string {
  const numbers = getRandomValues(new Uint32Array(RANDOM_LENGTH));
  return withCheck(Array.from(numbers, (number) => CODE_ALPHABET[number % BASE]).join(''));
}

/** A key is one secret, or several in a row from a device whose maps were uploaded under several. */
export function writeRecoveryKey(secrets: string[]): string {
  return secrets.join('').replace(/.{4}(?!$)/g, '$& ');
}

/** Takes a key in any case and width, however it is spaced. */
export function readRecoveryKey(input: string): string[] {
  const text = input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^[^]*KEY\s*:/, '')
    .replace(/[^0-9A-Z]/g, '');
  const refuse = (message: string): never => {
    throw new ServiceError('invalid', message);
  };

  const stray = Array.from(text).find((character) => !CODE_ALPHABET.includes(character));
  if (stray) refuse(`Keys never have 0, O, 1, I or L. Check the “${stray}”.`);
  if (text === '' || text.length % SECRET_LENGTH !== 0) {
    const expected = Math.max(1, Math.round(text.length / SECRET_LENGTH)) * SECRET_LENGTH;
    refuse(`A recovery key has ${expected} characters. This one has ${text.length}.`);
  }
  const secrets = text.match(new RegExp(`.{${SECRET_LENGTH}}`, 'g')) ?? [];
  if (secrets.some((secret) => withCheck(secret.slice(0, RANDOM_LENGTH)) !== secret)) {
    refuse('That key has a mistake in it. Check each character.');
  }
  return secrets;
}
