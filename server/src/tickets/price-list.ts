import { entryInForce } from '@triplicate/domain/lists/prices';
import type { Lines } from '@triplicate/domain/tickets/lines';
import type { PriceList } from '@triplicate/domain/tickets/rates';
import { and, inArray, or } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { refusal } from '../http/refusals.ts';
import { selectMaterials, selectTrades } from '../lists/queries.ts';
import { usableIn, type Scope } from '../lists/scope.ts';
import { employees, materials, trades } from '../lists/tables.ts';

type PricedTable = typeof trades | typeof materials;

function distinct(ids: (string | null)[]): string[] {
  return [...new Set(ids)].filter((id) => id !== null);
}

function notListed(what: string) {
  return refusal(422, `${what} on this ticket is not on the project’s list. Remove that line.`);
}

/** Matches the named entries, and those that override them or that they override. */
async function relatedEntries(db: Database, scope: Scope, table: PricedTable, ids: string[]) {
  const named = await db
    .select({ id: table.id, overridesId: table.overridesId })
    .from(table)
    .where(and(usableIn(table, scope), inArray(table.id, ids)));
  if (named.length < ids.length) throw notListed(table === trades ? 'A trade' : 'A material');

  const related = distinct(named.flatMap(({ id, overridesId }) => [id, overridesId]));
  return and(
    usableIn(table, scope),
    or(inArray(table.id, related), inArray(table.overridesId, related)),
  );
}

/** Today's prices for what one project's tickets name. Refuses anything that is not on its lists. */
export async function priceListFor(
  db: Database,
  scope: Scope,
  written: Lines[],
): Promise<PriceList> {
  const labour = written.flatMap((ticket) => ticket.labour);
  const employeeIds = distinct(labour.map((line) => line.employeeId));
  const tradeIds = distinct(labour.map((line) => line.tradeId));
  const materialIds = distinct(
    written.flatMap((ticket) => ticket.materials).map((line) => line.materialId),
  );

  const known = await db.$count(
    employees,
    and(usableIn(employees, scope), inArray(employees.id, employeeIds)),
  );
  if (known < employeeIds.length) throw notListed('An employee');

  const relatedTrades = await relatedEntries(db, scope, trades, tradeIds);
  const relatedMaterials = await relatedEntries(db, scope, materials, materialIds);
  const tradeRows = await selectTrades(db, relatedTrades);
  const materialRows = await selectMaterials(db, relatedMaterials);

  return {
    trade: (id) => entryInForce(tradeRows, id),
    material: (id) => entryInForce(materialRows, id),
  };
}
