import { accessProblem } from '@triplicate/domain/auth/access';
import { attachingSchema, type Attaching } from '@triplicate/domain/signatures/attached';
import { isClockOff } from '@triplicate/domain/signatures/signature';
import type { Change } from '@triplicate/domain/sync/protocol';
import { eq } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import { refusal } from '../http/refusals.ts';
import { checkUploadedBy } from '../media/links.ts';
import { mediaLinks } from '../media/tables.ts';
import type { Push } from '../sync/receiver.ts';
import { attachSignature } from './attach.ts';
import { signableOf } from './signables.ts';

interface IncomingSignature {
  attaching: Attaching;
  projectId: string;
}

function readSignature({ viewer }: Push, change: Change): IncomingSignature {
  const attaching = attachingSchema.parse(change.content);
  if (change.intent !== 'submit' || change.recordId !== attaching.id) {
    throw refusal(422, 'A signature can only be submitted, under its own id.');
  }

  const problem = accessProblem(viewer, attaching.kind, change.projectId);
  if (problem) throw refusal(403, problem);

  return { attaching, projectId: change.projectId };
}

export async function readSignatures(push: Push, changes: Change[]): Promise<IncomingSignature[]> {
  const incoming = changes.map((change) => readSignature(push, change));
  const pictureKeys = incoming.map(({ attaching }) => attaching.id);

  await checkUploadedBy(push.services.db, push.viewer, pictureKeys);
  return incoming;
}

/** Never a 409: the phone would take that as settled, and drop its only copy of the signature. */
export async function storeSignedInPerson(
  { viewer, sender }: Push,
  write: Write,
  { attaching, projectId }: IncomingSignature,
): Promise<void> {
  const signable = signableOf(attaching.kind);

  if ((await signable.projectIfSignable(write.tx, attaching.recordId)) !== projectId) {
    throw refusal(422, 'This record can’t take a signature now. Check its status with the office.');
  }
  if ((await write.tx.$count(mediaLinks, eq(mediaLinks.key, attaching.id))) > 0) {
    throw refusal(422, 'This signature is already on a record. Ask for a new one.');
  }

  const { title } = await signable.documentOf(write.tx, attaching.recordId);
  await attachSignature(write, attaching, {
    projectId,
    title,
    detail: `In person, with ${viewer.user.name}`,
    collectedBy: viewer.user.id,
    clockFlagged: isClockOff(sender),
  });
}
