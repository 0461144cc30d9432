import type { RequestStatus } from '@triplicate/domain/signatures/request';
import { and, eq } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import { addHistory } from '../history/record.ts';
import { queueMail } from '../mail/queue.ts';
import { firstAttachedTo } from './queries.ts';
import { signableOf } from './signables.ts';
import { signatureRequests, type SignatureRequest } from './tables.ts';

interface Asking extends Pick<SignatureRequest, 'kind' | 'recordId' | 'projectId' | 'recipient'> {
  /** For the history. Without it, the app itself asked. */
  actorName?: string;
}

/** Ends the record's open request, if it has one, and with it all of its links. */
export async function closeRequest(
  { tx, companyId, stamp }: Write,
  recordId: string,
  status: Exclude<RequestStatus, 'open'>,
): Promise<SignatureRequest | undefined> {
  const [closed] = await tx
    .update(signatureRequests)
    .set({ status, stamp })
    .where(
      and(
        eq(signatureRequests.companyId, companyId),
        eq(signatureRequests.recordId, recordId),
        eq(signatureRequests.status, 'open'),
      ),
    )
    .returning();
  return closed;
}

export async function withdrawLinks(write: Write, recordId: string): Promise<void> {
  await closeRequest(write, recordId, 'withdrawn');
}

/**
 * Emails the client the stored record's PDF and a link to sign it, in place of any earlier link.
 * A client who has already signed it gets the signed PDF instead.
 */
export async function requestSignature(write: Write, asking: Asking): Promise<void> {
  const { tx, companyId, stamp, now } = write;
  const { kind, recordId, projectId, recipient, actorName = 'Triplicate' } = asking;

  if (await firstAttachedTo(tx, recordId)) {
    return queueMail(write, [{ topic: 'signedCopy', recipient, projectId, recordId }]);
  }

  const signable = signableOf(kind);
  const { title } = await signable.documentOf(tx, recordId);
  const record = { kind, recordId, projectId, title };

  await withdrawLinks(write, recordId);
  await tx
    .insert(signatureRequests)
    .values({ ...record, recipient, companyId, stamp, requestedAt: now });
  await addHistory(write, [
    { ...record, actorName, action: 'sent a link to sign', detail: `To ${recipient}` },
  ]);
  await queueMail(write, [{ topic: 'signingLink', recipient, projectId, recordId }]);
  await signable.onLinkSent?.(write, recordId, recipient);
}
