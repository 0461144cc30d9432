import { expect, it } from 'vitest';
import { orderTotals, printedTotals } from './totals.ts';

const line = (qty, unitPrice, per = 1) => ({ qty, unitPrice, per });
const untaxed = (...lines) => ({ lines, taxRate: '', freight: '' });

it('prices by the hundred or the thousand', () => {
  expect(orderTotals(untaxed(line('250', '142.6', 100), line('500', '294', 1000))).total).toBe(
    '503.50',
  );
});

it('rounds each line before adding', () => {
  expect(orderTotals(untaxed(line('1', '0.005'), line('1', '0.005'))).subtotal).toBe('0.02');
});

it('puts no tax on freight', () => {
  const order = { lines: [line('100', '3.25')], taxRate: '10.3', freight: '45' };

  expect(orderTotals(order)).toMatchObject({ tax: '33.48', total: '403.48' });
});

it('says when the subtotal leaves out an unpriced line', () => {
  const [subtotal] = printedTotals(untaxed(line('2', '7,5'), line('1', '')), 'USD');

  expect(subtotal).toEqual({ label: 'Subtotal, without 1 unpriced line', text: '$15.00' });
});
