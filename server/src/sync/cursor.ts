import type { Viewer } from '@triplicate/domain/auth/access';
import { kinds } from '@triplicate/domain/sync/kinds';
import * as z from 'zod';

const cursorSchema = z.object({
  /** The role and modules that the phone's copy was pulled under. */
  access: z.string(),
  /** The phone has everything stamped up to here. */
  from: z.int(),
  /** Where a pass through the feeds stopped, when it didn't fit in one page. */
  pass: z
    .object({
      upTo: z.int(),
      kind: z.enum(kinds),
      after: z.object({ stamp: z.int(), id: z.uuid() }),
    })
    .nullable(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export const BEGINNING: Cursor = { access: '', from: 0, pass: null };

export function accessOf({ user, company: { modules } }: Viewer): string {
  return [user.role, modules.pm, modules.procurement].join();
}

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** `since` as the last pull issued it. Left out, empty or 0, it means from the beginning. */
export const sinceSchema = z
  .string()
  .default('')
  .transform((since, context) => {
    if (since === '' || since === '0') return BEGINNING;

    try {
      return cursorSchema.parse(JSON.parse(Buffer.from(since, 'base64url').toString()));
    } catch {
      context.addIssue('"since" must be the "next" of an earlier pull, or empty.');
      return z.NEVER;
    }
  });
