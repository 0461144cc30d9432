import { canSeeKind, isAdmin, type Viewer } from '@triplicate/domain/auth/access';
import type { PulledRow } from '@triplicate/domain/sync/protocol';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { projectMembers } from '../projects/tables.ts';
import { accessOf, BEGINNING, encodeCursor, type Cursor } from './cursor.ts';
import { feeds } from './subjects.ts';

export const PULL_PAGE_SIZE = 200;

async function projectsJoinedSince(db: Database, viewer: Viewer, stamp: number) {
  // An admin had the project before joining its team.
  if (isAdmin(viewer)) return [];

  const joined = await db
    .select({ projectId: projectMembers.projectId })
    .from(projectMembers)
    .where(and(eq(projectMembers.userId, viewer.user.id), gt(projectMembers.stamp, stamp)));

  return joined.map((member) => member.projectId);
}

function feedsLeft(viewer: Viewer, pass: Cursor['pass']) {
  const first = pass ? feeds.findIndex((feed) => feed.kind === pass.kind) : 0;
  return feeds.slice(first).filter((feed) => canSeeKind(viewer, feed.kind));
}

function page(rows: PulledRow[], cursor: Cursor) {
  return { rows, next: encodeCursor(cursor), more: cursor.pass !== null };
}

/**
 * One page of what changed. A pass reads every feed in turn, up to the stamp that the company had
 * when the pass began. What is written meanwhile has a higher stamp, and comes with the next pass.
 */
export async function pull(db: Database, viewer: Viewer, companyStamp: number, since: Cursor) {
  const access = accessOf(viewer);
  const { from, pass } = since.access === access ? since : BEGINNING;
  const upTo = pass?.upTo ?? companyStamp;
  if (upTo === from) return page([], { access, from, pass: null });

  const joinedProjectIds = await projectsJoinedSince(db, viewer, from);
  const rows: PulledRow[] = [];

  for (const feed of feedsLeft(viewer, pass)) {
    const { kind } = feed;
    const after = kind === pass?.kind ? pass.after : null;
    const limit = PULL_PAGE_SIZE - rows.length;

    const read = await feed.read(db, { viewer, from, upTo, after, joinedProjectIds, limit });
    rows.push(...read.map(({ id, record }) => ({ kind, id, record })));

    const last = read.at(-1);
    if (last && read.length === limit) {
      const stoppedAt = { upTo, kind, after: { stamp: last.stamp, id: last.id } };
      return page(rows, { access, from, pass: stoppedAt });
    }
  }

  return page(rows, { access, from: upTo, pass: null });
}
