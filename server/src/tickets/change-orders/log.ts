import type { Viewer } from '@triplicate/domain/auth/access';
import {
  changeOrderBadges,
  changeOrderStatuses,
  daysOutstanding,
} from '@triplicate/domain/tickets/change-orders/change-order';
import { dateIn } from '@triplicate/domain/values/dates';
import { and, count, eq, ne, sql } from 'drizzle-orm';
import * as z from 'zod';
import { projectsInScope } from '../../auth/guards.ts';
import { beforeSchema, newestFirst, olderThan, PAGE_SIZE, pageOf } from '../../database/paging.ts';
import { projects } from '../../projects/tables.ts';
import type { Services } from '../../services.ts';
import type { Spreadsheet } from '../../spreadsheets/export.ts';
import { changeOrdersVisibleTo, toChangeOrder } from './queries.ts';
import { changeOrders } from './tables.ts';

export const logFilterSchema = z.object({
  projectId: z.uuid().optional(),
  status: z.enum(changeOrderStatuses).optional(),
  before: beforeSchema,
});
type LogFilter = z.infer<typeof logFilterSchema>;

/** Every request and revision, newest first. */
export async function listChangeOrders({ db, now }: Services, viewer: Viewer, filter: LogFilter) {
  const rows = await db
    .select({ row: changeOrders, projectName: projects.name, projectNumber: projects.number })
    .from(changeOrders)
    .innerJoin(projects, eq(projects.id, changeOrders.projectId))
    .where(
      and(
        changeOrdersVisibleTo(viewer, projectsInScope(viewer, filter.projectId)),
        filter.status && eq(changeOrders.status, filter.status),
        olderThan(filter.before, changeOrders.createdAt, changeOrders.id),
      ),
    )
    .orderBy(...newestFirst(changeOrders.createdAt, changeOrders.id))
    .limit(PAGE_SIZE);

  const entries = rows.map(({ row, ...project }) => {
    const order = toChangeOrder(row);
    return {
      ...order,
      ...project,
      daysOutstanding: daysOutstanding(order, viewer.company.timeZone, now()),
    };
  });
  return pageOf(entries, (entry) => new Date(entry.createdAt));
}
type LogEntry = Awaited<ReturnType<typeof listChangeOrders>>['rows'][number];

/** What live requests come to, by status. A request counts once, however often it was revised. */
export function totalsByStatus({ db }: Services, viewer: Viewer, projectId: string | undefined) {
  return db
    .select({
      status: changeOrders.status,
      count: count(),
      amount: sql<string>`sum(${changeOrders.total})`,
    })
    .from(changeOrders)
    .where(
      and(
        changeOrdersVisibleTo(viewer, projectsInScope(viewer, projectId)),
        ne(changeOrders.status, 'void'),
        eq(changeOrders.replaced, false),
      ),
    )
    .groupBy(changeOrders.status);
}

const COLUMNS = [
  { header: 'Project number' },
  { header: 'Project' },
  { header: 'Request', numeric: true },
  { header: 'Revision', numeric: true },
  { header: 'Subject' },
  { header: 'Status' },
  { header: 'Replaced' },
  { header: 'Amount', numeric: true },
  { header: 'Unpriced lines', numeric: true },
  { header: 'Sent' },
  { header: 'Sent to' },
  { header: 'Days outstanding', numeric: true },
  { header: 'Answered by' },
  { header: 'Reason' },
];

function cellsOf(entry: LogEntry, timeZone: string): string[] {
  return [
    entry.projectNumber,
    entry.projectName,
    String(entry.number),
    String(entry.revision),
    entry.subject,
    changeOrderBadges[entry.status].label,
    entry.replaced ? 'Yes' : 'No',
    entry.total,
    String(entry.unpricedLines),
    entry.sentAt ? dateIn(timeZone, new Date(entry.sentAt)) : '',
    entry.sentTo ?? '',
    String(entry.daysOutstanding ?? ''),
    entry.answeredBy ?? '',
    entry.voidReason ?? entry.declineReason ?? '',
  ];
}

export function logSheet(services: Services, viewer: Viewer, filter: LogFilter): Spreadsheet {
  async function* batches() {
    let before: LogFilter['before'];

    do {
      const page = await listChangeOrders(services, viewer, { ...filter, before });
      yield page.rows.map((entry) => cellsOf(entry, viewer.company.timeZone));
      before = beforeSchema.parse(page.next ?? undefined);
    } while (before);
  }

  return { name: 'Change order log', columns: COLUMNS, batches: batches() };
}
