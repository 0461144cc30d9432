import type { Viewer } from '@triplicate/domain/auth/access';
import { ageBandOf, ageBands, daysSince } from '@triplicate/domain/tickets/follow-up';
import { dateIn, type CalendarDate } from '@triplicate/domain/values/dates';
import type { Decimal } from '@triplicate/domain/values/decimal';
import { totalAmount } from '@triplicate/domain/values/money';
import { and, ne, or, sql, type Column, type SQL } from 'drizzle-orm';
import { projectsInScope } from '../auth/guards.ts';
import type { Database } from '../database/connect.ts';
import { found } from '../http/refusals.ts';
import type { Services } from '../services.ts';
import { inView } from './list.ts';
import { ticketsVisibleTo } from './queries.ts';
import { tickets } from './tables.ts';

type Scope = SQL | undefined;

interface Tally {
  count: number;
  amount: Decimal;
}

function tallyOf(condition: Scope) {
  return {
    count: sql`count(*) filter (where ${condition})`.mapWith(Number),
    amount: sql<Decimal>`coalesce(sum(${tickets.costTotal}) filter (where ${condition}), 0.00)`,
  };
}

function addUp(tallies: Tally[]): Tally {
  return {
    count: tallies.reduce((total, { count }) => total + count, 0),
    amount: totalAmount(tallies.map(({ amount }) => amount)),
  };
}

const sumOf = (cost: Column) => sql<Decimal>`coalesce(sum(${cost}), 0.00)`;
const runningSumOf = (cost: Column) =>
  sql<Decimal>`sum(sum(${cost})) over (order by ${tickets.workDate})`;

/** A row for each project, and one with no project for them all. */
function costsByProject(db: Database, scope: Scope) {
  return db
    .select({
      projectId: sql<string | null>`${tickets.projectId}`,
      open: tallyOf(inView('open')),
      submitted: tallyOf(inView('submitted')),
      priced: tallyOf(inView('priced')),
      labour: sumOf(tickets.labourCost),
      material: sumOf(tickets.materialCost),
      equipment: sumOf(tickets.equipmentCost),
      total: sumOf(tickets.costTotal),
      unpricedLines: sumOf(tickets.unpricedLines).mapWith(Number),
    })
    .from(tickets)
    .where(scope)
    .groupBy(sql`rollup(${tickets.projectId})`)
    .orderBy(sql`sum(${tickets.costTotal}) desc`);
}

function costsToDate(db: Database, scope: Scope) {
  return db
    .select({
      date: tickets.workDate,
      labour: runningSumOf(tickets.labourCost),
      material: runningSumOf(tickets.materialCost),
      equipment: runningSumOf(tickets.equipmentCost),
    })
    .from(tickets)
    .where(scope)
    .groupBy(tickets.workDate)
    .orderBy(tickets.workDate);
}

async function waitingByAge(db: Database, scope: Scope, today: CalendarDate) {
  const days = await db
    .select({
      date: tickets.workDate,
      unsigned: tallyOf(inView('unsigned')),
      unpriced: tallyOf(inView('unpriced')),
    })
    .from(tickets)
    .where(and(scope, or(inView('unsigned'), inView('unpriced'))))
    .groupBy(tickets.workDate);
  const daysByBand = Map.groupBy(days, ({ date }) => ageBandOf(daysSince(date, today)));

  return ageBands.map((band) => {
    const inBand = daysByBand.get(band) ?? [];

    return {
      age: band.label,
      unsigned: addUp(inBand.map((day) => day.unsigned)),
      unpriced: addUp(inBand.map((day) => day.unpriced)),
    };
  });
}

/** What tickets have cost at their own rates, before the office's prices and markups. */
export async function getCosts(
  { db, now }: Services,
  viewer: Viewer,
  projectId: string | undefined,
) {
  const scope = and(
    ticketsVisibleTo(viewer, projectsInScope(viewer, projectId)),
    ne(tickets.status, 'void'),
  );

  const [rows, toDate, waiting] = await Promise.all([
    costsByProject(db, scope),
    costsToDate(db, scope),
    waitingByAge(db, scope, dateIn(viewer.company.timeZone, now())),
  ]);

  const overall = found(
    rows.find((row) => row.projectId === null),
    'total',
  );
  const projects = rows.flatMap((row) =>
    row.projectId ? { ...row, projectId: row.projectId } : [],
  );
  return { overall, projects, toDate, waiting };
}
