import { expect, test } from 'vitest';
import { describeAge } from '../index.ts';

test.each([
  ['2027-01-06T14:59:30', 'just now'],
  ['2027-01-06T15:02:00', 'just now'],
  ['2027-01-06T14:58:00', '2 min ago'],
  ['2027-01-06T01:00:00', '14 h ago'],
  ['2027-01-05T00:10:00', 'yesterday'],
  ['2027-01-03T12:00:00', '3 Jan'],
  ['2026-12-24T12:00:00', '24 Dec 2026'],
])('%s is %s', (then, age) => {
  expect(describeAge(new Date(then), new Date('2027-01-06T15:00:00'))).toBe(age);
});
