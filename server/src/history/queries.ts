import { visibleKinds, type Viewer } from '@triplicate/domain/auth/access';
import type { HistoryEvent } from '@triplicate/domain/history/history';
import { and, eq, inArray } from 'drizzle-orm';
import { projectsInScope } from '../auth/guards.ts';
import type { Database } from '../database/connect.ts';
import { newestFirst, olderThan, PAGE_SIZE, pageOf, type Before } from '../database/paging.ts';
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
        olderThan(filter.before, history.at, history.id),
      ),
    )
    .orderBy(...newestFirst(history.at, history.id))
    .limit(PAGE_SIZE);

  const events = rows.map(({ event, projectName }) => ({ ...toHistoryEvent(event), projectName }));
  return pageOf(events, (event) => new Date(event.at));
}
