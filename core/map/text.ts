import { z } from 'zod';

/** Lengths count code points everywhere, so that app and server agree on 𠮷 and on emoji. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function cutToLength(text: string, length: number): string {
  return Array.from(text).slice(0, length).join('');
}

// With the u flag, the surrogate range matches only halves that have no partner.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export function userText(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => text.trim() !== '', 'Enter some text')
    .refine((text) => countCharacters(text) <= maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE.test(text), 'Remove the NUL or broken character');
}

export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
