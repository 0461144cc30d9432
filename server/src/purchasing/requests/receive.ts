import { numbered, summarizeLines } from '@triplicate/domain/purchasing/lines';
import { requestContentSchema, type RequestContent } from '@triplicate/domain/purchasing/request';
import { serverTimeOf } from '@triplicate/domain/sync/conflicts';
import type { Change } from '@triplicate/domain/sync/protocol';
import { takeNumbers, type Write } from '../../company/write.ts';
import { mailOffice } from '../../mail/recipients.ts';
import { arrivalFlags } from '../../projects/queries.ts';
import type { Push, Receiver } from '../../sync/receiver.ts';
import { checkNotStored, checkSubmitted } from '../arrivals.ts';
import { checkMaterials } from '../materials.ts';
import { materialRequests, requestLines } from '../tables.ts';
import { addRequestHistory } from './history.ts';
import { findRequests } from './queries.ts';

async function storeRequest(
  { viewer, sender }: Push,
  write: Write,
  change: Change,
  { lines, ...content }: RequestContent,
) {
  const { tx, companyId, stamp } = write;
  const { recordId, projectId } = change;
  await checkMaterials(tx, companyId, { projectId, lines });

  const number = await takeNumbers(write, `material requests of ${projectId}`);
  await tx.insert(materialRequests).values({
    ...content,
    id: recordId,
    companyId,
    projectId,
    number,
    status: 'submitted',
    flags: await arrivalFlags(tx, projectId),
    createdBy: viewer.user.id,
    authorName: viewer.user.name,
    submittedAt: serverTimeOf(change.updatedAt, sender),
    stamp,
  });
  await tx
    .insert(requestLines)
    .values(numbered(lines).map((line) => ({ ...line, requestId: recordId })));

  const request = { id: recordId, projectId, number };
  await addRequestHistory(write, viewer, request, {
    action: 'submitted',
    detail: summarizeLines(lines),
  });
  await mailOffice(write, request, 'materialRequested');
}

export const requestReceiver: Receiver = {
  kind: 'materialRequest',

  async prepare(push, changes) {
    checkSubmitted(changes);
    const incoming = changes.map((change) => ({
      change,
      content: requestContentSchema.parse(change.content),
    }));

    return async (write) => {
      await checkNotStored(push, write, materialRequests, changes);
      for (const { change, content } of incoming) await storeRequest(push, write, change, content);
    };
  },

  copies: (db, viewer, ids) => findRequests(db, ids, viewer.user.projectIds),
};
