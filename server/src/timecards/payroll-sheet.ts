import type { Viewer } from '@triplicate/domain/auth/access';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { found } from '../http/refusals.ts';
import { employees } from '../lists/tables.ts';
import { projects } from '../projects/tables.ts';
import type { Spreadsheet } from '../spreadsheets/export.ts';
import { exportedCards, lines, payrollExports, timecards } from './tables.ts';

const COLUMNS = [
  { header: 'Employee number' },
  { header: 'Name' },
  { header: 'Date' },
  { header: 'Project number' },
  { header: 'Cost code' },
  { header: 'Trade' },
  { header: 'Regular', numeric: true },
  { header: 'Overtime', numeric: true },
];

/** A day at a time, so that a year takes no more memory than its busiest day. */
async function* rowsByDay(db: Database, inExport: SQL | undefined) {
  const isCard = eq(exportedCards.timecardId, timecards.id);
  const days = await db
    .selectDistinct({ date: timecards.date })
    .from(timecards)
    .innerJoin(exportedCards, isCard)
    .where(inExport)
    .orderBy(timecards.date);

  for (const { date } of days) {
    const rows = await db
      .select({
        number: employees.number,
        name: employees.name,
        date: timecards.date,
        projectNumber: projects.number,
        costCode: lines.costCode,
        trade: lines.tradeName,
        regular: lines.regHours,
        overtime: lines.otHours,
      })
      .from(timecards)
      .innerJoin(exportedCards, isCard)
      .innerJoin(projects, eq(projects.id, timecards.projectId))
      .innerJoin(lines, eq(lines.timecardId, timecards.id))
      .innerJoin(employees, eq(employees.id, lines.employeeId))
      .where(and(inExport, eq(timecards.date, date)))
      .orderBy(employees.name, employees.id, timecards.createdAt, lines.position);

    yield rows.map((row) => Object.values(row).map((cell) => cell ?? ''));
  }
}

/** An export's hours on the viewer's projects. A card that was voided since is left out. */
export async function payrollSheet(db: Database, viewer: Viewer, id: string): Promise<Spreadsheet> {
  const [stored] = await db
    .select()
    .from(payrollExports)
    .where(and(eq(payrollExports.id, id), eq(payrollExports.companyId, viewer.company.id)));
  const { from, to } = found(stored, 'export');

  const inExport = and(
    eq(exportedCards.exportId, id),
    eq(timecards.companyId, viewer.company.id),
    inArray(timecards.projectId, viewer.user.projectIds),
    eq(timecards.status, 'approved'),
  );

  return { name: `Payroll ${from} to ${to}`, columns: COLUMNS, batches: rowsByDay(db, inExport) };
}
