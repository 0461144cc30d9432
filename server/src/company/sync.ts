import { companyRowsIn, type Feed } from '../sync/feed.ts';
import { toPerson } from './queries.ts';
import { users } from './tables.ts';

export const personFeed: Feed = {
  kind: 'person',
  async read(db, window) {
    const rows = await db
      .select()
      .from(users)
      .where(companyRowsIn(window, users))
      .orderBy(users.stamp, users.id)
      .limit(window.limit);

    return rows.map((row) => ({ id: row.id, stamp: row.stamp, record: toPerson(row) }));
  },
};
