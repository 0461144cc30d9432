import type { Attaching } from '@triplicate/domain/signatures/attached';
import type { Write } from '../company/write.ts';
import { addHistory } from '../history/record.ts';
import { queueMail } from '../mail/queue.ts';
import { linkMedia } from '../media/links.ts';
import { closeRequest } from './links.ts';
import { firstAttachedTo } from './queries.ts';
import { signableOf } from './signables.ts';
import { signatures, type SignatureRow } from './tables.ts';

interface Circumstances extends Pick<SignatureRow, 'projectId' | 'collectedBy' | 'clockFlagged'> {
  /** What the history says: the record's title, and how it was signed. */
  title: string;
  detail: string;
}

/** Adds a client's signature to a submitted record. Whoever was asked to sign gets the signed PDF. */
export async function attachSignature(
  write: Write,
  { kind, recordId, ...signature }: Attaching,
  { title, detail, projectId, ...witnessed }: Circumstances,
): Promise<void> {
  const { tx, companyId, stamp } = write;
  const record = { kind, recordId, projectId };

  // A phone with no signal can't know that the link was used meanwhile. Both signatures are kept.
  const signedBefore = await firstAttachedTo(tx, recordId);

  await tx.insert(signatures).values({
    ...signature,
    ...record,
    ...witnessed,
    signedAt: new Date(signature.signedAt),
    attached: true,
    companyId,
    stamp,
  });
  await linkMedia(write, [{ ...record, draft: false, keys: [signature.id] }]);
  await addHistory(write, [
    { ...record, actorName: signature.signerName, action: 'signed', title, detail },
  ]);

  const request = await closeRequest(write, recordId, 'signed');
  if (request) {
    const { recipient } = request;
    await queueMail(write, [{ topic: 'signedCopy', recipient, projectId, recordId }]);
  }

  if (!signedBefore) await signableOf(kind).onSigned?.(write, recordId, signature);
}
