import type { Viewer } from '@triplicate/domain/auth/access';
import { openStatuses, orderStatuses } from '@triplicate/domain/purchasing/order';
import { calendarDateSchema, dateIn } from '@triplicate/domain/values/dates';
import { shortText } from '@triplicate/domain/values/text';
import { and, eq, gte, inArray, lt, lte, sql } from 'drizzle-orm';
import * as z from 'zod';
import { projectsInScope } from '../../auth/guards.ts';
import { beforeSchema, newestFirst, olderThan, PAGE_SIZE, pageOf } from '../../database/paging.ts';
import { projects } from '../../projects/tables.ts';
import { holdsWords } from '../../search.ts';
import type { Services } from '../../services.ts';
import { purchaseOrders as orders } from '../tables.ts';

export const orderFilterSchema = z.object({
  projectId: z.uuid().optional(),
  supplierId: z.uuid().optional(),
  show: z
    .string()
    .pipe(z.enum([...orderStatuses, 'late', 'overReceived']))
    .optional(),
  search: shortText.optional(),
  /** The first and last day of issue, in the company's time zone. */
  from: calendarDateSchema.optional(),
  to: calendarDateSchema.optional(),
  before: beforeSchema,
});
export type OrderFilter = z.infer<typeof orderFilterSchema>;

const logColumns = {
  id: orders.id,
  number: orders.number,
  projectName: projects.name,
  projectNumber: projects.number,
  supplierName: orders.supplierName,
  buyerName: orders.buyerName,
  issuedAt: orders.issuedAt,
  neededBy: orders.neededBy,
  status: orders.status,
  overReceived: orders.overReceived,
  afterVoid: orders.afterVoid,
  subtotal: orders.subtotal,
  taxRate: orders.taxRate,
  tax: orders.tax,
  freight: orders.freight,
  total: orders.total,
  receivedCost: orders.receivedCost,
};

function shown(show: OrderFilter['show'], today: string) {
  if (show === 'late') return and(inArray(orders.status, openStatuses), lt(orders.neededBy, today));
  if (show === 'overReceived') return eq(orders.overReceived, true);

  return show && eq(orders.status, show);
}

/** The orders that pass the filter, newest first. */
export function readLog({ db, now }: Services, viewer: Viewer, filter: OrderFilter, limit: number) {
  const { id: companyId, timeZone } = viewer.company;
  const issuedOn = sql<string>`(${orders.issuedAt} at time zone ${timeZone})::date`;

  return db
    .select({ ...logColumns, issuedOn })
    .from(orders)
    .innerJoin(projects, eq(projects.id, orders.projectId))
    .where(
      and(
        eq(orders.companyId, companyId),
        inArray(orders.projectId, projectsInScope(viewer, filter.projectId)),
        filter.supplierId ? eq(orders.supplierId, filter.supplierId) : undefined,
        filter.from ? gte(issuedOn, filter.from) : undefined,
        filter.to ? lte(issuedOn, filter.to) : undefined,
        shown(filter.show, dateIn(timeZone, now())),
        holdsWords(orders.search, filter.search),
        olderThan(filter.before, orders.issuedAt, orders.id),
      ),
    )
    .orderBy(...newestFirst(orders.issuedAt, orders.id))
    .limit(limit);
}

export type LogRow = Awaited<ReturnType<typeof readLog>>[number];

export async function listOrders(services: Services, viewer: Viewer, filter: OrderFilter) {
  return pageOf(await readLog(services, viewer, filter, PAGE_SIZE), (row) => row.issuedAt);
}
