import { describeHours } from '@triplicate/domain/timecards/hours';
import { timecardTitle } from '@triplicate/domain/timecards/timecard';
import { eq } from 'drizzle-orm';
import { getCompany } from '../company/queries.ts';
import { recordIdOf, type Composer } from '../mail/letter.ts';
import { getProject } from '../projects/queries.ts';
import { timecards } from './tables.ts';

const timecardRejected: Composer = async ({ db }, mail) => {
  const [card] = await db
    .select()
    .from(timecards)
    .where(eq(timecards.id, recordIdOf(mail)));
  if (card?.status !== 'rejected') return null;

  const project = await getProject(db, card.projectId);
  const company = await getCompany(db, card.companyId);
  const heading = `${timecardTitle(card)} was rejected`;

  return {
    subject: `${heading} · ${project.name}`,
    sender: company.name,
    heading,
    paragraphs: [
      'These hours can’t go to payroll yet. Open the timecard in Triplicate on your phone, correct it and submit it again.',
    ],
    facts: [
      { label: 'Reason', value: card.reason ?? '' },
      { label: 'Project', value: `${project.name} (${project.number})` },
      { label: 'Hours', value: describeHours(card) },
    ],
  };
};

export const timecardMail = { timecardRejected };
