import { formTitle } from '@triplicate/domain/forms/form';
import type { NewMail } from '../mail/queue.ts';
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
