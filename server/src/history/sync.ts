import { and } from 'drizzle-orm';
import { projectRowsIn, type Feed } from '../sync/feed.ts';
import { ofKindsVisibleTo, toHistoryEvent } from './queries.ts';
import { history } from './tables.ts';

export const historyFeed: Feed = {
  kind: 'history',
  async read(db, window) {
    const rows = await db
      .select()
      .from(history)
      .where(and(projectRowsIn(window, history), ofKindsVisibleTo(window.viewer)))
      .orderBy(history.stamp, history.id)
      .limit(window.limit);

    return rows.map((row) => ({ id: row.id, stamp: row.stamp, record: toHistoryEvent(row) }));
  },
};
