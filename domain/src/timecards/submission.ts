import * as z from 'zod';
import type { Intent } from '../sync/protocol.ts';
import { exceedsDay, hasHours, HOURS_IN_DAY, hoursOf, totalOf, workedLines } from './hours.ts';
import {
  isPresent,
  timecardContentSchema,
  workerSchema,
  type CrewDay,
  type Timecard,
  type Worker,
} from './timecard.ts';

function dayLimitProblem(worker: Worker, elsewhere: Worker[]): string | null {
  const own = elsewhere.filter(({ employeeId }) => employeeId === worker.employeeId);
  const day = hoursOf([worker, ...own]);
  if (!exceedsDay(day)) return null;

  const others = own.length > 0 ? `, with ${totalOf(hoursOf(own))} on other timecards` : '';
  return `${worker.employeeName} has ${totalOf(day)} hours on this day${others}. The most is ${HOURS_IN_DAY}.`;
}

/** What a card must hold to be submitted. `elsewhere` is the crews of that day's other cards. */
export function completeDaySchema(elsewhere: Worker[] = []) {
  const completeWorker = workerSchema.superRefine((worker, context) => {
    const complain = (message: string, ...path: (string | number)[]) =>
      context.addIssue({ code: 'custom', path, message });

    if (!isPresent(worker)) {
      if (worker.absence === '') complain('Give a reason for the absence', 'absence');
      return;
    }

    const blankLine = worker.lines.findIndex((line) => !hasHours(line));
    if (blankLine >= 0) return complain('Enter the hours', 'lines', blankLine, 'regHours');
    if (worker.lines.length === 0) return complain('Enter the hours', 'lines');

    const problem = dayLimitProblem(worker, elsewhere);
    if (problem) complain(problem, 'lines');
  });

  return z.object({
    date: timecardContentSchema.shape.date,
    crew: z.array(completeWorker).min(1, 'Add at least one employee'),
  });
}

/** What a card becomes when its author saves or submits it. Throws if a submit is incomplete. */
export function fillIn(
  day: CrewDay,
  intent: Intent,
  round: number,
): Pick<Timecard, 'date' | 'crew' | 'status'> {
  if (intent !== 'submit') {
    const crew = workerSchema.array().parse(day.crew);
    return { date: day.date, crew, status: round === 0 ? 'draft' : 'rejected' };
  }

  const { date, crew } = completeDaySchema().parse(day);
  return {
    date,
    crew: crew.map((worker) => ({ ...worker, lines: workedLines(worker) })),
    status: 'submitted',
  };
}
