import { createHmac, randomInt } from 'node:crypto';
import {
  CODE_DIGITS,
  CODE_MINUTES,
  WRONG_CODE,
  type SignIn,
} from '@triplicate/domain/auth/sign-in';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import { refusal } from '../http/refusals.ts';
import { queueMail } from '../mail/queue.ts';
import type { Services } from '../services.ts';
import { refundTry, spendTry } from './rate-limits.ts';
import { signInCodes } from './tables.ts';

function hashOf({ settings }: Services, { email, code }: SignIn): string {
  return createHmac('sha256', settings.JWT_SECRET).update(`${email} ${code}`).digest('hex');
}

export async function requestCode(services: Services, email: string): Promise<void> {
  await spendTry(services, 'codesPerAddress', email);

  await services.db.transaction((tx) =>
    queueMail({ tx, companyId: null, now: services.now() }, [
      { topic: 'signInCode', recipient: email },
    ]),
  );
}

/** Makes the address's code, replacing any earlier one. Only its keyed hash is kept. */
export async function issueCode(services: Services, email: string): Promise<string> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const issued = {
    hash: hashOf(services, { email, code }),
    expiresAt: addMinutes(services.now(), CODE_MINUTES),
  };

  await services.db
    .insert(signInCodes)
    .values({ email, ...issued })
    .onConflictDoUpdate({ target: signInCodes.email, set: issued });

  return code;
}

export async function redeemCode(services: Services, signIn: SignIn): Promise<void> {
  // Counted before the check, so that guesses sent at once can't slip under the cap.
  await spendTry(services, 'wrongCodesPerAddress', signIn.email);

  const [used] = await services.db
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.email, signIn.email),
        eq(signInCodes.hash, hashOf(services, signIn)),
        gt(signInCodes.expiresAt, services.now()),
      ),
    )
    .returning();
  if (!used) throw refusal(401, WRONG_CODE);

  await refundTry(services, 'wrongCodesPerAddress', signIn.email);
}
