import { mediaKeysOf, signaturesOf } from '@triplicate/domain/forms/answers';
import { isEditable } from '@triplicate/domain/forms/form';
import { searchTextOf } from '@triplicate/domain/forms/search-text';
import { editsOf, isRework } from '@triplicate/domain/forms/submission';
import { inArray } from 'drizzle-orm';
import { takeNumbers, type Write } from '../company/write.ts';
import { incomingRow } from '../database/upsert.ts';
import { refusal } from '../http/refusals.ts';
import { linkMedia } from '../media/links.ts';
import { storeSignatures } from '../signatures/store.ts';
import { checkNoConflict, type Push } from '../sync/receiver.ts';
import { announceSubmitted } from './announce.ts';
import type { FormBatch, IncomingForm, IncomingRow } from './receive.ts';
import { forms, type FormRow } from './tables.ts';

interface MatchedForm extends IncomingForm {
  stored: FormRow | undefined;
}

const isSubmit = ({ change }: IncomingForm) => change.intent === 'submit';

async function matchWithStored({ tx }: Write, incoming: IncomingForm[]): Promise<MatchedForm[]> {
  const ids = incoming.map(({ row }) => row.id);
  const rows = await tx.select().from(forms).where(inArray(forms.id, ids));

  return incoming.map((form) => ({ ...form, stored: rows.find(({ id }) => id === form.row.id) }));
}

function checkMayReplace(push: Push, { change, content, stored }: MatchedForm): void {
  if (!stored) return;

  const sawLatestRound = (content.round ?? stored.round) === stored.round;
  checkNoConflict(push, change, {
    ...stored,
    editable: isEditable(stored.status) && sawLatestRound,
  });

  if (change.intent === 'delete' && stored.number !== null) {
    throw refusal(409, 'A form that was submitted can’t be deleted. The office can void it.');
  }
}

/** The row that a change leaves behind. */
function rowAfter(form: MatchedForm, { flags }: FormBatch, takeNumber: () => number): IncomingRow {
  const { change, content, row, stored } = form;

  if (stored && isRework(stored, change.intent)) {
    const { deviceId, revision, updatedAt } = row;
    return { ...stored, deviceId, revision, updatedAt, rework: editsOf(content) };
  }
  if (!isSubmit(form)) return row;

  return { ...row, flags, number: stored?.number ?? takeNumber(), round: (stored?.round ?? 0) + 1 };
}

async function writeRows(
  write: Write,
  batch: FormBatch,
  matched: MatchedForm[],
): Promise<MatchedForm[]> {
  const newCount = matched.filter((form) => isSubmit(form) && !form.stored?.number).length;
  let nextNumber =
    newCount > 0 ? await takeNumbers(write, `forms of ${batch.projectId}`, newCount) : 0;
  const written = matched.map((form) => ({
    ...form,
    row: rowAfter(form, batch, () => nextNumber++),
  }));

  await write.tx
    .insert(forms)
    .values(written.map(({ row }) => ({ ...row, search: searchTextOf(row), stamp: write.stamp })))
    .onConflictDoUpdate({ target: forms.id, set: incomingRow(forms) });

  return written;
}

/** Files that only a rejected form's rework holds stay its author's alone, as a draft's do. */
function filesOf({ row }: MatchedForm) {
  const record = { kind: 'form' as const, recordId: row.id, projectId: row.projectId };
  const keys = mediaKeysOf(row.values);
  const added = mediaKeysOf(row.rework?.values ?? {}).filter((key) => !keys.includes(key));

  return [
    { ...record, draft: row.status === 'draft', keys },
    { ...record, draft: true, keys: added },
  ];
}

function signaturesIn({ values, rework }: IncomingRow) {
  return [...signaturesOf(values), ...signaturesOf(rework?.values ?? {})];
}

/** Nothing for a form that has no signatures and had none, which spares most pushes a statement. */
function signedRecordsOf({ row, stored }: MatchedForm) {
  const signatures = signaturesIn(row);
  const wasSigned = stored !== undefined && signaturesIn(stored).length > 0;
  if (signatures.length === 0 && !wasSigned) return [];

  return [{ kind: 'form' as const, recordId: row.id, projectId: row.projectId, signatures }];
}

/** Runs under the company lock, so each statement here serves the whole batch. */
export async function storeForms(push: Push, write: Write, batch: FormBatch): Promise<void> {
  const matched = await matchWithStored(write, batch.incoming);
  matched.forEach((form) => checkMayReplace(push, form));

  const written = await writeRows(write, batch, matched);
  await linkMedia(write, written.flatMap(filesOf));
  await storeSignatures(push, write, written.flatMap(signedRecordsOf));
  await announceSubmitted(write, batch, written.filter(isSubmit));
}
