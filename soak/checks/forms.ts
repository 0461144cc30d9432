import assert from 'node:assert/strict';
import { approvalSchema, type Decision } from '@triplicate/domain/approvals/approval';
import { formSchema, type Form } from '@triplicate/domain/forms/form';
import { projectSchema } from '@triplicate/domain/projects/project';
import { mails } from '@triplicate/server/mail/tables';
import { and, eq } from 'drizzle-orm';
import type { World } from '../world.ts';
import type { OfficeView } from './totals.ts';

function statusAfter(round: Decision[]): Form['status'] {
  if (round.length === 0) return 'submitted';
  if (round.every((decision) => decision === 'approved')) return 'approved';
  return round.includes('rejected') ? 'rejected' : 'in_approval';
}

/** Someone whom the office moved may or may not have been on the team just then. */
function checkRecipients(world: World, form: Form, teamIds: string[], recipients: string[]): void {
  assert(new Set(recipients).size === recipients.length, `“${form.summary}” emailed someone twice`);

  const movedEmails = [...world.moved].map(({ email }) => email);
  const ofUnmoved = (emails: string[]) =>
    emails.filter((email) => !movedEmails.includes(email)).sort();
  const team = world.people.filter(({ id }) => teamIds.includes(id)).map(({ email }) => email);

  assert.deepEqual(ofUnmoved(recipients), ofUnmoved([...team, ...form.copyEmails]));
}

/** A form's status follows from its approvals, and its completion queued one email a recipient. */
export async function checkForms(world: World, { recordsOf }: OfficeView): Promise<void> {
  const forms = formSchema.array().parse(recordsOf('form'));
  const approvals = approvalSchema.array().parse(recordsOf('approval'));
  const projects = projectSchema.array().parse(recordsOf('project'));
  const queued = await world.services.db
    .select()
    .from(mails)
    .where(and(eq(mails.companyId, world.company.id), eq(mails.topic, 'formCompleted')));

  for (const form of forms) {
    const round = approvals.filter((one) => one.formId === form.id && one.round === form.round);
    const status = statusAfter(round.map(({ decision }) => decision));
    assert(
      [status, 'void'].includes(form.status),
      `“${form.summary}” is ${form.status}, not ${status}`,
    );

    const recipients = queued
      .filter((mail) => mail.recordId === form.id)
      .map((mail) => mail.recipient);
    const teamIds = projects.find(({ id }) => id === form.projectId)?.teamIds ?? [];
    const completed = status === 'submitted' || status === 'approved';

    if (completed) checkRecipients(world, form, teamIds, recipients);
    else assert(recipients.length === 0, `“${form.summary}” was emailed before it was complete`);
  }
}
