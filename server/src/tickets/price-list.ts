import { entryInForce } from '@triplicate/domain/lists/prices';
import type { Lines } from '@triplicate/domain/tickets/lines';
import type { PriceList } from '@triplicate/domain/tickets/rates';
import type { Database } from '../database/connect.ts';
import { refusal } from '../http/refusals.ts';
import { areAllUsable, relatedTo } from '../lists/named-entries.ts';
import { selectMaterials, selectTrades } from '../lists/queries.ts';
import type { Scope } from '../lists/scope.ts';
import { employees, materials, trades } from '../lists/tables.ts';

function notListed(what: string) {
  return refusal(422, `${what} on this ticket is not on the project’s list. Remove that line.`);
}

/** Today's prices for what one project's tickets name. Refuses anything that is not on its lists. */
export async function priceListFor(
  db: Database,
  scope: Scope,
  written: Lines[],
): Promise<PriceList> {
  const labour = written.flatMap((ticket) => ticket.labour);
  const employeeIds = labour.map((line) => line.employeeId);
  const tradeIds = labour.map((line) => line.tradeId);
  const materialIds = written.flatMap((ticket) => ticket.materials).map((line) => line.materialId);

  if (!(await areAllUsable(db, employees, scope, employeeIds))) throw notListed('An employee');
  if (!(await areAllUsable(db, trades, scope, tradeIds))) throw notListed('A trade');
  if (!(await areAllUsable(db, materials, scope, materialIds))) throw notListed('A material');

  const tradeRows = await selectTrades(db, await relatedTo(db, trades, scope, tradeIds));
  const materialRows = await selectMaterials(
    db,
    await relatedTo(db, materials, scope, materialIds),
  );

  return {
    trade: (id) => entryInForce(tradeRows, id),
    material: (id) => entryInForce(materialRows, id),
  };
}
