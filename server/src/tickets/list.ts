import type { Viewer } from '@triplicate/domain/auth/access';
import { ticketViews, waits, type TicketView } from '@triplicate/domain/tickets/follow-up';
import { standingStatuses } from '@triplicate/domain/tickets/ticket';
import { and, asc, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { shortText } from '@triplicate/domain/values/text';
import { projectsInScope } from '../auth/guards.ts';
import type { Database } from '../database/connect.ts';
import { PAGE_SIZE } from '../database/paging.ts';
import { holdsWords, searchableSql } from '../search.ts';
import { changeOrders, changeOrderTickets } from './change-orders/tables.ts';
import { ticketsVisibleTo, workOrder } from './queries.ts';
import { tickets } from './tables.ts';

const SUMMARY_LENGTH = 160;

export const ticketFilterSchema = z.object({
  projectId: z.uuid().optional(),
  view: z.enum(ticketViews).optional(),
  search: shortText.optional(),
  /** The last ticket of the page before. */
  after: z.uuid().optional(),
});
type TicketFilter = z.infer<typeof ticketFilterSchema>;

export function inView(view: TicketView): SQL | undefined {
  if (view === 'unsigned') {
    return and(inArray(tickets.status, standingStatuses), eq(tickets.signed, false));
  }
  return eq(tickets.status, view === 'unpriced' ? 'submitted' : view);
}

function searchText(): SQL {
  const { number, reference, description, orderedBy, authorName } = tickets;

  return searchableSql(
    sql`concat_ws(' ', '#' || ${number}, ${reference}, replace(${reference}, '-', ''), ${description}, ${orderedBy}, ${authorName})`,
  );
}

function past(id: string, oldestFirst: boolean): SQL {
  const position = sql`(${sql.join(workOrder, sql`, `)})`;
  const last = sql`(select work_date, created_at, id from tickets as last where last.id = ${id})`;

  return oldestFirst ? sql`${position} > ${last}` : sql`${position} < ${last}`;
}

/** Newest work first, except that tickets waiting for a signature or a price come oldest first. */
export async function listTickets(db: Database, viewer: Viewer, filter: TicketFilter) {
  const oldestFirst = waits.some((wait) => wait === filter.view);
  const { id, projectId, number, reference, workDate, authorName } = tickets;
  const { status, flags, signed, costTotal, unpricedLines } = tickets;

  const rows = await db
    .select({
      id,
      projectId,
      number,
      reference,
      workDate,
      authorName,
      status,
      flags,
      signed,
      costTotal,
      unpricedLines,
      summary: sql<string>`left(${tickets.description}, ${SUMMARY_LENGTH})`,
      changeOrder: {
        id: changeOrders.id,
        number: changeOrders.number,
        revision: changeOrders.revision,
      },
    })
    .from(tickets)
    .leftJoin(
      changeOrderTickets,
      and(eq(changeOrderTickets.ticketId, id), eq(changeOrderTickets.live, true)),
    )
    .leftJoin(changeOrders, eq(changeOrders.id, changeOrderTickets.changeOrderId))
    .where(
      and(
        ticketsVisibleTo(viewer, projectsInScope(viewer, filter.projectId)),
        filter.view && inView(filter.view),
        holdsWords(searchText(), filter.search),
        filter.after ? past(filter.after, oldestFirst) : undefined,
      ),
    )
    .orderBy(...workOrder.map((column) => (oldestFirst ? asc(column) : desc(column))))
    .limit(PAGE_SIZE);

  return { rows, next: rows[PAGE_SIZE - 1]?.id ?? null };
}
