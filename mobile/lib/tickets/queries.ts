import type { PriceList } from '@triplicate/domain/tickets/rates';
import { entryInForce } from '@triplicate/domain/lists/prices';
import type { TicketStatus } from '@triplicate/domain/tickets/ticket';
import { and, count, desc, eq } from 'drizzle-orm';
import type { LocalDatabase } from '@/lib/device';
import { materialInForce, tradesOf } from '@/lib/lists/queries';
import { outbox } from '@/lib/sync/tables';
import { syncStateColumn } from '@/lib/sync/unsent';
import { tickets, type LocalTicket } from './tables';

export interface TicketFilter {
  projectId: string;
  status?: TicketStatus;
}

export function listTickets(db: LocalDatabase, filter: TicketFilter, limit: number) {
  const { id, reference, number, status, workDate, description, createdBy, authorName } = tickets;
  const { projectId, signed, costTotal, unpricedLines, recovered } = tickets;

  return db
    .select({
      id,
      projectId,
      reference,
      number,
      status,
      workDate,
      description,
      createdBy,
      authorName,
      signed,
      costTotal,
      unpricedLines,
      recovered,
      syncState: syncStateColumn,
    })
    .from(tickets)
    .leftJoin(outbox, eq(outbox.recordId, id))
    .where(and(eq(projectId, filter.projectId), filter.status && eq(status, filter.status)))
    .orderBy(desc(workDate), desc(tickets.createdAt))
    .limit(limit)
    .all();
}
export type ListedTicket = ReturnType<typeof listTickets>[number];

export function findTicket(db: LocalDatabase, id: string): LocalTicket | null {
  return db.select().from(tickets).where(eq(tickets.id, id)).get() ?? null;
}

export function countOpenTickets(db: LocalDatabase, projectId: string): number {
  const open = and(eq(tickets.projectId, projectId), eq(tickets.status, 'open'));
  return db.select({ total: count() }).from(tickets).where(open).get()?.total ?? 0;
}

export function priceListOf(db: LocalDatabase, projectId: string): PriceList {
  const trades = tradesOf(db, projectId);

  return {
    trade: (id) => entryInForce(trades, id),
    material: (id) => materialInForce(db, projectId, id),
  };
}

const TICKETS_READ = 50;

/** Who ordered the work on the project's latest tickets, the most recent first. */
export function earlierOrderers(db: LocalDatabase, projectId: string): string[] {
  const latest = db
    .select({ orderedBy: tickets.orderedBy })
    .from(tickets)
    .where(eq(tickets.projectId, projectId))
    .orderBy(desc(tickets.workDate), desc(tickets.createdAt))
    .limit(TICKETS_READ)
    .all();

  return [...new Set(latest.map(({ orderedBy }) => orderedBy.trim()))].filter(Boolean);
}
