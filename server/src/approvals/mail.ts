import { rejecterOf } from '@triplicate/domain/approvals/approval';
import { and, eq } from 'drizzle-orm';
import { users } from '../company/tables.ts';
import type { Database } from '../database/connect.ts';
import { formButton, letterAbout } from '../forms/letter.ts';
import { getFormDetail } from '../forms/queries.ts';
import { recordIdOf, type Composer } from '../mail/letter.ts';
import { approvalsOf } from './queries.ts';
import { approvals } from './tables.ts';

async function isWaitingOn(db: Database, formId: string, email: string): Promise<boolean> {
  const waiting = await db
    .select({ id: approvals.id })
    .from(approvals)
    .innerJoin(users, eq(users.id, approvals.approverId))
    .where(
      and(eq(approvals.formId, formId), eq(approvals.decision, 'pending'), eq(users.email, email)),
    );

  return waiting.length > 0;
}

const approvalRequested: Composer = async ({ db, settings }, mail) => {
  if (!(await isWaitingOn(db, recordIdOf(mail), mail.recipient))) return null;

  const detail = await getFormDetail(db, recordIdOf(mail));
  const { authorName, round } = detail.form;
  const submitted = round > 1 ? 'edited and resubmitted' : 'submitted';

  return {
    ...letterAbout(detail, 'needs your approval'),
    paragraphs: [
      `${authorName} ${submitted} this form. Approve or reject it on the web, or under Approvals in the phone app.`,
    ],
    button: formButton(settings, detail, 'Review the form'),
  };
};

const formRejected: Composer = async ({ db, settings }, mail) => {
  const detail = await getFormDetail(db, recordIdOf(mail));
  const { form } = detail;
  if (form.status !== 'rejected') return null;

  const rejecter = rejecterOf(form, await approvalsOf(db, form.id));
  return {
    ...letterAbout(detail, 'was rejected'),
    paragraphs: [
      `${rejecter} gave this reason:\n“${form.rejectReason}”`,
      'Open the form in the phone app to edit and resubmit it. It keeps its number.',
    ],
    button: formButton(settings, detail),
  };
};

export const approvalMail = { approvalRequested, formRejected };
