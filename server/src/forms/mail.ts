import { latestRound } from '@triplicate/domain/approvals/approval';
import { isComplete } from '@triplicate/domain/forms/form';
import { eq } from 'drizzle-orm';
import { listOfNames } from '../approvals/names.ts';
import { approvalsOf } from '../approvals/queries.ts';
import { rosterOf } from '../approvals/roster.ts';
import { users } from '../company/tables.ts';
import type { Database } from '../database/connect.ts';
import { pdfAttachment } from '../documents/pdf.ts';
import { recordIdOf, type Composer } from '../mail/letter.ts';
import { authorEmailOf } from '../mail/origin.ts';
import { formButton, letterAbout } from './letter.ts';
import { printForm } from './print.ts';
import { getFormDetail, type FormDetail } from './queries.ts';
import { forms } from './tables.ts';

async function howItWasCompleted(db: Database, { form }: FormDetail): Promise<string> {
  if (form.status !== 'approved') return `${form.authorName} submitted this form.`;

  const round = latestRound(form, await approvalsOf(db, form.id));
  const approvers = listOfNames(round.map(({ approverName }) => approverName));
  return `${form.authorName} submitted this form, and ${approvers} approved it.`;
}

/** A colleague who lost the project while the email waited, and whom the form doesn't copy. */
async function hasLostAccess(db: Database, { form, project, company }: FormDetail, email: string) {
  if (form.copyEmails.includes(email) || project.clientEmail === email) return false;

  const [user] = await db.select().from(users).where(eq(users.email, email));
  if (user?.companyId !== company.id) return false;

  return !user.active || !form.copyUserIds.includes(user.id);
}

/** A link for those who can open the form, and the PDF for those who can't. */
const formCompleted: Composer = async (services, mail) => {
  const { db, settings } = services;
  const detail = await getFormDetail(db, recordIdOf(mail));
  if (!isComplete(detail.form.status)) return null;

  const letter = letterAbout(detail, 'is complete');
  const story = await howItWasCompleted(db, detail);

  const roster = await rosterOf(db, detail.company.id, detail.project.id);
  if (roster.everyone.some(({ email }) => email === mail.recipient)) {
    return { ...letter, paragraphs: [story], button: formButton(settings, detail) };
  }
  if (await hasLostAccess(db, detail, mail.recipient)) return null;

  return {
    ...letter,
    replyTo: await authorEmailOf(db, forms, detail.form.id),
    paragraphs: [`${story} Your copy is attached as a PDF.`],
    attachments: [await pdfAttachment(services, await printForm(db, detail))],
  };
};

const formVoided: Composer = async ({ db, settings }, mail) => {
  const detail = await getFormDetail(db, recordIdOf(mail));

  return {
    ...letterAbout(detail, 'was voided'),
    paragraphs: [
      `The office gave this reason:\n“${detail.form.voidReason}”`,
      'The form stays on record, marked as void.',
    ],
    button: formButton(settings, detail),
  };
};

const rfiAnswered: Composer = async ({ db, settings }, mail) => {
  const detail = await getFormDetail(db, recordIdOf(mail));
  const { rfiAnswer, status } = detail.form;
  if (!rfiAnswer || !isComplete(status)) return null;

  return {
    ...letterAbout(detail, 'was answered'),
    paragraphs: [`${rfiAnswer.answeredBy} answered:\n“${rfiAnswer.text}”`],
    button: formButton(settings, detail, 'Open the RFI'),
  };
};

export const formMail = { formCompleted, formVoided, rfiAnswered };
