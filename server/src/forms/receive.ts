import { approversOf } from '@triplicate/domain/approvals/approvers';
import type { Person } from '@triplicate/domain/company/person';
import { mediaKeysOf } from '@triplicate/domain/forms/answers';
import {
  formContentSchema,
  NEVER_SUBMITTED,
  type FormContent,
} from '@triplicate/domain/forms/form';
import { neededByOf } from '@triplicate/domain/forms/rfi';
import { fillIn } from '@triplicate/domain/forms/submission';
import { editOf, serverTimeOf } from '@triplicate/domain/sync/conflicts';
import type { Change } from '@triplicate/domain/sync/protocol';
import { and, eq, inArray } from 'drizzle-orm';
import { rosterOf, type Roster } from '../approvals/roster.ts';
import { users } from '../company/tables.ts';
import { refusal } from '../http/refusals.ts';
import { checkUploadedBy } from '../media/links.ts';
import { flagsOnArrival } from '../projects/queries.ts';
import type { Push } from '../sync/receiver.ts';
import { findVersion, type TemplateVersion } from '../templates/remembered.ts';
import { checkPicks } from './picks.ts';
import type { FormRow } from './tables.ts';

export type IncomingRow = Omit<FormRow, 'search' | 'stamp'>;

/** What is set later. A resubmit starts from these again, which clears a rejection's reason. */
const NOT_YET_SET = { ...NEVER_SUBMITTED, rfiAnsweredBy: null, rfiAnsweredAt: null };

interface SentForm {
  change: Change;
  content: FormContent;
  template: TemplateVersion;
}

/** A form with all that can be known before the lock is taken. */
export interface IncomingForm extends SentForm {
  push: Push;
  row: IncomingRow;
  approvers: Person[];
  team: Person[];
}

async function parseSent({ services, viewer }: Push, change: Change): Promise<SentForm> {
  const content = formContentSchema.parse(change.content);
  const { templateId: id, templateVersion: version } = content;

  const template = await findVersion(services.db, viewer.company.id, { id, version });
  if (!template) throw refusal(422, 'This form’s template doesn’t exist.');

  return { change, content, template };
}

function approversFor({ viewer }: Push, { change, content }: SentForm, roster: Roster): Person[] {
  if (change.intent !== 'submit') return [];

  const { approverIds, templateId } = content;
  if (!approverIds.every(roster.includes)) {
    throw refusal(
      422,
      'One of the approvers is not on this project. Edit the form, check its approvers and submit it again.',
    );
  }

  const form = { createdBy: viewer.user.id, approverIds };
  return approversOf(form, roster.defaultApproverIds(templateId), roster.everyone);
}

function readForm(push: Push, sent: SentForm, roster: Roster): IncomingForm {
  const { viewer, sender } = push;
  const { change, content, template } = sent;

  const approvers = approversFor(push, sent, roster);
  const filledIn = fillIn(template, content.values, change.intent, approvers.length);
  const edit = editOf(change, sender);

  const row = {
    ...content,
    ...NOT_YET_SET,
    ...filledIn,
    ...edit,
    id: change.recordId,
    companyId: viewer.company.id,
    projectId: change.projectId,
    flags: change.intent === 'submit' ? flagsOnArrival(roster.projectStatus) : [],
    rfiNeededBy: neededByOf(template, filledIn.values),
    createdBy: viewer.user.id,
    authorName: viewer.user.name,
    createdAt: serverTimeOf(content.createdAt, sender),
    submittedAt: change.intent === 'submit' ? edit.updatedAt : null,
    deleted: change.intent === 'delete',
  };

  return { ...sent, push, row, approvers, team: roster.team };
}

async function checkAreColleagues({ services, viewer }: Push, userIds: string[]): Promise<void> {
  const distinct = [...new Set(userIds)];
  if (distinct.length === 0) return;

  const known = await services.db.$count(
    users,
    and(inArray(users.id, distinct), eq(users.companyId, viewer.company.id)),
  );
  if (known < distinct.length) {
    throw refusal(422, 'Someone copied on this form is not in your company.');
  }
}

async function checkReferences(push: Push, incoming: IncomingForm[]): Promise<void> {
  const { services, viewer } = push;
  const mediaKeys = incoming.flatMap(({ row }) => mediaKeysOf(row.values));
  const copiedIds = incoming.flatMap(({ row }) => row.copyUserIds);
  const filled = incoming.map(({ row: { projectId, values }, template }) => ({
    projectId,
    fields: template.fields,
    values,
  }));

  await checkUploadedBy(services.db, viewer, mediaKeys);
  await checkAreColleagues(push, copiedIds);
  await checkPicks(services.db, viewer.company.id, filled);
}

export async function readForms(
  push: Push,
  projectId: string,
  changes: Change[],
): Promise<IncomingForm[]> {
  const { db } = push.services;
  const companyId = push.viewer.company.id;

  const sent = [];
  for (const change of changes) sent.push(await parseSent(push, change));

  const roster = await rosterOf(db, companyId, projectId);
  const incoming = sent.map((form) => readForm(push, form, roster));
  await checkReferences(push, incoming);

  return incoming;
}
