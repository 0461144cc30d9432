import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { costTypes } from '../costs.ts';
import { NO_WORK } from '../ticket.ts';
import { changeOrderDocument } from './document.ts';
import { markupBases } from './markups.ts';

const RUNS = { seed: 20270107, numRuns: 300 };

const decimal = (max, places) =>
  fc
    .integer({ min: 1, max: max * 10 ** places })
    .map((units) => (units / 10 ** places).toFixed(places));
const upTo = (maxLength, shape) => fc.array(fc.record(shape), { maxLength });
const text = fc.constant('Text');

const requests = fc.record({
  work: upTo(4, {
    labour: upTo(5, {
      employeeName: text,
      tradeName: text,
      regHours: decimal(12, 2),
      otHours: decimal(12, 2),
      regularRate: decimal(200, 4),
      overtimeRate: decimal(300, 4),
    }),
    materials: upTo(5, {
      name: text,
      unit: text,
      equipment: fc.boolean(),
      quantity: decimal(5000, 4),
      unitPrice: decimal(2000, 4),
      per: fc.constantFrom(1, 100, 1000),
    }),
  }),
  lines: upTo(4, {
    description: text,
    unit: text,
    type: fc.constantFrom(...costTypes),
    quantity: decimal(100, 4),
    unitPrice: decimal(900, 4),
    credit: fc.boolean(),
  }),
  markups: upTo(5, { name: text, percent: decimal(40, 4), base: fc.constantFrom(...markupBases) }),
});

function blocksOf({ work, lines, markups }) {
  const tickets = work.map((ticket, number) => ({
    ...NO_WORK,
    ...ticket,
    id: String(number),
    number,
    workDate: '2027-01-07',
  }));
  const included = tickets.map(({ id }) => ({ ticketId: id, prices: {} }));

  return changeOrderDocument({
    order: { number: 1, revision: 0, status: 'draft', createdAt: '2027-01-07T16:00:00Z' },
    content: { subject: 'Extra work', notes: '', tickets: included, lines, markups },
    tickets,
    company: { currency: 'USD', timeZone: 'UTC' },
    project: null,
    signatures: [],
  }).blocks;
}

/** Reads an amount back from the page in whole cents, with none of the app's arithmetic. */
function centsOf(printed) {
  expect(printed).toMatch(/^-?\$[\d,]+\.\d\d$/);
  return BigInt(printed.replace(/[$,.]/g, ''));
}

const addUp = (amounts) => amounts.map(centsOf).reduce((total, cents) => total + cents, 0n);

it.each([
  ['the cover', 'Item'],
  ['the breakdown', 'Description'],
])('prints lines on %s that sum to the printed total', (_part, firstColumn) => {
  const isOfPart = ({ columns }) =>
    columns?.[0].label === firstColumn && columns.at(-1).label === 'Amount';

  const sumsUp = fc.property(requests, (request) => {
    const blocks = blocksOf(request);
    const amounts = blocks.filter(isOfPart).flatMap(({ rows }) => rows.map((row) => row.at(-1)));
    const totals = blocks.filter(({ type }) => type === 'totals');
    expect(totals).toHaveLength(2);

    for (const { lines } of totals) {
      const [subtotal, ...below] = lines.map((line) => line.text);
      expect(addUp(amounts)).toBe(centsOf(subtotal));
      expect(addUp([...amounts, ...below.slice(0, -1)])).toBe(centsOf(below.at(-1)));
    }
  });

  fc.assert(sumsUp, RUNS);
});
