import { projectRowsIn, type Feed } from '../sync/feed.ts';
import { employees, materials, trades } from './tables.ts';

function feedOf(
  kind: Feed['kind'],
  table: typeof trades | typeof employees | typeof materials,
): Feed {
  return {
    kind,
    async read(db, window) {
      const rows = await db
        .select()
        .from(table)
        .where(projectRowsIn(window, table))
        .orderBy(table.stamp, table.id)
        .limit(window.limit);

      return rows.map(({ companyId, stamp, ...record }) => ({ id: record.id, stamp, record }));
    },
  };
}

export const listFeeds = [
  feedOf('trade', trades),
  feedOf('employee', employees),
  feedOf('material', materials),
];
