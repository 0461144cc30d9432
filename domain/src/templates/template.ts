import * as z from 'zod';

export const categories = ['safety', 'pretask', 'daily', 'attendance', 'rfi', 'other'] as const;
export type Category = (typeof categories)[number];

export const categoryLabels: Record<Category, string> = {
  safety: 'Safety',
  pretask: 'Pre-task',
  daily: 'Daily',
  attendance: 'Attendance',
  rfi: 'RFI',
  other: 'Other',
};

/** The kinds that fit in one cell of a repeating row. */
export const columnKinds = [
  'shortText',
  'text',
  'number',
  'currency',
  'date',
  'time',
  'checkbox',
  'choice',
  'multipleChoice',
  'employee',
  'material',
] as const;

export const fieldKinds = [
  ...columnKinds,
  'photo',
  'signature',
  'crewSignOn',
  'rows',
  'heading',
] as const;
export type FieldKind = (typeof fieldKinds)[number];

export function fitsInCell(kind: FieldKind): kind is Column['kind'] {
  return columnKinds.some((columnKind) => columnKind === kind);
}

export const fieldKindLabels: Record<FieldKind, string> = {
  shortText: 'Short text',
  text: 'Long text',
  number: 'Number',
  currency: 'Currency',
  date: 'Date',
  time: 'Time',
  checkbox: 'Checkbox',
  choice: 'Choice',
  multipleChoice: 'Multiple choice',
  employee: 'Employee',
  material: 'Material',
  photo: 'Photos',
  signature: 'Signature',
  crewSignOn: 'Crew sign-on',
  rows: 'Repeating rows',
  heading: 'Section heading',
};

const columnSchema = z.object({
  /** Names the answer, and stays the same from version to version. */
  key: z.string(),
  label: z.string(),
  kind: z.enum(columnKinds),
  required: z.boolean(),
  /** Empty unless it is a choice or a multiple choice. */
  options: z.array(z.string()),
});
export type Column = z.infer<typeof columnSchema>;

const fieldSchema = columnSchema.extend({
  kind: z.enum(fieldKinds),
  /** What each row asks. Empty unless it is repeating rows. */
  columns: z.array(columnSchema).default([]),
});
export type Field = z.infer<typeof fieldSchema>;

/** One version of a template. A version never changes once saved. */
export const templateSchema = z.object({
  id: z.uuid(),
  version: z.int(),
  /** Null for the built-in library. */
  companyId: z.uuid().nullable(),
  name: z.string(),
  category: z.enum(categories),
  fields: z.array(fieldSchema),
  archived: z.boolean(),
});
export type Template = z.infer<typeof templateSchema>;
