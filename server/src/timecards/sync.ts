import { and } from 'drizzle-orm';
import { projectRowsIn, type Feed } from '../sync/feed.ts';
import type { Receiver } from '../sync/receiver.ts';
import { findTimecards, notOthersDrafts, toTimecards } from './queries.ts';
import { readTimecards, storeTimecards } from './receive.ts';
import { timecards } from './tables.ts';

const timecardFeed: Feed = {
  kind: 'timecard',

  async read(db, window) {
    const rows = await db
      .select()
      .from(timecards)
      .where(and(projectRowsIn(window, timecards), notOthersDrafts(window.viewer)))
      .orderBy(timecards.stamp, timecards.id)
      .limit(window.limit);
    const cards = await toTimecards(
      db,
      rows.filter((row) => !row.deleted),
    );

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

  copies: findTimecards,
};

export const timecardFeeds = [timecardFeed];
export const timecardReceivers = [timecardReceiver];
