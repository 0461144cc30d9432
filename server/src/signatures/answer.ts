import type { DecliningAnswer, SigningAnswer } from '@triplicate/domain/signatures/link-inputs';
import { snapshotOf } from '@triplicate/domain/signatures/signature';
import { writeToCompany } from '../company/write.ts';
import { addHistory } from '../history/record.ts';
import { refusal } from '../http/refusals.ts';
import { storeUpload } from '../media/upload.ts';
import type { Services } from '../services.ts';
import { attachSignature } from './attach.ts';
import { checkHasInk } from './ink.ts';
import { closeRequest } from './links.ts';
import { signableOf } from './signables.ts';
import { getOpenRequest } from './tokens.ts';

// Each answer reads its link again under the company's lock, so that only one can use it up.

export async function signByLink(
  services: Services,
  token: string,
  { name, ink }: SigningAnswer,
): Promise<void> {
  const { companyId } = await getOpenRequest(services.db, token, services.now());

  const bytes = Buffer.from(ink, 'base64');
  await checkHasInk(bytes);
  const id = await storeUpload(services, { companyId, uploadedBy: null, bytes });

  await writeToCompany(services, companyId, async (write) => {
    const { tx, now } = write;
    const { kind, recordId, projectId, title, recipient } = await getOpenRequest(tx, token, now);
    const snapshot = snapshotOf(await signableOf(kind).documentOf(tx, recordId));
    const signedAt = now.toISOString();
    const detail = `By the link sent to ${recipient}`;

    await attachSignature(
      write,
      { id, kind, recordId, signerName: name, signerRole: 'client', signedAt, snapshot },
      { projectId, title, detail, collectedBy: null, clockFlagged: false },
    );
  });
}

export async function declineByLink(
  services: Services,
  token: string,
  answer: DecliningAnswer,
): Promise<void> {
  const { companyId, kind } = await getOpenRequest(services.db, token, services.now());

  const { onDeclined } = signableOf(kind);
  if (!onDeclined) throw refusal(422, 'This can’t be declined here. Contact whoever sent it.');

  await writeToCompany(services, companyId, async (write) => {
    const { recordId, projectId, title } = await getOpenRequest(write.tx, token, write.now);
    const record = { kind, recordId, projectId, title };

    await closeRequest(write, recordId, 'declined');
    await addHistory(write, [
      { ...record, actorName: answer.name, action: 'declined', detail: answer.reason },
    ]);
    await onDeclined(write, recordId, answer);
  });
}
