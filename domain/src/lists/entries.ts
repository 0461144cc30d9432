import * as z from 'zod';

const entrySchema = z.object({
  id: z.uuid(),
  /** Null for an entry that the whole company uses. */
  projectId: z.uuid().nullable(),
  name: z.string(),
  /** Entries are deactivated and never deleted, because old records name them. */
  active: z.boolean(),
});

/** The company entry that a project's entry takes the place of. */
const overridesId = z.uuid().nullable();

/** Null is "unpriced". Zero is a price. */
const price = z.string().nullable();

export const employeeSchema = entrySchema.extend({
  /** Text, so that 007 keeps its zeros. May be empty. */
  number: z.string(),
  tradeId: z.uuid().nullable(),
});
export type Employee = z.infer<typeof employeeSchema>;

export const tradeSchema = entrySchema.extend({
  overridesId,
  regularRate: price,
  overtimeRate: price,
});
export type Trade = z.infer<typeof tradeSchema>;

/** How many units a price is for. */
export const perSchema = z.literal([1, 100, 1000]);
export type Per = z.infer<typeof perSchema>;

export const materialSchema = entrySchema.extend({
  overridesId,
  code: z.string(),
  unit: z.string(),
  unitPrice: price,
  per: perSchema,
  equipment: z.boolean(),
});
export type Material = z.infer<typeof materialSchema>;
