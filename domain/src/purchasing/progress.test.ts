import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { issuedOrder, orderLine, receiptContent } from '../../../dev/fixtures/purchasing.ts';
import { isLate } from './order.ts';
import {
  overReceiving,
  progressOf,
  receivedCostOf,
  stillToCome,
  surplusesAfter,
} from './progress.ts';

const orderOf = (...quantities) =>
  issuedOrder(
    randomUUID(),
    quantities.map((qty) => orderLine({ qty })),
  );
const receiptOf = (order, quantities, voidReason = null) => ({
  ...receiptContent(order, quantities),
  voidReason,
  afterVoid: false,
});
const after = (order, ...deliveries) =>
  progressOf(
    order,
    deliveries.map((quantities) => receiptOf(order, quantities)),
  );

it('is pending with no receipts', () => {
  expect(after(orderOf('100')).status).toBe('pending');
});

it('meets 3.3 exactly with 1.1 and then 2.2', () => {
  expect(after(orderOf('3.3'), ['1.1'], ['2.2'])).toMatchObject({
    status: 'received',
    overReceived: false,
  });
});

it('is partial when one of two lines of the same material is filled', () => {
  expect(after(orderOf('100', '100'), ['100']).status).toBe('partial');
});

it('never lets a surplus on one line hide a shortage on another', () => {
  expect(after(orderOf('100', '100'), ['150', '50'])).toMatchObject({
    status: 'partial',
    overReceived: true,
  });
});

it('leaves out a void receipt', () => {
  const order = orderOf('100');

  expect(progressOf(order, [receiptOf(order, ['100'], 'Wrong PO')]).status).toBe('pending');
});

it('lists what is still to come', () => {
  expect(stillToCome(after(orderOf('100', '20'), ['60', '20']))).toMatchObject([
    { number: 1, qty: '40' },
  ]);
});

it('blames only the receipt that crossed the ordered quantity', () => {
  const order = orderOf('100', '10');
  const receipts = [['60'], ['60'], [null, '10']].map((quantities) => receiptOf(order, quantities));

  expect(overReceiving(order, receipts)).toEqual([receipts[1]]);
});

it('says how far over a new receipt would go', () => {
  const order = after(orderOf('100'), ['60']);

  expect(surplusesAfter(order, [{ orderLine: 1, qty: '50' }])).toMatchObject([{ qty: '10' }]);
});

it('costs what arrived at the order’s prices', () => {
  expect(receivedCostOf(after(orderOf('100'), ['60']))).toBe('195.00');
});

it.each([
  ['partial', '2027-01-06', true],
  ['pending', '2027-01-07', false],
  ['received', '2027-01-06', false],
  ['pending', null, false],
])('on 7 January, a %s order needed by %s is late: %s', (status, neededBy, late) => {
  expect(isLate({ status, neededBy }, '2027-01-07')).toBe(late);
});
