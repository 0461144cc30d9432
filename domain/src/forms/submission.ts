import { formStatusAfter } from '../approvals/approval.ts';
import type { Intent } from '../sync/protocol.ts';
import type { Template } from '../templates/template.ts';
import { summaryOf, type Answers } from './answers.ts';
import { completenessSchema } from './complete-answers.ts';
import type { Form, FormEdits } from './form.ts';
import { routingOf } from './routing.ts';

type FilledIn = Pick<Form, 'name' | 'category' | 'values' | 'summary' | 'status'>;

/** What a form becomes when its author saves or submits it. Throws if a submit is incomplete. */
export function fillIn(
  template: Pick<Template, 'name' | 'category' | 'fields'>,
  answers: Answers,
  intent: Intent,
  approverCount = 0,
): FilledIn {
  const submitting = intent === 'submit';
  const values = submitting ? completenessSchema(template.fields).parse(answers) : answers;

  return {
    name: template.name,
    category: template.category,
    values,
    summary: summaryOf(template.fields, values),
    status: submitting ? formStatusAfter(Array(approverCount).fill('pending')) : 'draft',
  };
}

/** Saving a form that was once submitted leaves it as submitted, and keeps the edits beside it. */
export function isRework({ number }: Pick<Form, 'number'>, intent: Intent): boolean {
  return intent === 'save' && number !== null;
}

export function editsOf(form: FormEdits): FormEdits {
  return { ...routingOf(form), values: form.values };
}
