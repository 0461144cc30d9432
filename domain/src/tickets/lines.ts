import * as z from 'zod';
import { MAX_NAME_LENGTH } from '../limits.ts';
import { perSchema, type Material, type Trade } from '../lists/entries.ts';
import { readDecimal, unitPriceSchema, type Decimal } from '../values/decimal.ts';
import { shortText } from '../values/text.ts';

/** An open ticket keeps its numbers as they were typed, finished or not. */
const typedNumber = shortText;

const rate = unitPriceSchema.nullable();

export const labourLineSchema = z.object({
  employeeId: z.uuid(),
  employeeName: shortText,
  tradeId: z.uuid().nullable(),
  tradeName: shortText,
  regHours: typedNumber,
  otHours: typedNumber,
  regularRate: rate,
  overtimeRate: rate,
});
export type LabourLine = z.infer<typeof labourLineSchema>;

export const materialLineSchema = z.object({
  /** Null for something that is not on the list. */
  materialId: z.uuid().nullable(),
  name: shortText,
  unit: shortText,
  equipment: z.boolean(),
  quantity: typedNumber,
  unitPrice: rate,
  per: perSchema,
});
export type MaterialLine = z.infer<typeof materialLineSchema>;

export interface Lines {
  labour: LabourLine[];
  materials: MaterialLine[];
}

/** What a typed number counts for in a running total: nothing, until it can be read. */
export function counted(typed: string): Decimal {
  return readDecimal(typed) ?? '0';
}

export function ratesOf(trade: Trade | null) {
  return {
    tradeId: trade?.id ?? null,
    tradeName: trade?.name ?? '',
    regularRate: trade?.regularRate ?? null,
    overtimeRate: trade?.overtimeRate ?? null,
  };
}

export function labourLine(
  employee: { id: string; name: string },
  trade: Trade | null,
  regHours = '',
  otHours = '',
): LabourLine {
  return {
    employeeId: employee.id,
    employeeName: employee.name,
    ...ratesOf(trade),
    regHours,
    otHours,
  };
}

export function materialLine(material: Material, quantity = ''): MaterialLine {
  const { id, name, unit, equipment, unitPrice, per } = material;
  return { materialId: id, name, unit, equipment, quantity, unitPrice, per };
}

export function unlistedLine(typed: string, quantity = ''): MaterialLine {
  const name = typed.slice(0, MAX_NAME_LENGTH);
  return {
    materialId: null,
    name,
    unit: 'ea',
    equipment: false,
    quantity,
    unitPrice: null,
    per: 1,
  };
}
