import { mediaKeysOf, signaturesOf } from '@triplicate/domain/forms/answers';
import { isEditable, type Form } from '@triplicate/domain/forms/form';
import { searchTextOf } from '@triplicate/domain/forms/search-text';
import { editsOf, isRework } from '@triplicate/domain/forms/submission';
import { inArray } from 'drizzle-orm';
import { reserveNumbers, type Write } from '../company/write.ts';
import { insertRows } from '../database/insert-rows.ts';
import { incomingRow } from '../database/upsert.ts';
import { refusal } from '../http/refusals.ts';
import { linkMedia } from '../media/links.ts';
import { storeSignatures } from '../signatures/store.ts';
import { checkNoConflict } from '../sync/receiver.ts';
import { announceSubmitted } from './announce.ts';
import { toFormFor } from './queries.ts';
import type { IncomingForm, IncomingRow } from './receive.ts';
import { forms, type FormRow } from './tables.ts';

interface MatchedForm extends IncomingForm {
  stored: FormRow | undefined;
}

const isSubmit = ({ change }: IncomingForm) => change.intent === 'submit';
const seriesOf = ({ row }: IncomingForm) => `forms of ${row.projectId}`;

async function matchWithStored({ tx }: Write, incoming: IncomingForm[]): Promise<MatchedForm[]> {
  const ids = incoming.map(({ row }) => row.id);
  const rows = await tx.select().from(forms).where(inArray(forms.id, ids));

  return incoming.map((form) => ({ ...form, stored: rows.find(({ id }) => id === form.row.id) }));
}

function checkMayReplace({ push, change, content, stored }: MatchedForm): void {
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
function rowAfter(form: MatchedForm, takeNumber: (series: string) => number): IncomingRow {
  const { change, content, row, stored } = form;

  if (stored && isRework(stored, change.intent)) {
    const { deviceId, revision, updatedAt } = row;
    return { ...stored, deviceId, revision, updatedAt, rework: editsOf(content) };
  }
  if (!isSubmit(form)) return row;

  const number = stored?.number ?? takeNumber(seriesOf(form));
  return { ...row, number, round: (stored?.round ?? 0) + 1 };
}

async function writeRows(write: Write, matched: MatchedForm[]) {
  const unnumbered = matched.filter((form) => isSubmit(form) && !form.stored?.number);
  const takeNumber = await reserveNumbers(write, unnumbered.map(seriesOf));

  const written = matched.map((form) => {
    const row = rowAfter(form, takeNumber);
    return { ...form, row: { ...row, search: searchTextOf(row), stamp: write.stamp } };
  });
  const added = written.filter(({ stored }) => !stored).map(({ row }) => row);
  const changed = written.filter(({ stored }) => stored).map(({ row }) => row);

  if (added.length > 0) await write.tx.execute(insertRows(forms, added));
  if (changed.length > 0) {
    await write.tx
      .insert(forms)
      .values(changed)
      .onConflictDoUpdate({ target: forms.id, set: incomingRow(forms) });
  }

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

/** Gives each form's copy for its sender. Runs under the lock, so each statement serves them all. */
export async function storeForms(write: Write, incoming: IncomingForm[]): Promise<Form[]> {
  if (incoming.length === 0) return [];

  const matched = await matchWithStored(write, incoming);
  matched.forEach(checkMayReplace);

  const written = await writeRows(write, matched);
  await linkMedia(write, written.flatMap(filesOf));
  for (const [push, ofPush] of Map.groupBy(written, (form) => form.push)) {
    await storeSignatures(push, write, ofPush.flatMap(signedRecordsOf));
  }
  await announceSubmitted(write, written.filter(isSubmit));

  const kept = written.filter(({ row }) => !row.deleted);
  return kept.map(({ push, row }) => toFormFor(push.viewer, row));
}
