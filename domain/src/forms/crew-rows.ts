import type { Field } from '../templates/template.ts';
import type { CrewHours } from '../timecards/crew.ts';
import type { AnswerRow } from './answers.ts';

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
