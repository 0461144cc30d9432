import { expect, it } from 'vitest';
import { formatMoney, lineAmount } from './money.ts';

it('rounds half a cent up', () => {
  expect(lineAmount('1.5', '33.33')).toBe('50.00');
});

it('rounds a price per hundred only after multiplying', () => {
  expect(lineAmount('26', '53.70', 100)).toBe('13.96');
});

it('prints zero as a price', () => {
  expect(formatMoney('0', 'USD')).toBe('$0.00');
});

it('prints a missing price as unpriced', () => {
  expect(formatMoney(null, 'USD')).toBe('unpriced');
});
