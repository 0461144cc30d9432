import { expect, it } from 'vitest';
import { entriesOnOffer, entryInForce, formatUnitPrice } from './prices.ts';

const company = { id: 'company', overridesId: null, active: true };
const override = { id: 'project', overridesId: 'company', active: true };

it('puts a project’s entry in place of the company’s', () => {
  expect(entryInForce([company, override], company.id)).toBe(override);
});

it('goes back to the company’s entry when the override is deactivated', () => {
  expect(entryInForce([company, { ...override, active: false }], override.id)).toBe(company);
});

it('offers an overridden entry only once', () => {
  expect(entriesOnOffer([company, override])).toEqual([override]);
});

it('says how many units a price is for', () => {
  expect(formatUnitPrice({ unitPrice: '88.4', per: 100, unit: 'ft' }, 'USD')).toBe(
    '$88.40 / 100 ft',
  );
});
