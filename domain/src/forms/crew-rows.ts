import type { Column, Field } from '../templates/template.ts';
import type { CrewHours } from '../timecards/crew.ts';
import { exceedsDay, readHours } from '../timecards/hours.ts';
import { hoursSchema } from '../values/decimal.ts';
import { isBlank, textOf, type AnswerRow } from './answers.ts';

/** True for the daily report's crew and hours, also in a company's own copy of that template. */
export function takesCrewHours({ columns }: Field): boolean {
  const keys = columns.map(({ key }) => key);
  return keys.includes('employee') && keys.includes('regHours');
}

export function crewCellsOf(worked: CrewHours): AnswerRow['cells'] {
  return {
    employee: { id: worked.employeeId, name: worked.employeeName },
    trade: worked.tradeName,
    regHours: worked.regHours,
    otHours: worked.otHours,
  };
}

/** In a crew row, the hours are one employee's for one day. Other columns have no such rule. */
export function problemWithCrewHours({ cells }: AnswerRow, { key }: Column): string | undefined {
  const holdsHours = (key === 'regHours' || key === 'otHours') && !isBlank(cells[key]);
  if (!holdsHours) return undefined;

  const { error } = hoursSchema.safeParse(cells[key]);
  if (error) return error.issues[0]?.message;

  const day = readHours({ regHours: textOf(cells.regHours), otHours: textOf(cells.otHours) });
  return exceedsDay(day) ? 'Regular and overtime come to over 24 hours' : undefined;
}
