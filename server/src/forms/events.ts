import { formTitle } from '@triplicate/domain/forms/form';
import { rosterOf } from '../approvals/roster.ts';
import type { Write } from '../company/write.ts';
import { queueMail, type NewMail } from '../mail/queue.ts';
import type { Topic } from '../mail/topics.ts';
import type { FormRow } from './tables.ts';

/** A line of a form's history, for `addHistory`. */
export function eventOn(
  form: Pick<FormRow, 'id' | 'projectId' | 'name' | 'number'>,
  actorName: string,
  action: string,
  detail: string | null,
) {
  const { id: recordId, projectId } = form;
  return {
    kind: 'form' as const,
    recordId,
    projectId,
    title: formTitle(form),
    actorName,
    action,
    detail,
  };
}

export function mailAbout(
  form: Pick<FormRow, 'id' | 'projectId'>,
  topic: Topic,
  recipient: string,
): NewMail {
  return { topic, recipient, projectId: form.projectId, recordId: form.id };
}

/** An author who can no longer open the project is told nothing more of it. */
export async function mailAuthor(write: Write, form: FormRow, topic: Topic): Promise<void> {
  const roster = await rosterOf(write.tx, write.companyId, form.projectId);
  const author = roster.everyone.find(({ id }) => id === form.createdBy);

  if (author) await queueMail(write, [mailAbout(form, topic, author.email)]);
}
