import { randomUUID } from 'node:crypto';
import type { Viewer } from '@triplicate/domain/auth/access';
import type {
  EmployeeInput,
  MaterialInput,
  Place,
  TradeInput,
} from '@triplicate/domain/lists/inputs';
import { describeKey, keyOf, type Named } from '@triplicate/domain/lists/matching';
import { and, eq } from 'drizzle-orm';
import { writeToCompany, type Write } from '../company/write.ts';
import { found, refusal } from '../http/refusals.ts';
import type { Services } from '../services.ts';
import { namesakesOf } from './namesakes.ts';
import { checkOverridable, linkOverrides } from './overrides.ts';
import { scopeFor, usableIn, visibleTo, type Scope } from './scope.ts';
import { employees, trades, type ListTable, type PricedTable } from './tables.ts';

interface Caller {
  services: Services;
  viewer: Viewer;
}

type PricedInput = TradeInput | MaterialInput;

async function scopeOfEntry({ tx }: Write, viewer: Viewer, table: ListTable, id: string) {
  const [scope] = await tx
    .select({ companyId: table.companyId, projectId: table.projectId })
    .from(table)
    .where(and(eq(table.id, id), visibleTo(table, viewer)));

  return found(scope, 'entry');
}

async function checkKeyIsFree(
  { tx }: Write,
  table: ListTable,
  scope: Scope,
  entry: Named & { id: string },
) {
  const namesakes = await namesakesOf(tx, table, scope, [entry]);

  if (namesakes.some((other) => other.id !== entry.id && keyOf(other) === keyOf(entry))) {
    throw refusal(409, `Another entry has ${describeKey(entry)}. Edit or reactivate that one.`);
  }
}

async function checkEmployee(write: Write, scope: Scope, employee: EmployeeInput & { id: string }) {
  await checkKeyIsFree(write, employees, scope, employee);
  if (employee.tradeId === null) return;

  const trade = and(eq(trades.id, employee.tradeId), usableIn(trades, scope));
  if ((await write.tx.$count(trades, trade)) === 0) {
    throw refusal(422, 'Choose a trade from the list.');
  }
}

export function addEmployee(
  { services, viewer }: Caller,
  input: EmployeeInput & Pick<Place, 'projectId'>,
) {
  const scope = scopeFor(viewer, input.projectId);
  const employee = { ...input, ...scope, id: randomUUID() };

  return writeToCompany(services, scope.companyId, async (write) => {
    await checkEmployee(write, scope, employee);
    // Every project has the company's employees, so this one would be offered twice.
    await checkKeyIsFree(write, employees, { ...scope, projectId: null }, employee);

    await write.tx.insert(employees).values({ ...employee, stamp: write.stamp });
    return { id: employee.id };
  });
}

export function editEmployee({ services, viewer }: Caller, id: string, input: EmployeeInput) {
  return writeToCompany(services, viewer.company.id, async (write) => {
    const scope = await scopeOfEntry(write, viewer, employees, id);
    await checkEmployee(write, scope, { ...input, id });

    return changeEntry(write, employees, id, input);
  });
}

export function addPriced(
  { services, viewer }: Caller,
  table: PricedTable,
  input: PricedInput & Place,
) {
  const scope = scopeFor(viewer, input.projectId);
  const entry = { ...input, ...scope, id: randomUUID() };

  return writeToCompany(services, scope.companyId, async (write) => {
    if (entry.overridesId) await checkOverridable(write, table, scope, entry.overridesId);
    await checkKeyIsFree(write, table, scope, entry);

    await write.tx.insert(table).values({ ...entry, stamp: write.stamp });
    await linkOverrides(write, table);
    return { id: entry.id };
  });
}

export function editPriced(
  { services, viewer }: Caller,
  table: PricedTable,
  id: string,
  input: PricedInput,
) {
  return writeToCompany(services, viewer.company.id, async (write) => {
    const scope = await scopeOfEntry(write, viewer, table, id);
    await checkKeyIsFree(write, table, scope, { ...input, id });

    await changeEntry(write, table, id, input);
    await linkOverrides(write, table);
    return { id };
  });
}

export function setActive(
  { services, viewer }: Caller,
  table: ListTable,
  id: string,
  active: boolean,
) {
  return writeToCompany(services, viewer.company.id, async (write) => {
    await scopeOfEntry(write, viewer, table, id);
    return changeEntry(write, table, id, { active });
  });
}

async function changeEntry(
  { tx, stamp }: Write,
  table: ListTable,
  id: string,
  changes: EmployeeInput | PricedInput | { active: boolean },
) {
  await tx
    .update(table)
    .set({ ...changes, stamp })
    .where(eq(table.id, id));
  return { id };
}
