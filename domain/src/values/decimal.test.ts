import { expect, it } from 'vitest';
import { hoursSchema, moneySchema } from './decimal.ts';

it.each([
  ['7,5', '7.5'],
  [' 7.50 ', '7.5'],
  ['.5', '0.5'],
  ['8.', '8'],
  ['0', '0'],
  ['1,284.50', '1284.5'],
])('reads %j as %s', (typed, number) => {
  expect(moneySchema.parse(typed)).toBe(number);
});

it.each([
  ['ten', 'Enter a number'],
  ['1e3', 'Enter a number'],
  ['-1', 'Enter 0 or more'],
  ['1.005', 'Use at most 2 decimals'],
  ['1,284', 'Enter 1284 or 1.284'],
])('refuses %j as money', (typed, message) => {
  expect(moneySchema.safeParse(typed).error.issues).toMatchObject([{ message }]);
});

it('refuses more hours than a day has', () => {
  expect(hoursSchema.safeParse('24.5').error.issues).toMatchObject([
    { message: 'Enter 24 or less' },
  ]);
});
