import { accessProblem } from '@triplicate/domain/auth/access';
import { signedInPersonSchema, type Attaching } from '@triplicate/domain/signatures/attached';
import { isClockOff } from '@triplicate/domain/signatures/signature';
import type { Change } from '@triplicate/domain/sync/protocol';
import { and, eq } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import { refusal } from '../http/refusals.ts';
import { checkUploadedBy } from '../media/links.ts';
import { mediaLinks } from '../media/tables.ts';
import type { Push } from '../sync/receiver.ts';
import { acceptedChanges } from '../sync/tables.ts';
import { attachSignature } from './attach.ts';
import { signableOf } from './signables.ts';

interface IncomingSignature {
  attaching: Attaching;
  projectId: string;
  submitId: string | undefined;
}

function readSignature({ viewer }: Push, change: Change): IncomingSignature {
  const { submitId, ...attaching } = signedInPersonSchema.parse(change.content);
  if (change.intent !== 'submit' || change.recordId !== attaching.id) {
    throw refusal(422, 'A signature can only be submitted, under its own id.');
  }

  const problem = accessProblem(viewer, attaching.kind, change.projectId);
  if (problem) throw refusal(403, problem);

  return { attaching, projectId: change.projectId, submitId };
}

export async function readSignatures(push: Push, changes: Change[]): Promise<IncomingSignature[]> {
  const incoming = changes.map((change) => readSignature(push, change));
  const pictureKeys = incoming.map(({ attaching }) => attaching.id);

  await checkUploadedBy(push.services.db, push.viewer, pictureKeys);
  return incoming;
}

async function checkSubmitWasTaken({ tx }: Write, userId: string, submitId: string): Promise<void> {
  const thatSubmit = and(
    eq(acceptedChanges.userId, userId),
    eq(acceptedChanges.changeId, submitId),
  );

  if ((await tx.$count(acceptedChanges, thatSubmit)) === 0) {
    throw refusal(
      422,
      'This record changed after it was signed. Discard the signature and ask for a new one.',
    );
  }
}

/** Never a 409: the phone would take that as settled, and drop its only copy of the signature. */
export async function storeSignedInPerson(
  { viewer, sender }: Push,
  write: Write,
  { attaching, projectId, submitId }: IncomingSignature,
): Promise<void> {
  const signable = signableOf(attaching.kind);

  if ((await signable.projectIfSignable(write.tx, attaching.recordId)) !== projectId) {
    throw refusal(422, 'This record can’t take a signature now. Check its status with the office.');
  }
  if ((await write.tx.$count(mediaLinks, eq(mediaLinks.key, attaching.id))) > 0) {
    throw refusal(422, 'This signature is already on a record. Ask for a new one.');
  }
  if (submitId) await checkSubmitWasTaken(write, viewer.user.id, submitId);

  const { title } = await signable.documentOf(write.tx, attaching.recordId);
  await attachSignature(write, attaching, {
    projectId,
    title,
    detail: `In person, with ${viewer.user.name}`,
    collectedBy: viewer.user.id,
    clockFlagged: isClockOff(sender),
  });
}
