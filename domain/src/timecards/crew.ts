import * as z from 'zod';
import type { Employee, Trade } from '../lists/entries.ts';
import { entryInForce } from '../lists/prices.ts';
import { countOf, shortText } from '../values/text.ts';
import { addHours, exceedsDay, hasHours, HOURS_IN_DAY, workedLines, readHours } from './hours.ts';
import { isPresent, typedHoursSchema, type Line, type Worker } from './timecard.ts';

export const absenceReasons = ['Sick', 'Vacation', 'Weather', 'Training', 'No show'];

type OfTrade = Pick<Line, 'tradeId' | 'tradeName'>;
const NO_TRADE: OfTrade = { tradeId: null, tradeName: '' };

export function blankLine({ tradeId, tradeName }: OfTrade = NO_TRADE): Line {
  return { tradeId, tradeName, costCode: '', regHours: '', otHours: '' };
}

/** An employee as they join a card: in their own trade, with no hours yet. */
export function newWorker(employee: Employee, trades: Trade[]): Worker {
  const trade = entryInForce(trades, employee.tradeId);

  return {
    employeeId: employee.id,
    employeeName: employee.name,
    absence: null,
    lines: [blankLine(trade ? { tradeId: trade.id, tradeName: trade.name } : NO_TRADE)],
    signature: null,
  };
}

/** An earlier crew on a new day, without those who have left. No signature or absence repeats. */
export function repeatCrew(earlier: Worker[], employees: Employee[], trades: Trade[]): Worker[] {
  return earlier.flatMap((worker) => {
    const employee = employees.find(({ id }) => id === worker.employeeId);
    if (!employee?.active) return [];

    const fresh = newWorker(employee, trades);
    return isPresent(worker) ? { ...fresh, lines: worker.lines } : fresh;
  });
}

/** The hours to give everyone. A blank cost code leaves each person's own. */
export const sharedHoursSchema = z
  .object({ regHours: typedHoursSchema, otHours: typedHoursSchema, costCode: shortText })
  .refine(hasHours, { path: ['regHours'], error: 'Enter the hours' })
  .refine((hours) => !exceedsDay(readHours(hours)), {
    path: ['regHours'],
    error: `Enter ${HOURS_IN_DAY} or less in all`,
  });
export type SharedHours = z.infer<typeof sharedHoursSchema>;

/** One figure can't say how a day that is split over several lines should change. */
export function takesSharedHours(worker: Worker): boolean {
  return isPresent(worker) && worker.lines.length === 1;
}

export function withSharedHours(crew: Worker[], { costCode, ...hours }: SharedHours): Worker[] {
  const shared = (line: Line) => ({ ...line, ...hours, costCode: costCode || line.costCode });

  return crew.map((worker) =>
    takesSharedHours(worker) ? { ...worker, lines: worker.lines.map(shared) } : worker,
  );
}

export type CrewHours = Pick<Worker, 'employeeId' | 'employeeName'> & Omit<Line, 'costCode'>;

/** Who worked: one entry for each person and trade, whatever the cards and cost codes. */
export function crewHoursOf(workers: Worker[]): CrewHours[] {
  const entries = new Map<string, CrewHours>();

  for (const worker of workers) {
    const { employeeId, employeeName } = worker;

    for (const { costCode, ...line } of workedLines(worker)) {
      const key = `${employeeId} ${line.tradeId}`;
      const earlier = entries.get(key);
      const hours = addHours(earlier ? [earlier, line] : [line]);
      entries.set(key, { employeeId, employeeName, ...line, ...hours });
    }
  }

  return [...entries.values()];
}

/** Such as "7 people, 1 absent". */
export function describeAttendance(crew: Worker[]): string {
  const present = crew.filter(isPresent).length;
  const people = countOf(present, 'person', 'people');
  return present === crew.length ? people : `${people}, ${crew.length - present} absent`;
}

export function namesOf(crew: Worker[]): string {
  return crew.map((worker) => worker.employeeName).join(', ');
}
