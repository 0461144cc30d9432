import * as z from 'zod';

/** One line of the answer to an import, which streams while the rows are saved. */
export const importEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('progress'), saved: z.int(), total: z.int() }),
  z.object({
    type: z.literal('done'),
    added: z.int(),
    updated: z.int(),
    unchanged: z.int(),
    leftOut: z.int(),
  }),
  z.object({ type: z.literal('failed'), message: z.string() }),
]);

export type ImportEvent = z.infer<typeof importEventSchema>;
export type ImportProgress = Extract<ImportEvent, { type: 'progress' }>;
export type ImportOutcome = Extract<ImportEvent, { type: 'done' }>;
