import { describe, expect, it } from 'vitest';
import { newMaterial } from '../../../dev/fixtures/lists.ts';
import { costLinesOf, costsOf } from './costs.ts';
import { materialLine } from './lines.ts';
import { atListRates, ratesDiffer } from './rates.ts';

describe('500 ft of wire that was entered at 0.20 a foot', () => {
  const wire = newMaterial('Wire', { unit: 'ft', unitPrice: '0.2' });
  const lines = { labour: [], materials: [materialLine(wire, '500')] };

  const listWith = (changes) => ({ trade: () => null, material: () => ({ ...wire, ...changes }) });
  const totalAt = (list) => costsOf(costLinesOf(atListRates(lines, list))).total;

  it.for(['ft', 'FT'])('takes the list’s new price by the %s', (unit) => {
    expect(totalAt(listWith({ unit, unitPrice: '0.25' }))).toBe('125.00');
  });

  it('keeps its price when the list changes to a price by the roll', () => {
    expect(totalAt(listWith({ unit: 'roll', unitPrice: '110' }))).toBe('100.00');
  });

  it('differs from a list that has a price by the roll', () => {
    expect(ratesDiffer(lines, listWith({ unit: 'roll', unitPrice: '110' }))).toBe(true);
  });

  it('agrees with a list price of 20.00 per hundred', () => {
    expect(ratesDiffer(lines, listWith({ unitPrice: '20', per: 100 }))).toBe(false);
  });
});
