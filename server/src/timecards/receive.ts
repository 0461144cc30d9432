import type { Flag } from '@triplicate/domain/history/flags';
import { editOf, serverTimeOf } from '@triplicate/domain/sync/conflicts';
import type { Change } from '@triplicate/domain/sync/protocol';
import { describeAttendance } from '@triplicate/domain/timecards/crew';
import { describeTotal, hoursOf } from '@triplicate/domain/timecards/hours';
import { hasStaleSignature, signatureKeysOf } from '@triplicate/domain/timecards/signing';
import { fillIn } from '@triplicate/domain/timecards/submission';
import {
  isEditable,
  timecardContentSchema,
  type Timecard,
} from '@triplicate/domain/timecards/timecard';
import { inArray } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import type { Database } from '../database/connect.ts';
import { incomingRow } from '../database/upsert.ts';
import { addHistory } from '../history/record.ts';
import { refusal } from '../http/refusals.ts';
import { checkUploadedBy } from '../media/links.ts';
import { arrivalFlags } from '../projects/queries.ts';
import { checkNoConflict, type Push } from '../sync/receiver.ts';
import { writeCrews } from './crews.ts';
import { eventOn } from './history.ts';
import { flagLongDays } from './long-days.ts';
import { withListedNames } from './names.ts';
import { timecards, type TimecardRow } from './tables.ts';

type SentCard = Pick<Timecard, 'id' | 'projectId' | 'date' | 'crew' | 'createdAt'> & {
  change: Change;
};
type AcceptedCard = Omit<TimecardRow, 'stamp'> & Pick<Timecard, 'crew'>;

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

function checkAgainstStored(push: Push, change: Change, stored: TimecardRow): void {
  // A rejected card can be corrected, but only the office can take it away.
  const editable =
    change.intent === 'delete' ? stored.status === 'draft' : isEditable(stored.status);

  checkNoConflict(push, change, { ...stored, editable });
}

type Standing = Pick<TimecardRow, 'round' | 'reason' | 'flags' | 'submittedAt'>;
const NEVER_SUBMITTED: Standing = { round: 0, reason: null, flags: [], submittedAt: null };

/** A submit starts a new round. A save leaves the card standing where it was. */
function accept(
  { viewer, sender }: Push,
  { change, ...sent }: SentCard,
  { round, reason, flags, submittedAt }: Standing,
  flagsOnArrival: Flag[],
): AcceptedCard {
  const edit = editOf(change, sender);
  const standing =
    change.intent === 'submit'
      ? { round: round + 1, reason: null, flags: flagsOnArrival, submittedAt: edit.updatedAt }
      : { round, reason, flags, submittedAt };

  return {
    ...sent,
    ...fillIn(sent, change.intent, round),
    ...hoursOf(sent.crew),
    ...standing,
    ...edit,
    companyId: viewer.company.id,
    createdBy: viewer.user.id,
    authorName: viewer.user.name,
    createdAt: serverTimeOf(sent.createdAt, sender),
    deleted: change.intent === 'delete',
  };
}

async function acceptAll(push: Push, tx: Database, sent: SentCard[], storedCards: TimecardRow[]) {
  const accepted: AcceptedCard[] = [];

  for (const [projectId, ofProject] of Map.groupBy(sent, (card) => card.projectId)) {
    const flags = await arrivalFlags(tx, projectId);

    for (const card of ofProject) {
      const stored = storedCards.find(({ id }) => id === card.id);
      if (stored) checkAgainstStored(push, card.change, stored);
      accepted.push(accept(push, card, stored ?? NEVER_SUBMITTED, flags));
    }
  }

  return accepted;
}

function submissionEvent(card: AcceptedCard) {
  return {
    ...eventOn(card),
    actorName: card.authorName,
    action: card.round === 1 ? 'submitted' : 'resubmitted',
    detail: `${describeAttendance(card.crew)} · ${describeTotal(card)}`,
  };
}

export async function storeTimecards(push: Push, write: Write, sent: SentCard[]): Promise<void> {
  const { tx, stamp } = write;
  const ids = sent.map((card) => card.id);
  const stored = await tx.select().from(timecards).where(inArray(timecards.id, ids));
  const cards = await acceptAll(push, tx, sent, stored);

  await tx
    .insert(timecards)
    .values(cards.map(({ crew, ...row }) => ({ ...row, stamp })))
    .onConflictDoUpdate({ target: timecards.id, set: incomingRow(timecards) });
  await writeCrews(push, write, cards);

  // A correction may have moved a card, so the date that it left is looked at too.
  const counted = [...stored, ...cards].filter((card) => card.status !== 'draft');
  await flagLongDays(
    write,
    counted.map((card) => card.date),
  );

  const submitted = cards.filter((card) => card.status === 'submitted');
  await addHistory(write, submitted.map(submissionEvent));
}
