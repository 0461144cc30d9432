import { createMiddleware } from 'hono/factory';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { MemberEnv, PublicEnv } from '../http/env.ts';
import { refusal } from '../http/refusals.ts';
import { callerOf, spendTry } from './rate-limits.ts';

/** Far above any real use: they are there to stop a runaway script. */
export const REQUESTS_A_MINUTE = { perUser: 30_000, perLinkCaller: 1200 };

/** Counted in each process's memory, so that they cost a sync no query. */
const limiters = {
  perUser: new RateLimiterMemory({ points: REQUESTS_A_MINUTE.perUser, duration: 60 }),
  perLinkCaller: new RateLimiterMemory({ points: REQUESTS_A_MINUTE.perLinkCaller, duration: 60 }),
};

export async function countRequest(rate: keyof typeof limiters, key: string): Promise<void> {
  await limiters[rate].consume(key).catch(() => {
    throw refusal(429, 'Too many requests. Try again in a minute.');
  });
}

export const limitLinkCaller = createMiddleware<PublicEnv>(async (c, next) => {
  await countRequest('perLinkCaller', callerOf(c));
  await next();
});

/** For routes that email someone each time they are called. */
export const limitEmails = createMiddleware<MemberEnv>(async (c, next) => {
  await spendTry(c.var.services, 'emailsPerUser', c.var.viewer.user.id);
  await next();
});
