import { visibleKinds, type Viewer } from '@triplicate/domain/auth/access';
import type { HistoryEvent } from '@triplicate/domain/history/history';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { projectsInScope } from '../auth/guards.ts';
import type { Database } from '../database/connect.ts';
import { newestFirst, PAGE_SIZE, pageOf, type Before } from '../database/paging.ts';
import { projects } from '../projects/tables.ts';
import { history } from './tables.ts';

export function toHistoryEvent({
  companyId,
  stamp,
  at,
  ...event
}: typeof history.$inferSelect): HistoryEvent {
  return { ...event, at: at.toISOString() };
}

export function ofKindsVisibleTo(viewer: Viewer) {
  return inArray(history.kind, visibleKinds(viewer));
}

interface HistoryFilter {
  projectId?: string;
  recordId?: string;
  before?: Before;
}

function earlierThan(before: Before) {
  if (!before) return undefined;

  const [at, id] = before;
  const itsPosition = sql`select position from history as seen where seen.id = ${id}`;
  return sql`(${history.at}, ${history.position}) < (${at}, (${itsPosition}))`;
}

export async function listHistory(db: Database, viewer: Viewer, filter: HistoryFilter) {
  const rows = await db
    .select({ event: history, projectName: projects.name })
    .from(history)
    .innerJoin(projects, eq(projects.id, history.projectId))
    .where(
      and(
        eq(history.companyId, viewer.company.id),
        inArray(history.projectId, projectsInScope(viewer, filter.projectId)),
        ofKindsVisibleTo(viewer),
        filter.recordId ? eq(history.recordId, filter.recordId) : undefined,
        earlierThan(filter.before),
      ),
    )
    .orderBy(...newestFirst(history.at, history.position))
    .limit(PAGE_SIZE);

  const events = rows.map(({ event, projectName }) => ({ ...toHistoryEvent(event), projectName }));
  return pageOf(events, (event) => new Date(event.at));
}
