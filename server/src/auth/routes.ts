import { codeRequestSchema, signInSchema, type SignIn } from '@triplicate/domain/auth/sign-in';
import { Hono } from 'hono';
import { deleteCookie } from 'hono/cookie';
import { createMiddleware } from 'hono/factory';
import type { PublicEnv } from '../http/env.ts';
import { valid } from '../http/validate.ts';
import type { Services } from '../services.ts';
import { redeemCode, requestCode } from './codes.ts';
import { SESSION_COOKIE, setSessionCookie } from './cookie.ts';
import { signedIn } from './guards.ts';
import { callerOf, spendTry } from './rate-limits.ts';
import { endSession, startSession } from './sessions.ts';

const limitCaller = createMiddleware<PublicEnv>(async (c, next) => {
  await spendTry(c.var.services, 'signInRequestsPerCaller', callerOf(c));
  await next();
});

async function tokenFor(services: Services, signIn: SignIn): Promise<string> {
  await redeemCode(services, signIn);
  return startSession(services, signIn.email);
}

export const authRoutes = new Hono<PublicEnv>()
  .post('/code', limitCaller, valid('json', codeRequestSchema), async (c) => {
    await requestCode(c.var.services, c.req.valid('json').email);
    return c.json({ sent: true });
  })
  .post('/verify', limitCaller, valid('json', signInSchema), async (c) => {
    return c.json({ token: await tokenFor(c.var.services, c.req.valid('json')) });
  })
  // The office's way in: the token goes where no script can read it.
  .post('/cookie', limitCaller, valid('json', signInSchema), async (c) => {
    const { services } = c.var;

    setSessionCookie(c, services, await tokenFor(services, c.req.valid('json')));
    return c.json({ signedIn: true });
  })
  .post('/sign-out', signedIn, async (c) => {
    await endSession(c.var.services, c.var.session);
    deleteCookie(c, SESSION_COOKIE);
    return c.json({ signedIn: false });
  });
