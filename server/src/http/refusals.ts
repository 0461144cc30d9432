import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { PublicEnv } from './env.ts';

export const SERVER_FAULT = 'Something went wrong on the server. Try again in a moment.';

/** Throw this to answer with a message that the user will read. */
export function refusal(status: 401 | 403 | 404 | 409 | 410 | 413 | 422 | 429, message: string) {
  return new HTTPException(status, { message });
}

/** What the viewer may not see is not found, so that ids give nothing away. */
export function found<Row>(row: Row | undefined, what: string): Row {
  if (row === undefined) throw refusal(404, `This ${what} doesn’t exist, or you can’t open it.`);
  return row;
}

export const answerError: ErrorHandler<PublicEnv> = (error, c) => {
  if (error instanceof HTTPException) {
    return c.json({ message: error.message || 'This request was refused.' }, error.status);
  }

  c.var.services.log.error({ error, method: c.req.method }, 'A request failed');
  return c.json({ message: SERVER_FAULT }, 500);
};
