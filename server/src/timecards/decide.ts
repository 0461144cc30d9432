import type { Viewer } from '@triplicate/domain/auth/access';
import {
  decisionProblem,
  type Decision,
  type Submission,
} from '@triplicate/domain/timecards/decisions';
import { and, inArray, ne } from 'drizzle-orm';
import { writeToCompany, type Write } from '../company/write.ts';
import { addHistory } from '../history/record.ts';
import { found, refusal } from '../http/refusals.ts';
import { mailAuthor } from '../mail/recipients.ts';
import type { Services } from '../services.ts';
import { decisionActions, eventOn } from './history.ts';
import { flagLongDays } from './long-days.ts';
import { timecards, type TimecardRow } from './tables.ts';

/** Decides all of the submissions or, if one has changed since the office saw it, none. */
async function decide(
  write: Write,
  { user }: Viewer,
  submissions: Submission[],
  { status, reason }: { status: Decision; reason: string | null },
): Promise<TimecardRow[]> {
  const { tx, stamp } = write;
  const ids = submissions.map((submission) => submission.id);
  const named = and(
    inArray(timecards.id, ids),
    inArray(timecards.projectId, user.projectIds),
    ne(timecards.status, 'draft'),
  );

  const cards = await tx.select().from(timecards).where(named);
  const cardsById = new Map(cards.map((card) => [card.id, card]));
  for (const { id, round } of submissions) {
    const problem = decisionProblem(found(cardsById.get(id), 'timecard'), status, round);
    if (problem) throw refusal(409, problem);
  }

  await tx.update(timecards).set({ status, reason, rework: null, stamp }).where(named);

  const event = { actorName: user.name, action: decisionActions[status], detail: reason };
  await addHistory(
    write,
    cards.map((card) => ({ ...eventOn(card), ...event })),
  );
  return cards;
}

export function approveTimecards(services: Services, viewer: Viewer, submissions: Submission[]) {
  return writeToCompany(services, viewer.company.id, async (write) => {
    await decide(write, viewer, submissions, { status: 'approved', reason: null });
  });
}

type WithReason = Submission & { reason: string };

export function rejectTimecard(
  services: Services,
  viewer: Viewer,
  { reason, ...submission }: WithReason,
) {
  return writeToCompany(services, viewer.company.id, async (write) => {
    const cards = await decide(write, viewer, [submission], { status: 'rejected', reason });

    for (const card of cards) await mailAuthor(write, card, 'timecardRejected');
  });
}

export function voidTimecard(
  services: Services,
  viewer: Viewer,
  { reason, ...submission }: WithReason,
) {
  return writeToCompany(services, viewer.company.id, async (write) => {
    const cards = await decide(write, viewer, [submission], { status: 'void', reason });

    for (const card of cards) {
      await flagLongDays(write, [card.date]);
      if (card.createdBy !== viewer.user.id) await mailAuthor(write, card, 'timecardVoided');
    }
  });
}
