import type { Decision } from '@triplicate/domain/timecards/decisions';
import { describeHours } from '@triplicate/domain/timecards/hours';
import { timecardTitle } from '@triplicate/domain/timecards/timecard';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { recordIdOf, type Composer } from '../mail/letter.ts';
import { originOf } from '../mail/origin.ts';
import type { Mail } from '../mail/tables.ts';
import { headed, projectFact } from '../mail/wording.ts';
import { decisionActions } from './history.ts';
import { timecards } from './tables.ts';

/** Null if the card has moved on since that decision. */
async function letterOf(db: Database, mail: Mail, decision: Decision, advice: string) {
  const [card] = await db
    .select()
    .from(timecards)
    .where(eq(timecards.id, recordIdOf(mail)));
  if (card?.status !== decision) return null;

  const origin = await originOf(db, mail);

  return {
    ...headed(`${timecardTitle(card)} was ${decisionActions[decision]}`, origin),
    paragraphs: [advice],
    facts: [
      { label: 'Reason', value: card.reason ?? '' },
      projectFact(origin.project),
      { label: 'Hours', value: describeHours(card) },
    ],
  };
}

const timecardRejected: Composer = ({ db }, mail) =>
  letterOf(
    db,
    mail,
    'rejected',
    'These hours can’t go to payroll yet. Open the timecard in Triplicate on your phone, correct it and submit it again.',
  );

const timecardVoided: Composer = ({ db }, mail) =>
  letterOf(
    db,
    mail,
    'void',
    'These hours no longer count. If they were worked and are on no other timecard, enter a new one.',
  );

export const timecardMail = { timecardRejected, timecardVoided };
