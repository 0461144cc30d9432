import { expect, it } from 'vitest';
import { newMaterial } from '../../../dev/fixtures/lists.ts';
import { listedGoods } from '../../../dev/fixtures/purchasing.ts';
import { blankOrder, orderForRequest } from './new-order.ts';

const blank = blankOrder('order', {
  id: 'project',
  name: 'Harbor View Clinic',
  address: '410 Alder Street',
});
const conduit = newMaterial('EMT conduit', { unit: 'ft', unitPrice: '142.6', per: 100 });
const wanted = { ...listedGoods(conduit, '500'), number: 1, orderId: null };

function linesFor(lines, inForce = conduit) {
  return orderForRequest(blank, { status: 'submitted', lines }, () => inForce).lines;
}

it('delivers to the project', () => {
  expect(blank.deliverTo).toBe('Harbor View Clinic\n410 Alder Street');
});

it('fills a requested line with its list price', () => {
  expect(linesFor([wanted])).toMatchObject([
    { requestLine: 1, qty: '500', unitPrice: '142.6', per: 100 },
  ]);
});

it('leaves out lines that are on another order', () => {
  expect(
    linesFor([
      { ...wanted, orderId: 'other' },
      { ...wanted, number: 2 },
    ]),
  ).toMatchObject([{ requestLine: 2 }]);
});

it.each([
  ['is unpriced', { unitPrice: null }],
  ['is now sold in another unit', { unit: 'stick' }],
])('leaves the price blank for a material that %s', (_case, changes) => {
  expect(linesFor([wanted], { ...conduit, ...changes })).toMatchObject([
    { unit: 'ft', unitPrice: '' },
  ]);
});
