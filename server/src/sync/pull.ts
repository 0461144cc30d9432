import { canSeeKind, isAdmin, type Viewer } from '@triplicate/domain/auth/access';
import type { PulledRow } from '@triplicate/domain/sync/protocol';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { projectMembers } from '../projects/tables.ts';
import { accessOf, BEGINNING, encodeCursor, type Cursor } from './cursor.ts';
import type { Feed, PullWindow } from './feed.ts';
import { feeds } from './subjects.ts';

export const PULL_PAGE_SIZE = 200;
/** A page also ends once it has passed this, since a phone stores it without a pause. */
export const PULL_PAGE_CHARACTERS = 150_000;
const LARGE_ROWS_AT_ONCE = 25;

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

/** All of a feed's rows from the window's position on, read `limit` at a time. */
async function* rowsOf(db: Database, feed: Feed, window: PullWindow) {
  let { after } = window;

  do {
    const read = await feed.read(db, { ...window, after });
    yield* read;
    after = read[window.limit - 1] ?? null;
  } while (after);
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
  let characters = 0;

  for (const feed of feedsLeft(viewer, pass)) {
    const { kind } = feed;
    const after = kind === pass?.kind ? pass.after : null;
    const limit = feed.hasLargeRows ? LARGE_ROWS_AT_ONCE : PULL_PAGE_SIZE - rows.length;
    const window = { viewer, from, upTo, after, joinedProjectIds, limit };

    for await (const { id, stamp, record } of rowsOf(db, feed, window)) {
      rows.push({ kind, id, record });
      characters += JSON.stringify(record).length;

      if (rows.length === PULL_PAGE_SIZE || characters >= PULL_PAGE_CHARACTERS) {
        return page(rows, { access, from, pass: { upTo, kind, after: { stamp, id } } });
      }
    }
  }

  return page(rows, { access, from: upTo, pass: null });
}
