import { randomUUID } from 'node:crypto';
import type { Employee, Material, Trade } from '@triplicate/domain/lists/entries';
import { planImport, updatedBy, type Plan } from '@triplicate/domain/lists/import/plan';
import type { ReadRow } from '@triplicate/domain/lists/import/reading';
import { blankValues, type RowValues } from '@triplicate/domain/lists/import/values';
import { describeKey, keyOf, matcherOf, nameOf } from '@triplicate/domain/lists/matching';
import type { Database } from '../database/connect.ts';
import { selectEmployees, selectMaterials, selectTrades, tradesToChoose } from './queries.ts';
import { companyScope, inScope, type Scope } from './scope.ts';
import { employees, materials, trades } from './tables.ts';

export interface ListPlan extends Plan<RowValues> {
  /** The added and the updated, as they will be stored. */
  entries: Employee[] | Trade[] | Material[];
  /** Trades that employees' rows name and that no list has yet. */
  newTrades: Trade[];
}

function newEntry<Blank>({ projectId }: Scope, blank: Blank, values: RowValues) {
  return { id: randomUUID(), projectId, overridesId: null, ...blank, ...values };
}

function entriesOf<Entry, Blank>(scope: Scope, { added, updated }: Plan<Entry>, blank: Blank) {
  return [
    ...added.map(({ values }) => newEntry(scope, blank, values)),
    ...updated.map(({ values }) => values),
  ];
}

/** A project's new override starts as a copy of the company's entry, so it keeps its unit and per. */
async function planPriced<Entry extends Trade | Material>(
  scope: Scope,
  rows: ReadRow[],
  entriesIn: (scope: Scope) => Promise<Entry[]>,
): Promise<Plan<Entry>> {
  const stored = await entriesIn(scope);
  const plan = planImport(rows, stored);
  if (!scope.projectId) return plan;

  const overridden = new Set(stored.map((entry) => entry.overridesId));
  const matchesOf = matcherOf(
    (await entriesIn(companyScope(scope))).filter(({ id }) => !overridden.has(id)),
    rows.map(({ values }) => values),
  );

  function asOverride({ row, values }: ReadRow): ReadRow {
    const [match, another] = matchesOf(values);
    if (!match || another) return { row, values };

    const { id, projectId, active, ...ofCompany }: Trade | Material = match;
    return { row, values: updatedBy(values, ofCompany) };
  }

  return { ...plan, added: plan.added.map(asOverride) };
}

async function planTrades(db: Database, scope: Scope, rows: ReadRow[]): Promise<ListPlan> {
  const plan = await planPriced(scope, rows, (owner) => selectTrades(db, inScope(trades, owner)));
  return { ...plan, entries: entriesOf(scope, plan, blankValues.trades), newTrades: [] };
}

async function planMaterials(db: Database, scope: Scope, rows: ReadRow[]): Promise<ListPlan> {
  const plan = await planPriced(scope, rows, (owner) =>
    selectMaterials(db, inScope(materials, owner)),
  );
  return { ...plan, entries: entriesOf(scope, plan, blankValues.materials), newTrades: [] };
}

/** Every project has the company's employees, so adding one to a project would offer them twice. */
async function withoutCompanyEmployees<Entry>(db: Database, scope: Scope, plan: Plan<Entry>) {
  if (!scope.projectId) return plan;

  const ofCompany = await selectEmployees(db, inScope(employees, companyScope(scope)));
  const keys = new Set(ofCompany.map(keyOf));
  const isTaken = ({ values }: ReadRow) => keys.has(keyOf(values));

  const problems = plan.added.filter(isTaken).map(({ row, values }) => ({
    row,
    cause: `The company’s list, which every project uses, already has ${describeKey(values)}.`,
  }));
  const added = plan.added.filter((row) => !isTaken(row));

  return { ...plan, added, problems: [...plan.problems, ...problems] };
}

async function planEmployees(db: Database, scope: Scope, rows: ReadRow[]): Promise<ListPlan> {
  const known = new Map((await tradesToChoose(db, scope)).map((trade) => [nameOf(trade), trade]));
  const newTrades: Trade[] = [];

  function withTradeAsListed({ row, values }: ReadRow): ReadRow {
    const trade = known.get(nameOf({ name: values.trade ?? '' }));
    return { row, values: trade ? { ...values, trade: trade.name } : values };
  }

  function addTrade(name: string): Trade {
    const trade = newEntry(scope, blankValues.trades, { name });
    known.set(nameOf(trade), trade);
    newTrades.push(trade);
    return trade;
  }

  const idOfTrade = (name: string) => (known.get(nameOf({ name })) ?? addTrade(name)).id;

  const stored = await selectEmployees(db, inScope(employees, scope));
  const matched = planImport(rows.map(withTradeAsListed), stored);
  const plan = await withoutCompanyEmployees(db, scope, matched);
  const entries = entriesOf(scope, plan, blankValues.employees).map((employee) => ({
    ...employee,
    tradeId: employee.trade ? idOfTrade(employee.trade) : null,
  }));

  return { ...plan, entries, newTrades };
}

export const planners = { employees: planEmployees, trades: planTrades, materials: planMaterials };
