import { expect, it } from 'vitest';
import { newMaterial } from '../../../../dev/fixtures/lists.ts';
import { materialLine } from '../lines.ts';
import { daysOutstanding } from './change-order.ts';
import { pricingOf } from './pricing.ts';

const line = (type, unitPrice, credit = false) => ({
  description: type,
  type,
  quantity: '1',
  unit: '',
  unitPrice,
  credit,
});
const markup = (percent, base) => ({ name: 'Markup', percent, base });
const totalOf = (lines, markups) => pricingOf({ tickets: [], lines, markups }, []).total;

it('makes 12,100.00 of 10,000.00 with 10% overhead, then 10% profit on the running subtotal', () => {
  expect(
    totalOf([line('labour', '10000')], [markup('10', 'subtotal'), markup('10', 'subtotal')]),
  ).toBe('12100.00');
});

it.each([
  ['labour', '1210.00'],
  ['material', '1120.00'],
  ['equipment', '1111.00'],
])('marks up only %s when that is the base', (base, total) => {
  const lines = [line('labour', '1000'), line('material', '100'), line('equipment', '10')];

  expect(totalOf(lines, [markup('10', base)])).toBe(total);
});

it('applies markups in order', () => {
  const lines = [line('labour', '1000')];
  const markups = [markup('20', 'labour'), markup('10', 'subtotal')];

  expect([totalOf(lines, markups), totalOf(lines, [...markups].reverse())]).toEqual([
    '1320.00',
    '1300.00',
  ]);
});

it('takes a credit off before the markups', () => {
  expect(
    totalOf([line('labour', '1000'), line('labour', '200', true)], [markup('10', 'labour')]),
  ).toBe('880.00');
});

it('never puts the office’s price in place of a frozen one', () => {
  const ticket = { id: 'one', labour: [], materials: [materialLine(newMaterial('Box'), '10')] };
  const tickets = [{ ticketId: 'one', prices: { 'material-0': '99' } }];

  expect(pricingOf({ tickets, lines: [], markups: [] }, [ticket]).total).toBe('32.50');
});

it('counts days outstanding by the company’s calendar', () => {
  const lateEvening = { sentAt: '2027-01-08T07:30:00Z', closedAt: null };

  expect(
    daysOutstanding(lateEvening, 'America/Los_Angeles', new Date('2027-01-08T09:00:00Z')),
  ).toBe(1);
});
