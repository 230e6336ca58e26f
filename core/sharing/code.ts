import { z } from 'zod';

/** No 0, O, 1, I or L: a code is read aloud and copied from posters. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 8;

export const codeSchema = z
  .string()
  .regex(new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`), `Expected a code of ${CODE_LENGTH} characters`);

export function generateCode(randomBelow: (limit: number) => number): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomBelow(CODE_ALPHABET.length)]).join('');
}

export function groupCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

export function shareMessage(title: string, code: string, link: string): string {
  return `${title}\nRoute code: ${groupCode(code)}\n${link}`;
}

/** Whether a link names the computer that it is opened on, and so is of no use to anyone else. */
export function isLocalLink(link: string): boolean {
  return /^https?:\/\/(([^/:]+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])(:\d+)?\//i.test(link);
}

export type CodeReading = { code: string } | { problem: string };

/** Spaces, punctuation, invisible marks, and the dash of a Japanese keyboard. */
const SEPARATORS =
  /[\s\-_.,:;!?#*`"'()<>[\]\u00AB\u00AD\u00BB\u200B-\u200F\u2010-\u201F\u202A-\u202E\u2060-\u2069\u2212\u3001-\u3011\u30FC]/g;
/** In a link, or after a label. */
const EMBEDDED =
  /(?:\/M\/|ROUTE CODE:?\s*|CODE(?: IS:?|:)\s*)([0-9A-Z]{4}(?:[ -]|%20)?[0-9A-Z]{4})(?![0-9A-Z])/g;

/** Takes a code as people type or paste it: alone, in a link, or in the whole shared message. */
export function readCode(input: string): CodeReading {
  const text = input.normalize('NFKC').toUpperCase();
  // The last match, because a shared message starts with a title that may hold anything.
  const embedded = [...text.matchAll(EMBEDDED)].pop()?.[1];
  const characters = Array.from((embedded ?? text).replace('%20', '').replace(SEPARATORS, ''));

  if (characters.length > 2 * CODE_LENGTH) return { problem: 'There is no route code in that text.' };
  const stray = characters.find((character) => !CODE_ALPHABET.includes(character));
  if (stray !== undefined) {
    return {
      problem: '0O1IL'.includes(stray)
        ? `Codes never have 0, O, 1, I or L. Check the “${stray}”.`
        : `Codes have only letters and digits. Remove the “${stray}”.`,
    };
  }
  return characters.length === CODE_LENGTH
    ? { code: characters.join('') }
    : { problem: `A code has ${CODE_LENGTH} characters. This one has ${characters.length}.` };
}
