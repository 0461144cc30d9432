import type { Context } from 'hono';
import { getCookie, setCookie } from 'hono/cookie';
import { createMiddleware } from 'hono/factory';
import type { SignedInEnv } from '../http/env.ts';
import type { Services } from '../services.ts';
import { renewedToken, SESSION_DAYS } from './sessions.ts';

export const SESSION_COOKIE = 'triplicate_session';

export function setSessionCookie(c: Context, { settings }: Services, token: string): void {
  setCookie(c, SESSION_COOKIE, token, {
    httpOnly: true,
    sameSite: 'Lax',
    secure: settings.PUBLIC_URL.startsWith('https:'),
    maxAge: SESSION_DAYS * 24 * 3600,
  });
}

/** Keeps an office that is in use signed in, as a pull does for a phone. */
export const renewCookie = createMiddleware<SignedInEnv>(async (c, next) => {
  const { services, session } = c.var;

  const token = getCookie(c, SESSION_COOKIE) && (await renewedToken(services, session));
  if (token) setSessionCookie(c, services, token);
  await next();
});
