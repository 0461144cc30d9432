import { mediaKeysOf, startingAnswers, type Answers } from '@triplicate/domain/forms/answers';
import { formContentSchema, formTitle, type Form } from '@triplicate/domain/forms/form';
import { fillIn } from '@triplicate/domain/forms/submission';
import type { Intent } from '@triplicate/domain/sync/protocol';
import type { Template } from '@triplicate/domain/templates/template';
import { localDateOf } from '@triplicate/domain/values/dates';
import { eq } from 'drizzle-orm';
import type { Account } from '@/lib/auth/account';
import { recordChange } from '@/lib/sync/outbox';
import { readViewer } from '@/lib/sync/state';
import { upsert } from '@/lib/sync/upsert';
import { findTemplate } from '@/lib/templates/queries';
import { forms } from './tables';

export function changeTo(form: Form, intent: Intent) {
  return {
    kind: 'form' as const,
    recordId: form.id,
    projectId: form.projectId,
    title: formTitle(form),
    intent,
    content: formContentSchema.parse(form),
    mediaKeys: mediaKeysOf(form.values),
  };
}

function write(account: Account, form: Form, intent: 'save' | 'submit'): Form {
  const template = findTemplate(account.db, form.templateId, form.templateVersion);
  if (!template) throw new Error('The form’s template is missing');

  const written = { ...form, ...fillIn(template, form.values, intent) };
  recordChange(account, changeTo(written, intent), (tx) => upsert(tx, forms, [written]));
  return written;
}

export function startForm(account: Account, projectId: string, template: Template): Form {
  const { user } = readViewer(account.db);
  const now = account.device.now();

  const form = {
    ...fillIn(template, startingAnswers(template.fields, localDateOf(now)), 'save'),
    id: account.device.newId(),
    projectId,
    templateId: template.id,
    templateVersion: template.version,
    number: null,
    flags: [],
    createdBy: user.id,
    authorName: user.name,
    createdAt: now.toISOString(),
    submittedAt: null,
  };
  return write(account, form, 'save');
}

export function saveForm(account: Account, form: Form, values: Answers): Form {
  return write(account, { ...form, values, submittedAt: null }, 'save');
}

export function submitForm(account: Account, form: Form, values: Answers): Form {
  return write(
    account,
    { ...form, values, submittedAt: account.device.now().toISOString() },
    'submit',
  );
}

/** The server is told too, so that the draft leaves the author's other devices. */
export function deleteForm(account: Account, form: Form): void {
  recordChange(account, changeTo({ ...form, values: {} }, 'delete'), (tx) => {
    tx.delete(forms).where(eq(forms.id, form.id)).run();
  });
}
