import { builtOnce } from '@triplicate/domain/values/built-once';
import { sign, verify } from 'hono/jwt';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import type { Settings } from '../settings.ts';

const ALGORITHM = 'HS256';
const MAX_TOKENS_REMEMBERED = 5000;

const claimsSchema = z.object({ sub: z.uuid(), iat: z.number(), exp: z.number() });
type Claims = z.infer<typeof claimsSchema>;

/** A signature that was good once stays good, so a device's later requests skip that check. */
const goodTokensOf = builtOnce(
  (_settings: Settings) => new LRUCache<string, Claims>({ max: MAX_TOKENS_REMEMBERED }),
);

export function signClaims(settings: Settings, claims: Claims): Promise<string> {
  return sign(claims, settings.JWT_SECRET, ALGORITHM);
}

/** Null for a forged token. Whether it has expired or was signed out is for the caller to check. */
export async function claimsOf(settings: Settings, token: string): Promise<Claims | null> {
  const goodTokens = goodTokensOf(settings);
  const known = goodTokens.get(token);
  if (known) return known;

  const checks = { alg: ALGORITHM, exp: false, iat: false } as const;
  const payload = await verify(token, settings.JWT_SECRET, checks).catch(() => null);
  const { data: claims } = claimsSchema.safeParse(payload);
  if (!claims) return null;

  goodTokens.set(token, claims);
  return claims;
}
