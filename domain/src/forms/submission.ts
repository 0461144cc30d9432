import type { Intent } from '../sync/protocol.ts';
import type { Template } from '../templates/template.ts';
import { completeAnswersSchema, summaryOf, type Answers } from './answers.ts';
import type { Form } from './form.ts';

type FilledIn = Pick<Form, 'name' | 'category' | 'values' | 'summary' | 'status'>;

/** What a form becomes when its author saves or submits it. Throws if a submit is incomplete. */
export function fillIn(template: Template, answers: Answers, intent: Intent): FilledIn {
  const submitting = intent === 'submit';
  const values = submitting ? completeAnswersSchema(template.fields).parse(answers) : answers;

  return {
    name: template.name,
    category: template.category,
    values,
    summary: summaryOf(template.fields, values),
    status: submitting ? 'submitted' : 'draft',
  };
}
