import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { CODE_ALPHABET, codeSchema, generateCode, groupCode, readCode, shareMessage } from './code.ts';

const codes = fc
  .array(fc.nat(30), { minLength: 8, maxLength: 8 })
  .map((digits) => generateCode(() => digits.pop()!));

test('the alphabet has 31 characters, and none that is easily misread', async () => {
  expect(new Set(CODE_ALPHABET).size).toBe(31);
  expect(CODE_ALPHABET).not.toMatch(/[0O1IL]/);
  await fc.assert(fc.property(codes, (code) => codeSchema.safeParse(code).success));
});

test.each([
  'abcd2345',
  ' ABCD 2345\n',
  'abcd-2345',
  'ABCD–2345',
  'A B C D 2 3 4 5',
  'ＡＢＣＤ　２３４５',
  'ａｂｃｄー２３４５',
  '\uFEFF\u200EABCD\u00A02345\u200B',
  '“ABCD 2345”.',
  '「ABCD2345」。',
  '*ABCD 2345*',
  '#ABCD2345!',
  'https://maps.example.org/m/ABCD2345',
  'http://192.168.1.10:3000/m/abcd2345/?utm_source=poster#top',
  'https://maps.example.org/m/ABCD%202345',
  'routemap://m/ABCD2345',
  'See <https://maps.example.org/m/ABCD2345>.',
  'Route code: ABCD 2345',
  'The code is abcd-2345, see you at ten',
  'The code is: ABCD 2345',
  'Route code ABCD 2345',
])('reads %j', (typed) => expect(readCode(typed)).toEqual({ code: 'ABCD2345' }));

test('reads the shared message whatever its title holds, with or without its link', async () => {
  const titles = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 60 }),
    fc.constantFrom('Code: WXYZ 6789', 'Replaces /m/WXYZ6789'),
  );
  await fc.assert(
    fc.property(codes, titles, fc.boolean(), (code, title, hasLink) => {
      const message = shareMessage(title, code, hasLink ? `https://maps.example.org/m/${code}` : '');
      expect(readCode(message)).toEqual({ code });
    }),
  );
});

test('reads every code as it is shown', async () => {
  await fc.assert(
    fc.property(codes, (code) => void expect(readCode(groupCode(code).toLowerCase())).toEqual({ code })),
  );
  expect(readCode('CODE 2345')).toEqual({ problem: expect.stringContaining('“O”') });
});

test.each([
  ['ABCD234O', 'Codes never have 0, O, 1, I or L. Check the “O”.'],
  ['abcd234l', 'Codes never have 0, O, 1, I or L. Check the “L”.'],
  ['https://maps.example.org/m/ABCD2341', 'Codes never have 0, O, 1, I or L. Check the “1”.'],
  ['ABCD234é', 'Codes have only letters and digits. Remove the “É”.'],
  ['ABCD234', 'A code has 8 characters. This one has 7.'],
  ['ABCD23456', 'A code has 8 characters. This one has 9.'],
  ['', 'A code has 8 characters. This one has 0.'],
  ['See you at the station at ten', 'There is no route code in that text.'],
])('explains %j', (typed, problem) => expect(readCode(typed)).toEqual({ problem }));

test('whatever is typed gives a valid code or a problem', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (typed) => {
      const reading = readCode(typed);
      return 'problem' in reading || codeSchema.safeParse(reading.code).success;
    }),
  );
});
