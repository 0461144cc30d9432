import { randomUUID } from 'node:crypto';
import type { Viewer } from '@triplicate/domain/auth/access';
import type { ExportRequest, PayPeriod } from '@triplicate/domain/timecards/payroll';
import type { Decimal } from '@triplicate/domain/values/decimal';
import { and, between, desc, eq, inArray, not, sql, type Column, type SQL } from 'drizzle-orm';
import { projectsInScope } from '../auth/guards.ts';
import { users } from '../company/tables.ts';
import { writeToCompany } from '../company/write.ts';
import type { Database } from '../database/connect.ts';
import { refusal } from '../http/refusals.ts';
import type { Services } from '../services.ts';
import { exportedCards, payrollExports, timecards } from './tables.ts';

const isApproved = eq(timecards.status, 'approved');
const wasExported = sql`exists (
  select from ${exportedCards} where ${eq(exportedCards.timecardId, timecards.id)})`;

function inPayPeriod(viewer: Viewer, { from, to, projectId }: PayPeriod) {
  return and(
    eq(timecards.companyId, viewer.company.id),
    inArray(timecards.projectId, projectsInScope(viewer, projectId)),
    between(timecards.date, from, to),
  );
}

const totalOf = (hours: Column) => sql<Decimal>`trim_scale(coalesce(sum(${hours}), 0))`;
const tallyColumns = {
  cards: sql<number>`count(*)::int`,
  regHours: totalOf(timecards.regHours),
  otHours: totalOf(timecards.otHours),
};

async function tally(db: Database, ...cards: (SQL | undefined)[]) {
  const [row] = await db
    .select(tallyColumns)
    .from(timecards)
    .where(and(...cards));
  return row ?? { cards: 0, regHours: '0', otHours: '0' };
}

/** The exports that hold any of these cards, newest first, each with its share of them. */
function exportsOf(db: Database, ...cards: (SQL | undefined)[]) {
  return db
    .select({
      id: payrollExports.id,
      exportedAt: payrollExports.exportedAt,
      exporterName: users.name,
      from: sql<string>`min(${timecards.date})`,
      to: sql<string>`max(${timecards.date})`,
      projectIds: sql<string[]>`array_agg(distinct ${timecards.projectId}::text)`,
      ...tallyColumns,
    })
    .from(timecards)
    .innerJoin(exportedCards, eq(exportedCards.timecardId, timecards.id))
    .innerJoin(payrollExports, eq(payrollExports.id, exportedCards.exportId))
    .innerJoin(users, eq(users.id, payrollExports.exportedBy))
    .where(and(...cards))
    .groupBy(payrollExports.id, users.id)
    .orderBy(desc(payrollExports.exportedAt));
}

export function exportsOfCard(db: Database, viewer: Viewer, id: string) {
  return exportsOf(db, eq(timecards.id, id), inArray(timecards.projectId, viewer.user.projectIds));
}

/** What the office should know before it exports a period. */
export async function previewPayroll(db: Database, viewer: Viewer, period: PayPeriod) {
  const inPeriod = inPayPeriod(viewer, period);
  const { id, date, projectId, regHours, otHours } = timecards;

  const [ready, exported, notApproved, exports, voidedSinceExport] = await Promise.all([
    tally(db, inPeriod, isApproved, not(wasExported)),
    tally(db, inPeriod, isApproved, wasExported),
    tally(db, inPeriod, inArray(timecards.status, ['submitted', 'rejected'])),
    exportsOf(db, inPeriod, isApproved),
    db
      .select({ id, date, projectId, regHours, otHours })
      .from(timecards)
      .where(and(inPeriod, eq(timecards.status, 'void'), wasExported))
      .orderBy(date),
  ]);

  return { ready, exported, notApproved, exports, voidedSinceExport };
}

/** Records which approved cards go to payroll, and gives the id under which the file is fetched. */
export function createExport(services: Services, viewer: Viewer, request: ExportRequest) {
  const { from, to, includeExported } = request;
  const id = randomUUID();
  const due = and(
    inPayPeriod(viewer, request),
    isApproved,
    includeExported ? undefined : not(wasExported),
  );

  return writeToCompany(services, viewer.company.id, async ({ tx, companyId, now }) => {
    await tx
      .insert(payrollExports)
      .values({ id, companyId, from, to, exportedBy: viewer.user.id, exportedAt: now });

    const exportId = sql<string>`${id}::uuid`.as('export_id');
    const { rowCount } = await tx
      .insert(exportedCards)
      .select(tx.select({ exportId, timecardId: timecards.id }).from(timecards).where(due));
    if (rowCount === 0) throw refusal(409, 'This period has no approved hours left to export.');

    return { id };
  });
}
