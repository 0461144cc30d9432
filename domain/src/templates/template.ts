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

const fieldKinds = ['text', 'number', 'date', 'choice', 'photo'] as const;

const fieldSchema = z.object({
  key: z.string(),
  label: z.string(),
  kind: z.enum(fieldKinds),
  required: z.boolean(),
  options: z.array(z.string()),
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
