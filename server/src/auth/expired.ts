import { subDays } from 'date-fns/subDays';
import { and, isNull, lt } from 'drizzle-orm';
import { mails } from '../mail/tables.ts';
import type { Services } from '../services.ts';
import { rateLimits, sessions, signInCodes } from './tables.ts';

/** Anyone can start a sign-in, so nothing that one leaves behind is kept for good. */
export async function forgetExpiredSignIns({ db, now }: Services): Promise<void> {
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now()));
  await db.delete(sessions).where(lt(sessions.expiresAt, now()));
  await db.delete(rateLimits).where(lt(rateLimits.expire, now().getTime()));
  await db.delete(mails).where(and(isNull(mails.companyId), lt(mails.queuedAt, subDays(now(), 1))));
}
