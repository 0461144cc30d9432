import type { Viewer } from '@triplicate/domain/auth/access';
import type { Ticket } from '@triplicate/domain/tickets/ticket';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { getCompany } from '../company/queries.ts';
import type { Database } from '../database/connect.ts';
import { found } from '../http/refusals.ts';
import { getProject } from '../projects/queries.ts';
import { signaturesById, witnessedSignatures } from '../signatures/queries.ts';
import { readLines } from './lines.ts';
import { tickets, type TicketRow } from './tables.ts';

/** The order in which the work was done. */
export const workOrder = [tickets.workDate, tickets.createdAt, tickets.id];

export function ticketsVisibleTo(viewer: Viewer, projectIds = viewer.user.projectIds) {
  return and(
    eq(tickets.companyId, viewer.company.id),
    inArray(tickets.projectId, projectIds),
    eq(tickets.deleted, false),
  );
}

/** Joins stored rows to their lines and signatures. */
export async function toTickets(db: Database, rows: TicketRow[]): Promise<Ticket[]> {
  if (rows.length === 0) return [];

  const ids = rows.map((row) => row.id);
  const linesOf = await readLines(db, ids);
  const signatures = await signaturesById(db, ids);

  return rows.map((row) => {
    const { companyId, deviceId, revision, updatedAt, deleted, stamp, ...stored } = row;
    const { labourCost, materialCost, equipmentCost, signatureId, ...ticket } = stored;

    return {
      ...ticket,
      ...linesOf(row.id),
      signature: (signatureId && signatures.get(signatureId)) || null,
      createdAt: row.createdAt.toISOString(),
      submittedAt: row.submittedAt?.toISOString() ?? null,
    };
  });
}

export async function findTickets(db: Database, ids: string[], scope?: SQL): Promise<Ticket[]> {
  const rows = await db
    .select()
    .from(tickets)
    .where(and(inArray(tickets.id, ids), scope))
    .orderBy(...workOrder);

  return toTickets(db, rows);
}

/** A ticket with all that is needed to show it. Routes pass `ticketsVisibleTo(viewer)` as the scope. */
export async function getTicketDetail(db: Database, id: string, scope?: SQL) {
  const rows = await db
    .select()
    .from(tickets)
    .where(and(eq(tickets.id, id), scope));
  const { companyId, projectId } = found(rows[0], 'ticket');
  const [ticket] = await toTickets(db, rows);

  return {
    ticket: found(ticket, 'ticket'),
    company: await getCompany(db, companyId),
    project: await getProject(db, projectId),
    signatures: await witnessedSignatures(db, [id]),
  };
}
