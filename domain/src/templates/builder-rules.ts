import isEqual from 'fast-deep-equal';
import * as z from 'zod';
import { MAX_NAME_LENGTH } from '../limits.ts';
import { fitsInRecord, RECORD_TOO_LARGE } from '../sync/protocol.ts';
import { shortText, storable } from '../values/text.ts';
import { designOf, hasOptions, questionCount, type Design, type Part } from './builder.ts';
import { categories, columnKinds, fieldKinds, type Column, type Field } from './template.ts';

const MAX_FIELDS = 300;
const MAX_COLUMNS = 20;
const MAX_OPTIONS = 100;

/** Options are typed one to a line, so blank lines and repeats are no options. */
export function optionsOf({ kind, options }: Part): string[] {
  if (!hasOptions(kind)) return [];
  return [...new Set(options.map((option) => storable(option).trim()).filter(Boolean))];
}

/** While building, a field keeps its columns under any kind, in case the kind is changed back. */
export function columnsOf(part: Part): Column[] {
  return part.kind === 'rows' ? part.columns : [];
}

export function nameProblem({ name }: Design): string | undefined {
  return name.trim() === '' ? 'Enter a name' : undefined;
}

export function labelProblem({ label }: Part): string | undefined {
  return label.trim() === '' ? 'Enter a label' : undefined;
}

function countProblem(count: number, what: string, most: number): string | undefined {
  if (count === 0) return `Add at least one ${what}`;
  return count > most ? `Use at most ${most} ${what}s` : undefined;
}

export function fieldsProblem({ fields }: Design): string | undefined {
  return countProblem(questionCount(fields), 'field', MAX_FIELDS);
}

export function columnsProblem(part: Part): string | undefined {
  if (part.kind !== 'rows') return undefined;
  return countProblem(part.columns.length, 'column', MAX_COLUMNS);
}

export function optionsProblem(part: Part): string | undefined {
  if (!hasOptions(part.kind)) return undefined;

  const options = optionsOf(part);
  if (options.some((option) => option.length > MAX_NAME_LENGTH)) {
    return `Use at most ${MAX_NAME_LENGTH} characters in an option`;
  }
  return countProblem(options.length, 'option', MAX_OPTIONS);
}

/** The first thing that is wrong with a part or one of its columns. */
export function partProblem(part: Part): string | undefined {
  const inColumns = columnsOf(part).map(partProblem).find(Boolean);
  return labelProblem(part) ?? optionsProblem(part) ?? columnsProblem(part) ?? inColumns;
}

export function designProblem(design: Design): string | undefined {
  const inFields = design.fields.map(partProblem).find(Boolean);
  return nameProblem(design) ?? inFields ?? fieldsProblem(design);
}

function tidied(field: Field): Field {
  return {
    ...field,
    required: field.required && field.kind !== 'heading',
    options: optionsOf(field),
    columns: columnsOf(field).map((column) => ({ ...column, options: optionsOf(column) })),
  };
}

function hasDistinctKeys(parts: Part[]): boolean {
  const distinct = new Set(parts.map(({ key }) => key)).size === parts.length;
  return distinct && parts.map(columnsOf).every(hasDistinctKeys);
}

/** Keys become property names of a form's answers, so they can't be those that every object has. */
const keySchema = shortText
  .regex(/^[a-z]\w*$/, 'Invalid key')
  .refine((key) => !(key in Object.prototype), 'Invalid key');

const columnSchema = z.object({
  key: keySchema,
  label: shortText,
  kind: z.enum(columnKinds),
  required: z.boolean(),
  options: z.array(z.string()),
});

const fieldSchema = columnSchema.extend({
  kind: z.enum(fieldKinds),
  columns: z.array(columnSchema).default([]),
});

export const designSchema = z
  .object({
    name: shortText,
    category: z.enum(categories),
    fields: z
      .array(fieldSchema.overwrite(tidied))
      .refine(hasDistinctKeys, 'Two fields have the same key.')
      .refine(fitsInRecord, RECORD_TOO_LARGE),
  })
  .superRefine((design, context) => {
    const problem = designProblem(design);
    if (problem) context.addIssue(problem);
  });

export const templateSaveSchema = z.object({
  /** Null lets the server name a new template. */
  id: z.uuid().nullable(),
  /** The newest version when editing began. Null saves on top of whichever is newest. */
  baseVersion: z.int32().nullable(),
  design: designSchema,
});
export type TemplateSave = z.infer<typeof templateSaveSchema>;

export function isSameDesign(one: Design, other: Design): boolean {
  return isEqual(designOf(one), designOf(other));
}
