import type { Viewer } from '@triplicate/domain/auth/access';
import { requestStatuses } from '@triplicate/domain/purchasing/request';
import { and, eq, inArray, sql } from 'drizzle-orm';
import * as z from 'zod';
import { projectsInScope } from '../../auth/guards.ts';
import type { Database } from '../../database/connect.ts';
import {
  beforeSchema,
  newestFirst,
  olderThan,
  PAGE_SIZE,
  pageOf,
  type Before,
} from '../../database/paging.ts';
import { materialRequests } from '../tables.ts';
import { toRequests } from './queries.ts';

export const requestFilterSchema = z.object({
  projectId: z.uuid().optional(),
  status: z.enum(requestStatuses).default('submitted'),
  before: beforeSchema,
});

const { id, companyId, projectId, status, neededBy } = materialRequests;

function soonestFirst(position: Before) {
  return {
    order: [neededBy, id],
    rest: position && sql`(${neededBy}, ${id}) > (${position[0]}, ${position[1]})`,
  };
}

function latestFirst(position: Before) {
  return { order: newestFirst(neededBy, id), rest: olderThan(position, neededBy, id) };
}

/** By needed-by date: the soonest first of those that are waiting, and the latest first of the others. */
export async function listRequests(
  db: Database,
  viewer: Viewer,
  filter: z.infer<typeof requestFilterSchema>,
) {
  const { order, rest } =
    filter.status === 'submitted' ? soonestFirst(filter.before) : latestFirst(filter.before);

  const rows = await db
    .select()
    .from(materialRequests)
    .where(
      and(
        eq(companyId, viewer.company.id),
        inArray(projectId, projectsInScope(viewer, filter.projectId)),
        eq(status, filter.status),
        rest,
      ),
    )
    .orderBy(...order)
    .limit(PAGE_SIZE);
  return pageOf(await toRequests(db, rows), (request) => new Date(request.neededBy));
}
