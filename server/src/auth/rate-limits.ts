import { getConnInfo } from '@hono/node-server/conninfo';
import { countOf } from '@triplicate/domain/values/text';
import { getTableName } from 'drizzle-orm';
import type { Context } from 'hono';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { PublicEnv } from '../http/env.ts';
import { refusal } from '../http/refusals.ts';
import type { Services } from '../services.ts';
import { rateLimits } from './tables.ts';

const HOUR_SECONDS = 3600;

export const HOURLY_LIMITS = {
  wrongCodesPerAddress: 10,
  codesPerAddress: 10,
  // A whole company may sign in from one office's address on its first morning.
  signInRequestsPerCaller: 600,
  emailsPerUser: 1000,
};
type Limit = keyof typeof HOURLY_LIMITS;

/** Counts are kept in PostgreSQL, so they hold across server processes and restarts. */
function limiterOf({ pool }: Services, limit: Limit) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit,
    points: HOURLY_LIMITS[limit],
    duration: HOUR_SECONDS,
  });
}

export async function spendTry(services: Services, limit: Limit, key: string): Promise<void> {
  try {
    await limiterOf(services, limit).consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;

    const minutes = Math.ceil(error.msBeforeNext / 60_000);
    throw refusal(429, `Too many tries. Try again in ${countOf(minutes, 'minute')}.`);
  }
}

export async function refundTry(services: Services, limit: Limit, key: string): Promise<void> {
  await limiterOf(services, limit).reward(key);
}

/** A proxy appends the address that it saw. Anything before that came from the caller. */
export function callerOf(c: Context<PublicEnv>): string {
  const forwarded = c.req.header('x-forwarded-for')?.split(',').at(-1)?.trim();
  if (c.var.services.settings.TRUST_PROXY && forwarded) return forwarded;

  return getConnInfo(c).remote.address ?? 'unknown';
}
