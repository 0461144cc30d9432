import { projectRowsIn, type Feed } from '../sync/feed.ts';
import { employees, materials, trades, type ListTable } from './tables.ts';

function feedOf(kind: Feed['kind'], table: ListTable): Feed {
  return {
    kind,
    async read(db, window) {
      const rows = await db
        .select()
        .from(table)
        .where(projectRowsIn(window, table))
        .orderBy(table.stamp, table.id)
        .limit(window.limit);

      return rows.map(({ companyId, stamp, search, ...record }) => ({
        id: record.id,
        stamp,
        record,
      }));
    },
  };
}

export const listFeeds = [
  feedOf('trade', trades),
  feedOf('employee', employees),
  feedOf('material', materials),
];
