import equal from 'fast-deep-equal';
import { matcherOf } from '../matching.ts';
import type { Problem, ReadRow } from './reading.ts';
import type { RowValues } from './values.ts';

/** What importing rows would do to a list. */
export interface Plan<Entry> {
  added: ReadRow[];
  updated: { row: number; before: Entry; values: Entry }[];
  unchanged: number;
  problems: Problem[];
}

/** A stored code stays, since the file's differs at most by case or by zeros that Excel dropped. */
export function updatedBy<Entry extends RowValues>(values: RowValues, entry: Entry): Entry {
  const { code, number } = entry;
  return { ...entry, ...values, ...(code && { code }), ...(number && { number }) };
}

export function planImport<Entry extends RowValues>(rows: ReadRow[], stored: Entry[]): Plan<Entry> {
  const plan: Plan<Entry> = { added: [], updated: [], unchanged: 0, problems: [] };
  const matchesOf = matcherOf(
    stored,
    rows.map(({ values }) => values),
  );

  function planUpdate(row: number, before: Entry, values: Entry) {
    if (equal(before, values)) plan.unchanged++;
    else plan.updated.push({ row, before, values });
  }

  for (const { row, values } of rows) {
    const [match, another] = matchesOf(values);

    if (!match) plan.added.push({ row, values });
    else if (!another) planUpdate(row, match, updatedBy(values, match));
    else {
      const cause = `Several entries are called “${values.name}”. Give its code or number.`;
      plan.problems.push({ row, cause });
    }
  }
  return plan;
}
