import type { Column, Field } from '../templates/template.ts';
import { crewOf, pickedOf, rowsOf, type Answers } from './answers.ts';

export type PickKind = 'employee' | 'material';

/** The employees or the materials that these answers name. */
export function pickedIdsOf(
  kind: PickKind,
  fields: (Field | Column)[],
  answers: Answers,
): string[] {
  return fields.flatMap((field) => {
    const answer = answers[field.key];

    if (field.kind === 'rows') {
      return rowsOf(answer).flatMap(({ cells }) => pickedIdsOf(kind, field.columns, cells));
    }
    if (field.kind === 'crewSignOn' && kind === 'employee') {
      return crewOf(answer).map(({ employee }) => employee.id);
    }
    return field.kind === kind ? (pickedOf(answer)?.id ?? []) : [];
  });
}
