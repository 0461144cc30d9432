import { approversOf } from '@triplicate/domain/approvals/approvers';
import { mediaKeysOf, startingAnswers, type Answers } from '@triplicate/domain/forms/answers';
import {
  formContentSchema,
  formTitle,
  NEVER_SUBMITTED,
  withRework,
  type Form,
} from '@triplicate/domain/forms/form';
import { routingOf, routingSchema, type Routing } from '@triplicate/domain/forms/routing';
import { fillIn, isRework } from '@triplicate/domain/forms/submission';
import type { Intent } from '@triplicate/domain/sync/protocol';
import type { Template } from '@triplicate/domain/templates/template';
import { localDateOf } from '@triplicate/domain/values/dates';
import { eq } from 'drizzle-orm';
import { approverChoices } from '@/lib/approvals/approvers';
import type { Account } from '@/lib/auth/account';
import { recordChange } from '@/lib/sync/outbox';
import { readViewer } from '@/lib/sync/state';
import { findTemplate } from '@/lib/templates/queries';
import { storeForms } from './store';
import { forms } from './tables';

export function changeTo(form: Form, intent: Intent) {
  const content = formContentSchema.parse(withRework(form));

  return {
    kind: 'form' as const,
    recordId: form.id,
    projectId: form.projectId,
    title: formTitle(form),
    intent,
    content,
    mediaKeys: mediaKeysOf(content.values),
  };
}

function write(account: Account, form: Form, intent: 'save' | 'submit'): Form {
  recordChange(account, changeTo(form, intent), (tx) => storeForms(tx, [form]));
  return form;
}

function templateOf({ db }: Account, form: Form): Template {
  const template = findTemplate(db, form.templateId, form.templateVersion);
  if (!template) throw new Error('The form’s template is missing');
  return template;
}

export function startForm(account: Account, projectId: string, template: Template): Form {
  const { user } = readViewer(account.db);
  const now = account.device.now();

  const form = {
    ...NEVER_SUBMITTED,
    ...routingSchema.parse({}),
    ...fillIn(template, startingAnswers(template.fields, localDateOf(now)), 'save'),
    id: account.device.newId(),
    projectId,
    templateId: template.id,
    templateVersion: template.version,
    createdBy: user.id,
    authorName: user.name,
    createdAt: now.toISOString(),
  };
  return write(account, form, 'save');
}

export function saveForm(
  account: Account,
  form: Form,
  values: Answers,
  routing: Routing = routingOf(withRework(form)),
): Form {
  if (isRework(form, 'save')) {
    // The status is set again because a resubmit that the server refused has changed it here.
    return write(account, { ...form, status: 'rejected', rework: { ...routing, values } }, 'save');
  }

  const filledIn = fillIn(templateOf(account, form), values, 'save');
  return write(account, { ...form, ...routing, ...filledIn, submittedAt: null }, 'save');
}

export function submitForm(
  account: Account,
  form: Form,
  values: Answers,
  routing: Routing = routingOf(withRework(form)),
): Form {
  const routed = { ...form, ...routing };
  const { defaultIds, possible } = approverChoices(account.db, form);
  const approvers = approversOf(routed, defaultIds, possible);

  const submitted = {
    ...routed,
    ...fillIn(templateOf(account, form), values, 'submit', approvers.length),
    submittedAt: account.device.now().toISOString(),
    rejectReason: null,
    rework: null,
  };
  return write(account, submitted, 'submit');
}

/** The server is told too, so that the draft leaves the author's other devices. */
export function deleteForm(account: Account, form: Form): void {
  recordChange(account, changeTo({ ...form, values: {} }, 'delete'), (tx) => {
    tx.delete(forms).where(eq(forms.id, form.id)).run();
  });
}
