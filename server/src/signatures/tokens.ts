import { createHash, randomBytes } from 'node:crypto';
import { LINK_DAYS, linkStateOf, type LinkState } from '@triplicate/domain/signatures/request';
import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import type { Database } from '../database/connect.ts';
import { refusal } from '../http/refusals.ts';
import { signableOf } from './signables.ts';
import { signatureRequests, signingLinks, type SignatureRequest } from './tables.ts';

const TOKEN_BYTES = 32;

const hashOf = (token: string) => createHash('sha256').update(token).digest('hex');

/** Only the token's hash is stored, so a copy of the database opens no link. */
export async function issueToken({ tx, now }: Write, requestId: string) {
  // Hex, because mail programs cut a link short at a trailing hyphen or underscore.
  const token = randomBytes(TOKEN_BYTES).toString('hex');
  const expiresAt = addHours(now, LINK_DAYS * 24);

  await tx.insert(signingLinks).values({ tokenHash: hashOf(token), requestId, expiresAt });
  return { token, expiresAt };
}

export async function getLink(
  db: Database,
  token: string,
  now: Date,
): Promise<{ request: SignatureRequest; state: LinkState }> {
  const [link] = await db
    .select({ request: signatureRequests, expiresAt: signingLinks.expiresAt })
    .from(signingLinks)
    .innerJoin(signatureRequests, eq(signatureRequests.id, signingLinks.requestId))
    .where(eq(signingLinks.tokenHash, hashOf(token)));
  if (!link) throw refusal(404, 'This link isn’t complete. Open it again from your email.');

  const { request, expiresAt } = link;
  const state = linkStateOf(request.status, expiresAt, now);
  if (state !== 'open') return { request, state };

  const stillSignable = await signableOf(request.kind).projectIfSignable(db, request.recordId);
  return { request, state: stillSignable ? 'open' : 'withdrawn' };
}

export async function getOpenRequest(
  db: Database,
  token: string,
  now: Date,
): Promise<SignatureRequest> {
  const { request, state } = await getLink(db, token, now);
  if (state !== 'open') throw refusal(410, 'This link no longer works.');
  return request;
}
