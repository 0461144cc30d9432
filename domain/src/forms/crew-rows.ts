import type { Field } from '../templates/template.ts';
import type { Decimal } from '../values/decimal.ts';
import type { AnswerRow } from './answers.ts';

interface WorkedHours {
  employeeId: string;
  employeeName: string;
  tradeName: string;
  regHours: Decimal;
  otHours: Decimal;
}

/** True for the daily report's crew and hours, also in a company's own copy of that template. */
export function takesCrewHours({ columns }: Field): boolean {
  return (
    columns.some(({ key, kind }) => key === 'employee' && kind === 'employee') &&
    columns.some(({ key, kind }) => key === 'regHours' && kind === 'number')
  );
}

export function crewCellsOf(worked: WorkedHours): AnswerRow['cells'] {
  return {
    employee: { id: worked.employeeId, name: worked.employeeName },
    trade: worked.tradeName,
    regHours: worked.regHours,
    otHours: worked.otHours,
  };
}
