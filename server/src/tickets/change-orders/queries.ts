import type { Viewer } from '@triplicate/domain/auth/access';
import type { ChangeOrder } from '@triplicate/domain/tickets/change-orders/change-order';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { getCompany } from '../../company/queries.ts';
import type { Database } from '../../database/connect.ts';
import { found } from '../../http/refusals.ts';
import { getProject } from '../../projects/queries.ts';
import { witnessedSignatures } from '../../signatures/queries.ts';
import { findTickets } from '../queries.ts';
import { readContent } from './content.ts';
import { changeOrders, changeOrderTickets, type ChangeOrderRow } from './tables.ts';

export function toChangeOrder(row: ChangeOrderRow): ChangeOrder {
  const { companyId, createdBy, notes, stamp, ...order } = row;

  return {
    ...order,
    createdAt: row.createdAt.toISOString(),
    sentAt: row.sentAt?.toISOString() ?? null,
    closedAt: row.closedAt?.toISOString() ?? null,
  };
}

export function changeOrdersVisibleTo(viewer: Viewer, projectIds = viewer.user.projectIds) {
  return and(
    eq(changeOrders.companyId, viewer.company.id),
    inArray(changeOrders.projectId, projectIds),
  );
}

export async function getChangeOrderRow(db: Database, id: string, scope?: SQL) {
  const [row] = await db
    .select()
    .from(changeOrders)
    .where(and(eq(changeOrders.id, id), scope));
  return found(row, 'change order request');
}

/** The live request of each of these tickets that is in one. */
export function holdersOf(db: Database, ticketIds: string[]) {
  const { id, number, revision } = changeOrders;

  return db
    .select({ id, number, revision, ticketId: changeOrderTickets.ticketId })
    .from(changeOrderTickets)
    .innerJoin(changeOrders, eq(id, changeOrderTickets.changeOrderId))
    .where(and(inArray(changeOrderTickets.ticketId, ticketIds), eq(changeOrderTickets.live, true)));
}

async function revisionsOf(db: Database, { projectId, number }: ChangeOrderRow) {
  const rows = await db
    .select()
    .from(changeOrders)
    .where(and(eq(changeOrders.projectId, projectId), eq(changeOrders.number, number)))
    .orderBy(changeOrders.revision);

  return rows.map(toChangeOrder);
}

/** A request with all that is needed to show it. Routes pass `changeOrdersVisibleTo(viewer)`. */
export async function getChangeOrderDetail(db: Database, id: string, scope?: SQL) {
  const row = await getChangeOrderRow(db, id, scope);
  const content = await readContent(db, row);
  const ticketIds = content.tickets.map(({ ticketId }) => ticketId);

  return {
    order: toChangeOrder(row),
    content,
    tickets: await findTickets(db, ticketIds),
    revisions: await revisionsOf(db, row),
    company: await getCompany(db, row.companyId),
    project: await getProject(db, row.projectId),
    signatures: await witnessedSignatures(db, [id, ...ticketIds]),
  };
}
