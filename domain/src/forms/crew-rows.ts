import Big from 'big.js';
import type { Column, Field } from '../templates/template.ts';
import type { CrewHours } from '../timecards/crew.ts';
import { exceedsDay, readHours } from '../timecards/hours.ts';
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

/** In a row that names an employee, these columns are their hours for one day. */
export function problemWithCrewHours({ cells }: AnswerRow, { key }: Column): string | undefined {
  if (key !== 'regHours' && key !== 'otHours') return undefined;
  if (isBlank(cells[key]) || isBlank(cells.employee)) return undefined;

  const day = readHours({ regHours: textOf(cells.regHours), otHours: textOf(cells.otHours) });
  if (Big(day[key]).lt(0)) return 'Enter 0 or more';
  return exceedsDay(day) ? 'One day has at most 24 hours' : undefined;
}
