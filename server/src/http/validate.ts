import { zValidator } from '@hono/zod-validator';
import type { ValidationTargets } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import * as z from 'zod';
import { refusal } from './refusals.ts';

/** The first problem, in words. Zod's own messages don't name the value, so they get its path. */
export function messageOf({ issues: [issue] }: z.core.$ZodError): string {
  if (!issue) return 'This is not valid.';

  const generic = /^(Invalid|Too big|Too small)/.test(issue.message) && issue.path.length > 0;
  return generic ? `${issue.path.join('.')}: ${issue.message}` : issue.message;
}

/** Parses one part of the request, for `c.req.valid`. */
export function valid<Target extends keyof ValidationTargets, Schema extends z.ZodType>(
  target: Target,
  schema: Schema,
) {
  return zValidator(target, schema, (result) => {
    if (!result.success) throw refusal(422, messageOf(result.error));
  });
}

export const validId = valid('param', z.object({ id: z.uuid('This address is not complete.') }));

export function limitBody(maxSize: number) {
  return bodyLimit({
    maxSize,
    onError() {
      throw refusal(413, `This is too large. The limit is ${Math.floor(maxSize / 1024 ** 2)} MB.`);
    },
  });
}
