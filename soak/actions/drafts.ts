import { dailyReport } from '@triplicate/domain/templates/library';
import { startForm } from '@/lib/forms/drafts';
import { forms } from '@/lib/forms/tables';
import { release } from '@/lib/sync/outbox';
import { readState } from '@/lib/sync/state';
import { findUnsent } from '@/lib/sync/unsent';
import { startTicket } from '@/lib/tickets/drafts';
import { tickets } from '@/lib/tickets/tables';
import { blankTimecard } from '@/lib/timecards/drafts';
import { timecards } from '@/lib/timecards/tables';
import { inOrderOfEntry } from '../ledger.ts';
import type { Turn } from '../world.ts';
import { formEditor, ticketEditor, timecardEditor, type Editor } from './editors.ts';
import { pickProject } from './projects.ts';

const isDraft = ({ record }: Editor) => record.status === 'draft' || record.status === 'open';

async function fillIn({ world: { ledger }, phone, dice }: Turn, { kind, record, write }: Editor) {
  const intent = dice.pick(['submit', 'save']);
  const mark = ledger.newMark();
  const mediaKeys = await write(intent, mark);

  ledger.giveUp(record);
  ledger.note(phone.account(), { kind, recordId: record.id, intent, mark, mediaKeys });

  const leftOpen = dice.oneIn(4);
  if (!leftOpen) release(phone.account(), record.id);
}

/** The user's drafts, and what the office has rejected or the server refused. */
function editable(turn: Turn): Editor[] {
  const { db } = turn.phone.account();
  const userId = readState(db).viewer?.user.id;
  const all = db.select();

  const own = [
    ...all
      .from(forms)
      .all()
      .map((form) => formEditor(turn, form)),
    ...all
      .from(timecards)
      .all()
      .map((card) => timecardEditor(turn, card)),
    ...all
      .from(tickets)
      .all()
      .map((ticket) => ticketEditor(turn, ticket)),
  ].filter(({ record }) => record.createdBy === userId);

  const cameBack = ({ record }: Editor) =>
    record.status === 'rejected' || findUnsent(db, record.id)?.refused;
  return inOrderOfEntry(own.filter((editor) => isDraft(editor) || cameBack(editor)));
}

export async function newForm(turn: Turn) {
  const projectId = pickProject(turn, 'form');
  if (!projectId) return;

  await fillIn(turn, formEditor(turn, startForm(turn.phone.account(), projectId, dailyReport)));
}

export async function newTimecard(turn: Turn) {
  const projectId = pickProject(turn, 'timecard');
  if (!projectId) return;

  await fillIn(turn, timecardEditor(turn, blankTimecard(turn.phone.account(), projectId)));
}

export async function newTicket(turn: Turn) {
  const projectId = pickProject(turn, 'ticket');
  if (!projectId) return;

  await fillIn(turn, ticketEditor(turn, startTicket(turn.phone.account(), projectId)));
}

export async function edit(turn: Turn) {
  const editor = turn.dice.pick(editable(turn));
  if (editor) await fillIn(turn, editor);
}

export async function killedWhileEditing(turn: Turn) {
  turn.phone.dieInNextWrite();
  await edit(turn);
}

export async function deleteDraft(turn: Turn) {
  const { ledger } = turn.world;
  const editor = turn.dice.pick(editable(turn).filter(isDraft));
  if (!editor) return;

  editor.remove();
  ledger.giveUp(editor.record);
  ledger.note(turn.phone.account(), {
    kind: editor.kind,
    recordId: editor.record.id,
    intent: 'delete',
    mark: ledger.newMark(),
    mediaKeys: [],
  });
}
