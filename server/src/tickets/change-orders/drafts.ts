import type { Viewer } from '@triplicate/domain/auth/access';
import {
  canRevise,
  type ChangeOrderContent,
  type ChangeOrderEdit,
  type Gathering,
} from '@triplicate/domain/tickets/change-orders/change-order';
import { pricingOf, statusInRequest } from '@triplicate/domain/tickets/change-orders/pricing';
import { headlineOf } from '@triplicate/domain/tickets/ticket';
import { eq } from 'drizzle-orm';
import { checkOnProject } from '../../auth/guards.ts';
import { takeNumbers, type Write } from '../../company/write.ts';
import { found, refusal } from '../../http/refusals.ts';
import { readContent, replaceContent } from './content.ts';
import { getDefaultMarkups } from './default-markups.ts';
import { noteStep } from './history.ts';
import { getFreeTickets, markTickets, releaseTickets } from './holding.ts';
import { changeOrdersVisibleTo, getChangeOrderRow } from './queries.ts';
import { changeOrders, type ChangeOrderRow } from './tables.ts';

/** Gives a draft its content and totals, and the tickets that join or leave it their statuses. */
async function fillDraft(
  write: Write,
  { user }: Viewer,
  draft: ChangeOrderRow,
  content: ChangeOrderContent,
) {
  const { tx, stamp } = write;
  const version = draft.version + 1;

  const heldBefore = await releaseTickets(tx, draft.id);
  const tickets = await getFreeTickets(tx, draft.projectId, content.tickets);
  const pricing = pricingOf(content, tickets);

  await replaceContent(tx, draft.id, content);
  await tx
    .update(changeOrders)
    .set({
      subject: content.subject,
      notes: content.notes,
      total: pricing.total,
      unpricedLines: pricing.costs.unpricedLines,
      version,
      stamp,
    })
    .where(eq(changeOrders.id, draft.id));

  const priced = pricing.tickets
    .filter((one) => statusInRequest(one) === 'priced')
    .map(({ ticket }) => ticket.id);
  await markTickets(write, user.name, priced, 'priced');
  await markTickets(
    write,
    user.name,
    heldBefore.filter((id) => !priced.includes(id)),
    'submitted',
  );

  return { id: draft.id, version };
}

async function startDraft(
  write: Write,
  viewer: Viewer,
  place: Pick<ChangeOrderRow, 'projectId' | 'number' | 'revision'>,
  content: ChangeOrderContent,
) {
  const { tx, companyId, stamp, now } = write;
  const { id: createdBy, name: authorName } = viewer.user;

  const [row] = await tx
    .insert(changeOrders)
    .values({ ...place, companyId, createdBy, authorName, createdAt: now, stamp })
    .returning();
  const draft = found(row, 'change order request');

  await noteStep(write, viewer, draft, 'drafted');
  return fillDraft(write, viewer, draft, content);
}

/** A new draft of these tickets in the order of their work, with the project's default markups. */
export async function gatherTickets(
  write: Write,
  viewer: Viewer,
  { projectId, ticketIds }: Gathering,
) {
  checkOnProject(viewer, projectId);

  const unpriced = (ticketId: string) => ({ ticketId, prices: {} });
  const tickets = await getFreeTickets(write.tx, projectId, ticketIds.map(unpriced));
  tickets.sort((one, other) => one.workDate.localeCompare(other.workDate));

  const number = await takeNumbers(write, `change orders of ${projectId}`);
  const content = {
    subject: tickets.map(headlineOf)[0] ?? '',
    notes: '',
    tickets: tickets.map(({ id }) => unpriced(id)),
    lines: [],
    markups: await getDefaultMarkups(write.tx, projectId),
  };

  return startDraft(write, viewer, { projectId, number, revision: 0 }, content);
}

/** The draft, if it is still as the viewer last saw it. */
export async function getUnchangedDraft(
  { tx }: Write,
  viewer: Viewer,
  id: string,
  version: number,
) {
  const order = await getChangeOrderRow(tx, id, changeOrdersVisibleTo(viewer));

  if (order.status !== 'draft') throw refusal(409, 'This request is no longer a draft.');
  if (order.version !== version) {
    throw refusal(
      409,
      'Someone else has changed this draft. Reload the page to see their changes.',
    );
  }

  return order;
}

export async function saveDraft(
  write: Write,
  viewer: Viewer,
  id: string,
  { version, ...content }: ChangeOrderEdit,
) {
  return fillDraft(write, viewer, await getUnchangedDraft(write, viewer, id, version), content);
}

/** The next revision starts as a copy, and takes over the tickets. */
export async function startRevision(write: Write, viewer: Viewer, earlier: ChangeOrderRow) {
  const { tx, stamp } = write;
  if (!canRevise(earlier)) {
    throw refusal(409, 'Only the latest revision of a sent or declined request can be revised.');
  }

  await tx
    .update(changeOrders)
    .set({ replaced: true, stamp })
    .where(eq(changeOrders.id, earlier.id));
  await releaseTickets(tx, earlier.id);

  const { projectId, number, revision } = earlier;
  return startDraft(
    write,
    viewer,
    { projectId, number, revision: revision + 1 },
    await readContent(tx, earlier),
  );
}
