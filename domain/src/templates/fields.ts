import type { Column, Field } from './template.ts';

/** A field of a template that is written in code. It is optional unless `details` says otherwise. */
export function field(
  kind: Field['kind'],
  key: string,
  label: string,
  details: Partial<Field> = {},
): Field {
  return { key, label, kind, required: false, options: [], columns: [], ...details };
}

/** The same for a column of repeating rows. */
export function column(
  kind: Column['kind'],
  key: string,
  label: string,
  details: Partial<Column> = {},
): Column {
  return { key, label, kind, required: false, options: [], ...details };
}
