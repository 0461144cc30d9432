import { zValidator } from '@hono/zod-validator';
import { hasFewEnoughValues } from '@triplicate/domain/values/size';
import type { Context, HonoRequest, ValidationTargets } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { except } from 'hono/combine';
import * as z from 'zod';
import { multipartFields } from './multipart.ts';
import { refusal } from './refusals.ts';

const TOO_MANY_VALUES = 'This holds too much to send at once. Shorten it, or split it in two.';

/** The first problem, in words. Zod's own messages don't name the value, so they get its path. */
export function messageOf({ issues: [issue] }: z.core.$ZodError): string {
  if (!issue) return 'This is not valid.';

  const generic = /^(Invalid|Too big|Too small)/.test(issue.message) && issue.path.length > 0;
  return generic ? `${issue.path.join('.')}: ${issue.message}` : issue.message;
}

function refuseInvalid(result: { success: true } | { success: false; error: z.core.$ZodError }) {
  if (!result.success) throw refusal(422, messageOf(result.error));
}

/** Parses one part of the request, for `c.req.valid`. */
export function valid<Target extends keyof ValidationTargets, Output, Input>(
  target: Target,
  schema: z.ZodType<Output, Input>,
) {
  const measured = z.custom<Input>(hasFewEnoughValues, TOO_MANY_VALUES);

  return zValidator(target, measured.pipe(schema), refuseInvalid);
}

/** The same for a body of many records, each of which is measured and parsed later. */
export function validBatch<Schema extends z.ZodType>(schema: Schema) {
  return zValidator('json', schema, refuseInvalid);
}

export async function validMultipart<Output>(request: HonoRequest, schema: z.ZodType<Output>) {
  const result = schema.safeParse(await multipartFields(request));
  if (!result.success) throw refusal(422, messageOf(result.error));
  return result.data;
}

export const validId = valid('param', z.object({ id: z.uuid('This address is not complete.') }));

export function limitBody(maxSize: number) {
  const limit = bodyLimit({
    maxSize,
    onError() {
      throw refusal(413, `This is too large. The limit is ${Math.floor(maxSize / 1024 ** 2)} MB.`);
    },
  });

  // Node holds a body to its declared length, and reads it faster when nothing has touched it.
  const isDeclaredToFit = (c: Context) => Number(c.req.header('Content-Length')) <= maxSize;
  return except(isDeclaredToFit, limit);
}
