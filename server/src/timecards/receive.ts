import type { Change } from '@triplicate/domain/sync/protocol';
import { hasStaleSignature, signatureKeysOf } from '@triplicate/domain/timecards/signing';
import { timecardContentSchema, type Timecard } from '@triplicate/domain/timecards/timecard';
import { refusal } from '../http/refusals.ts';
import { checkUploadedBy } from '../media/links.ts';
import type { Push } from '../sync/receiver.ts';
import { withListedNames } from './names.ts';

export type SentCard = Pick<Timecard, 'id' | 'projectId' | 'date' | 'crew' | 'createdAt'> & {
  change: Change;
  round?: number;
};

function checkSignatures(card: SentCard): void {
  const changed = card.crew.find((worker) => hasStaleSignature(card, worker));
  if (changed) {
    throw refusal(422, `${changed.employeeName} signed for other hours. Ask them to sign again.`);
  }

  const keys = signatureKeysOf(card.crew);
  if (new Set(keys).size < keys.length) throw refusal(422, 'Each employee signs for themselves.');
}

export async function readTimecards(push: Push, changes: Change[]): Promise<SentCard[]> {
  const { services, viewer } = push;
  const sent = changes.map((change) => ({
    ...timecardContentSchema.parse(change.content),
    id: change.recordId,
    projectId: change.projectId,
    change,
  }));

  sent.forEach(checkSignatures);
  await checkUploadedBy(services.db, viewer, signatureKeysOf(sent.flatMap((card) => card.crew)));
  return withListedNames(services.db, viewer.company.id, sent);
}
