import { mediaKeysOf } from '@triplicate/domain/forms/answers';
import { formContentSchema, isEditable, type FormContent } from '@triplicate/domain/forms/form';
import { fillIn } from '@triplicate/domain/forms/submission';
import { editOf, serverTimeOf } from '@triplicate/domain/sync/conflicts';
import type { Change } from '@triplicate/domain/sync/protocol';
import type { Template } from '@triplicate/domain/templates/template';
import { inArray } from 'drizzle-orm';
import { takeNumbers, type Write } from '../company/write.ts';
import { incomingRow } from '../database/upsert.ts';
import { refusal } from '../http/refusals.ts';
import { checkUploadedBy, linkMedia } from '../media/links.ts';
import { arrivalFlags } from '../projects/queries.ts';
import { checkNoConflict, type Push } from '../sync/receiver.ts';
import { findTemplates } from '../templates/queries.ts';
import { announceSubmitted } from './announce.ts';
import { forms, type FormRow } from './tables.ts';

interface IncomingForm {
  change: Change;
  row: Omit<FormRow, 'number' | 'flags' | 'stamp'>;
}

function readForm(
  { viewer, sender }: Push,
  change: Change,
  content: FormContent,
  templates: Template[],
): IncomingForm {
  const template = templates.find(
    ({ id, version }) => id === content.templateId && version === content.templateVersion,
  );
  if (!template) throw refusal(422, 'This form’s template doesn’t exist.');

  const edit = editOf(change, sender);
  const row = {
    ...content,
    ...fillIn(template, content.values, change.intent),
    ...edit,
    id: change.recordId,
    companyId: viewer.company.id,
    projectId: change.projectId,
    createdBy: viewer.user.id,
    authorName: viewer.user.name,
    createdAt: serverTimeOf(content.createdAt, sender),
    submittedAt: change.intent === 'submit' ? edit.updatedAt : null,
    deleted: change.intent === 'delete',
  };

  return { change, row };
}

export async function readForms(push: Push, changes: Change[]): Promise<IncomingForm[]> {
  const {
    services: { db },
    viewer,
  } = push;

  const parsed = changes.map((change) => ({
    change,
    content: formContentSchema.parse(change.content),
  }));
  const templates = await findTemplates(
    db,
    viewer.company.id,
    parsed.map(({ content }) => content.templateId),
  );
  const incoming = parsed.map(({ change, content }) => readForm(push, change, content, templates));

  await checkUploadedBy(
    db,
    viewer,
    incoming.flatMap(({ row }) => mediaKeysOf(row.values)),
  );
  return incoming;
}

async function checkAgainstStored(push: Push, { tx }: Write, incoming: IncomingForm[]) {
  const storedForms = await tx
    .select()
    .from(forms)
    .where(
      inArray(
        forms.id,
        incoming.map(({ row }) => row.id),
      ),
    );

  for (const { change } of incoming) {
    const stored = storedForms.find((form) => form.id === change.recordId);
    if (stored) checkNoConflict(push, change, { ...stored, editable: isEditable(stored.status) });
  }
}

async function writeRows(write: Write, rows: Omit<FormRow, 'stamp'>[]) {
  await write.tx
    .insert(forms)
    .values(rows.map((row) => ({ ...row, stamp: write.stamp })))
    .onConflictDoUpdate({ target: forms.id, set: incomingRow(forms) });

  await linkMedia(
    write,
    rows.map(({ id, projectId, status, values }) => ({
      kind: 'form',
      recordId: id,
      projectId,
      draft: status === 'draft',
      keys: mediaKeysOf(values),
    })),
  );
}

async function storeSubmitted(write: Write, projectId: string, submitted: IncomingForm[]) {
  const flags = await arrivalFlags(write.tx, projectId);
  const firstNumber = await takeNumbers(write, `forms of ${projectId}`, submitted.length);
  const rows = submitted.map(({ row }, index) => ({ ...row, flags, number: firstNumber + index }));

  await writeRows(write, rows);
  await announceSubmitted(write, projectId, rows);
}

export async function storeForms(
  push: Push,
  write: Write,
  incoming: IncomingForm[],
): Promise<void> {
  await checkAgainstStored(push, write, incoming);

  const drafts = incoming.filter(({ change }) => change.intent !== 'submit');
  if (drafts.length > 0) {
    await writeRows(
      write,
      drafts.map(({ row }) => ({ ...row, flags: [], number: null })),
    );
  }

  const submitted = incoming.filter(({ change }) => change.intent === 'submit');
  for (const [projectId, ofProject] of Map.groupBy(submitted, ({ row }) => row.projectId)) {
    await storeSubmitted(write, projectId, ofProject);
  }
}
