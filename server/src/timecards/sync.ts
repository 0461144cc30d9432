import type { Viewer } from '@triplicate/domain/auth/access';
import type { Timecard } from '@triplicate/domain/timecards/timecard';
import { and, inArray } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { projectRowsIn, type Feed } from '../sync/feed.ts';
import type { Receiver } from '../sync/receiver.ts';
import { readCrews } from './crews.ts';
import { notOthersDrafts, timecardsVisibleTo, toTimecard } from './queries.ts';
import { readTimecards } from './receive.ts';
import { storeTimecards } from './store.ts';
import { timecards, type TimecardRow } from './tables.ts';

/** An author's own copy of a rejected card holds their corrections so far. */
async function phoneCopies(
  db: Database,
  { user }: Viewer,
  rows: TimecardRow[],
): Promise<Timecard[]> {
  const ids = rows.map((row) => row.id);
  const crewOf = await readCrews(db, ids);

  return rows.map((row) => {
    const card = toTimecard(row, crewOf(row.id));
    return row.createdBy === user.id ? { ...card, ...row.rework } : card;
  });
}

const timecardFeed: Feed = {
  kind: 'timecard',

  async read(db, window) {
    const rows = await db
      .select()
      .from(timecards)
      .where(and(projectRowsIn(window, timecards), notOthersDrafts(window.viewer)))
      .orderBy(timecards.stamp, timecards.id)
      .limit(window.limit);

    const kept = rows.filter((row) => !row.deleted);
    const cards = await phoneCopies(db, window.viewer, kept);

    return rows.map(({ id, stamp }) => ({
      id,
      stamp,
      record: cards.find((card) => card.id === id) ?? null,
    }));
  },
};

const timecardReceiver: Receiver = {
  kind: 'timecard',

  async prepare(push, changes) {
    const sent = await readTimecards(push, changes);
    return (write) => storeTimecards(push, write, sent);
  },

  async copies(db, viewer, ids) {
    const visible = and(inArray(timecards.id, ids), timecardsVisibleTo(viewer));
    return phoneCopies(db, viewer, await db.select().from(timecards).where(visible));
  },
};

export const timecardFeeds = [timecardFeed];
export const timecardReceivers = [timecardReceiver];
