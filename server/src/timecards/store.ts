import type { Flag } from '@triplicate/domain/history/flags';
import { editOf, serverTimeOf } from '@triplicate/domain/sync/conflicts';
import { describeAttendance } from '@triplicate/domain/timecards/crew';
import { describeTotal, hoursOf } from '@triplicate/domain/timecards/hours';
import { fillIn } from '@triplicate/domain/timecards/submission';
import { isEditable, type Timecard } from '@triplicate/domain/timecards/timecard';
import { eq, inArray } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import { incomingRow } from '../database/upsert.ts';
import { addHistory } from '../history/record.ts';
import { arrivalFlags } from '../projects/queries.ts';
import { checkNoConflict, type Push } from '../sync/receiver.ts';
import { writeCrews } from './crews.ts';
import { eventOn } from './history.ts';
import { flagLongDays } from './long-days.ts';
import type { SentCard } from './receive.ts';
import { timecards, type TimecardRow } from './tables.ts';

type AcceptedCard = Omit<TimecardRow, 'stamp'> & Pick<Timecard, 'crew'>;

function checkAgainstStored(push: Push, { change, round }: SentCard, stored: TimecardRow): void {
  // A rejected card can be corrected, but only the office can take it away.
  const editable =
    change.intent === 'delete' ? stored.status === 'draft' : isEditable(stored.status);
  const sawLatestRound = (round ?? stored.round) === stored.round;

  checkNoConflict(push, change, { ...stored, editable: editable && sawLatestRound });
}

function accept(
  { viewer, sender }: Push,
  { change, ...sent }: SentCard,
  round: number,
  flags: Flag[],
): AcceptedCard {
  const edit = editOf(change, sender);
  const submission =
    change.intent === 'submit'
      ? { round: round + 1, flags, submittedAt: edit.updatedAt }
      : { round, flags: [], submittedAt: null };

  return {
    ...sent,
    ...fillIn(sent, change.intent, round),
    ...hoursOf(sent.crew),
    ...submission,
    ...edit,
    reason: null,
    rework: null,
    companyId: viewer.company.id,
    createdBy: viewer.user.id,
    authorName: viewer.user.name,
    createdAt: serverTimeOf(sent.createdAt, sender),
    deleted: change.intent === 'delete',
  };
}

/** Until the resubmit, everyone else goes on seeing the card as it was rejected. */
async function storeRework({ sender }: Push, { tx, stamp }: Write, card: SentCard) {
  const { id, date, crew, change } = card;

  await tx
    .update(timecards)
    .set({ rework: { date, crew }, ...editOf(change, sender), stamp })
    .where(eq(timecards.id, id));
}

function submissionEvent(card: AcceptedCard) {
  return {
    ...eventOn(card),
    actorName: card.authorName,
    action: card.round === 1 ? 'submitted' : 'resubmitted',
    detail: `${describeAttendance(card.crew)} · ${describeTotal(card)}`,
  };
}

async function storeAccepted(push: Push, write: Write, cards: AcceptedCard[]) {
  if (cards.length === 0) return;

  await write.tx
    .insert(timecards)
    .values(cards.map(({ crew, ...row }) => ({ ...row, stamp: write.stamp })))
    .onConflictDoUpdate({ target: timecards.id, set: incomingRow(timecards) });
  await writeCrews(push, write, cards);

  const submitted = cards.filter((card) => card.status === 'submitted');
  await addHistory(write, submitted.map(submissionEvent));
}

export async function storeTimecards(push: Push, write: Write, sent: SentCard[]): Promise<void> {
  const ids = sent.map((card) => card.id);
  const storedCards = await write.tx.select().from(timecards).where(inArray(timecards.id, ids));
  const accepted: AcceptedCard[] = [];

  for (const [projectId, ofProject] of Map.groupBy(sent, (card) => card.projectId)) {
    const flags = await arrivalFlags(write.tx, projectId);

    for (const card of ofProject) {
      const stored = storedCards.find(({ id }) => id === card.id);
      if (stored) checkAgainstStored(push, card, stored);

      const isRework = stored?.status === 'rejected' && card.change.intent === 'save';
      if (isRework) await storeRework(push, write, card);
      else accepted.push(accept(push, card, stored?.round ?? 0, flags));
    }
  }
  await storeAccepted(push, write, accepted);

  // A correction may have moved a card, so the date that it left is looked at too.
  const counted = [...storedCards, ...accepted].filter((card) => card.status !== 'draft');
  const dates = counted.map((card) => card.date);
  await flagLongDays(write, dates);
}
