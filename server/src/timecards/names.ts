import type { Line, Timecard, Worker } from '@triplicate/domain/timecards/timecard';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { refusal } from '../http/refusals.ts';
import { employees, trades } from '../lists/tables.ts';

/** Gives a way to name these entries, which refuses any that a project can't use. */
async function namerOf(
  db: Database,
  companyId: string,
  table: typeof employees | typeof trades,
  ids: string[],
) {
  const entries = await db
    .select({ id: table.id, projectId: table.projectId, name: table.name })
    .from(table)
    .where(and(eq(table.companyId, companyId), inArray(table.id, [...new Set(ids)])));
  const byId = new Map(entries.map((entry) => [entry.id, entry]));

  return (projectId: string, id: string, sentName: string) => {
    const entry = byId.get(id);
    if (entry && (entry.projectId ?? projectId) === projectId) return entry.name;

    throw refusal(422, `“${sentName}” is not on this project’s lists. Take it off the timecard.`);
  };
}

/** Checks every employee and trade against the company's lists, and takes their names from there. */
export async function withListedNames<Card extends Pick<Timecard, 'projectId' | 'crew'>>(
  db: Database,
  companyId: string,
  cards: Card[],
): Promise<Card[]> {
  const everyone = cards.flatMap((card) => card.crew);
  const employeeIds = everyone.map((worker) => worker.employeeId);
  const tradeIds = everyone.flatMap((worker) => worker.lines).flatMap((line) => line.tradeId ?? []);

  const [nameEmployee, nameTrade] = await Promise.all([
    namerOf(db, companyId, employees, employeeIds),
    namerOf(db, companyId, trades, tradeIds),
  ]);

  const namedLine = (projectId: string, line: Line) => ({
    ...line,
    tradeName: line.tradeId === null ? '' : nameTrade(projectId, line.tradeId, line.tradeName),
  });
  const namedWorker = (projectId: string, worker: Worker) => ({
    ...worker,
    employeeName: nameEmployee(projectId, worker.employeeId, worker.employeeName),
    lines: worker.lines.map((line) => namedLine(projectId, line)),
  });

  return cards.map((card) => ({
    ...card,
    crew: card.crew.map((worker) => namedWorker(card.projectId, worker)),
  }));
}
