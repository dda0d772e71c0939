import { expect, it } from 'vitest';

import { listDateCandidates } from './parse-date.js';

it.each([
  '2026-02-18',
  '2026/2/18',
  '18/02/2026',
  '2/18/2026',
  '18.02.2026',
  '18-Feb-2026',
  '18 February 2026',
  'Feb 18, 2026',
  '2026-02-18 00:00:00',
  '2026-02-18T00:00:00.000Z',
  '2/18/2026 12:00 AM',
])('reads %s as one date', (text) => {
  expect(listDateCandidates(text)).toEqual(['2026-02-18']);
});

it('lists both readings of an ambiguous date', () => {
  expect(listDateCandidates('01/02/2027')).toEqual(['2027-02-01', '2027-01-02']);
});

it('reads a date whose day equals its month', () => {
  expect(listDateCandidates('02/02/2027')).toEqual(['2027-02-02']);
});

it.each([
  '',
  '2026-02-30',
  '2026-13-01',
  '2026-18-02',
  '18/02/26',
  '46071',
  '18 Foo 2026',
  '2026-02-17T21:00:00Z',
])('finds no date in "%s"', (text) => {
  expect(listDateCandidates(text)).toEqual([]);
});
