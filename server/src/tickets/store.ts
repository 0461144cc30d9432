import type { Flag } from '@triplicate/domain/history/flags';
import { editOf, serverTimeOf } from '@triplicate/domain/sync/conflicts';
import { costLinesOf, costsOf } from '@triplicate/domain/tickets/costs';
import { mediaKeysOfTicket } from '@triplicate/domain/tickets/ticket';
import { and, eq, inArray } from 'drizzle-orm';
import { takeNumbers, type Write } from '../company/write.ts';
import { incomingRow } from '../database/upsert.ts';
import { refusal } from '../http/refusals.ts';
import { linkMedia } from '../media/links.ts';
import { mediaLinks } from '../media/tables.ts';
import { arrivalFlags } from '../projects/queries.ts';
import { storeSignatures } from '../signatures/store.ts';
import { checkNoConflict, type Push } from '../sync/receiver.ts';
import { announceSubmitted } from './announce.ts';
import { replaceLines } from './lines.ts';
import type { IncomingTicket } from './receive.ts';
import { tickets, type TicketRow } from './tables.ts';

const idsOf = (incoming: IncomingTicket[]) => incoming.map(({ change }) => change.recordId);

function checkMayReplace(push: Push, { change, ticket }: IncomingTicket, storedRows: TicketRow[]) {
  const stored = storedRows.find(({ id }) => id === change.recordId);
  if (!stored) return;

  checkNoConflict(push, change, { ...stored, editable: stored.status === 'open' });
  if (stored.reference !== ticket.reference) {
    throw refusal(422, 'A ticket’s reference can’t change.');
  }
}

/** A ticket takes its number when it first arrives, open or not, and keeps it. */
async function numbersFor(
  write: Write,
  projectId: string,
  incoming: IncomingTicket[],
  stored: TicketRow[],
) {
  const numbers = new Map(stored.map(({ id, number }) => [id, number]));
  const fresh = incoming.filter(
    ({ change }) => change.intent !== 'delete' && !numbers.get(change.recordId),
  );

  if (fresh.length > 0) {
    const first = await takeNumbers(write, `tickets of ${projectId}`, fresh.length);
    idsOf(fresh).forEach((id, index) => numbers.set(id, first + index));
  }

  return numbers;
}

function rowOf(
  { viewer, sender }: Push,
  { change, ticket, rateFlags }: IncomingTicket,
  projectFlags: Flag[],
) {
  const { labour, materials, signature, ...columns } = ticket;
  const costs = costsOf(costLinesOf(ticket));
  const edit = editOf(change, sender);
  const submitting = change.intent === 'submit';

  return {
    ...columns,
    ...edit,
    id: change.recordId,
    companyId: viewer.company.id,
    projectId: change.projectId,
    signatureId: signature?.id ?? null,
    labourCost: costs.labour,
    materialCost: costs.material,
    equipmentCost: costs.equipment,
    flags: submitting ? [...projectFlags, ...rateFlags] : [],
    voidReason: null,
    createdBy: viewer.user.id,
    authorName: viewer.user.name,
    createdAt: serverTimeOf(ticket.createdAt, sender),
    submittedAt: submitting ? edit.updatedAt : null,
    deleted: change.intent === 'delete',
  };
}

/** The team sees an open ticket's files too. One that is taken off it is its uploader's alone again. */
async function storeFiles(push: Push, write: Write, incoming: IncomingTicket[]) {
  const recordOf = ({ change: { kind, recordId, projectId } }: IncomingTicket) => ({
    kind,
    recordId,
    projectId,
  });

  await write.tx
    .update(mediaLinks)
    .set({ draft: true })
    .where(and(eq(mediaLinks.kind, 'ticket'), inArray(mediaLinks.recordId, idsOf(incoming))));
  await linkMedia(
    write,
    incoming.map((one) => ({
      ...recordOf(one),
      draft: one.change.intent === 'delete',
      keys: mediaKeysOfTicket(one.ticket),
    })),
  );
  await storeSignatures(
    push,
    write,
    incoming.map((one) => ({
      ...recordOf(one),
      signatures: one.ticket.signature ? [one.ticket.signature] : [],
    })),
  );
}

export async function storeTickets(
  push: Push,
  write: Write,
  projectId: string,
  incoming: IncomingTicket[],
): Promise<void> {
  const { tx, stamp } = write;

  const stored = await tx
    .select()
    .from(tickets)
    .where(inArray(tickets.id, idsOf(incoming)));
  incoming.forEach((one) => checkMayReplace(push, one, stored));

  const numbers = await numbersFor(write, projectId, incoming, stored);
  const projectFlags = await arrivalFlags(tx, projectId);
  const rows = incoming.map((one) => ({
    ...rowOf(push, one, projectFlags),
    number: numbers.get(one.change.recordId) ?? null,
    stamp,
  }));

  await tx
    .insert(tickets)
    .values(rows)
    .onConflictDoUpdate({ target: tickets.id, set: incomingRow(tickets) });
  await replaceLines(
    tx,
    incoming.map(({ change, ticket }) => ({ ...ticket, id: change.recordId })),
  );
  await storeFiles(push, write, incoming);

  const submitted = rows.filter((row) => row.status === 'submitted');
  if (submitted.length > 0) await announceSubmitted(write, projectId, submitted);
}
