import { formatMoney } from '../values/money.ts';
import type { Material } from './entries.ts';

type Overridable = Pick<Material, 'id' | 'overridesId' | 'active'>;

/** The entry whose prices hold, among a company's and one project's: the project's own comes first. */
export function entryInForce<Entry extends Overridable>(
  entries: Entry[],
  id: string | null,
): Entry | null {
  if (id === null) return null;

  const named = entries.find((entry) => entry.id === id);
  const companyId = named?.overridesId ?? id;
  const override = entries.find((entry) => entry.active && entry.overridesId === companyId);

  return override ?? entries.find((entry) => entry.id === companyId) ?? named ?? null;
}

/** What a project's pickers offer, of a company's entries and that project's. */
export function entriesOnOffer<Entry extends Overridable>(entries: Entry[]): Entry[] {
  const active = entries.filter((entry) => entry.active);
  const overridden = new Set(active.map((entry) => entry.overridesId));

  return active.filter((entry) => !overridden.has(entry.id));
}

/** Such as "$88.40 / 100 ft". */
export function formatUnitPrice(
  { unitPrice, per, unit }: Pick<Material, 'unitPrice' | 'per' | 'unit'>,
  currency: string,
): string {
  const price = formatMoney(unitPrice, currency);
  const quantity = per === 1 ? unit : `${per} ${unit}`.trim();

  return unitPrice === null || quantity === '' ? price : `${price} / ${quantity}`;
}

/** A price by the box says nothing of a quantity that was counted in feet. */
export function isPricedBy(unit: string, material: Pick<Material, 'unit'>): boolean {
  return material.unit.toLowerCase() === unit.toLowerCase();
}
