import * as z from 'zod';
import type { ListKind } from '../kinds.ts';

/** What a file's columns can hold, for each list. */
export const importFields = {
  employees: ['number', 'name', 'firstName', 'lastName', 'trade', 'active'],
  trades: ['name', 'regularRate', 'overtimeRate', 'active'],
  materials: ['code', 'name', 'unit', 'unitPrice', 'per', 'equipment', 'active'],
} as const;

export type ImportField = (typeof importFields)[ListKind][number];

/** Also the headers of an exported list. */
export const fieldLabels: Record<ImportField, string> = {
  name: 'Name',
  number: 'Employee number',
  firstName: 'First name',
  lastName: 'Last name',
  trade: 'Trade',
  regularRate: 'Regular rate',
  overtimeRate: 'Overtime rate',
  code: 'Item code',
  unit: 'Unit',
  unitPrice: 'Price',
  per: 'Per',
  equipment: 'Equipment',
  active: 'Active',
};

export const priceFields: ImportField[] = ['regularRate', 'overtimeRate', 'unitPrice'];

/** Which column each field is read from, counting from 0. */
const mappingSchema = z.partialRecord(z.enum(Object.values(importFields).flat()), z.int().min(0));
export type Mapping = z.infer<typeof mappingSchema>;

export const decimalMarkSchema = z.enum(['point', 'comma']);
export type DecimalMark = z.infer<typeof decimalMarkSchema>;

/** What the user has settled in the preview. The importer works out the rest. */
export const importChoicesSchema = z.object({
  sheet: z.int().min(0).optional(),
  /** As Excel numbers it, or 0 for a file with no header. */
  headerRow: z.int().min(0).optional(),
  mapping: mappingSchema.optional(),
  decimalMark: decimalMarkSchema.optional(),
  headingsAreEntries: z.boolean().optional(),
  leaveOutProblems: z.boolean().optional(),
});
export type ImportChoices = z.infer<typeof importChoicesSchema>;

export const NO_NAME_COLUMN = 'Choose the column that holds the names.';

export function mapsName({ name, firstName, lastName }: Mapping): boolean {
  return (name ?? firstName ?? lastName) !== undefined;
}
