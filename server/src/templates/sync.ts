import { and } from 'drizzle-orm';
import { changedIn, type Feed } from '../sync/feed.ts';
import { availableTo, toTemplate } from './queries.ts';
import { templates } from './tables.ts';

export const templateFeed: Feed = {
  kind: 'template',
  async read(db, window) {
    const { versionId: id, stamp } = templates;

    const rows = await db
      .select()
      .from(templates)
      .where(and(availableTo(window.viewer.company.id), changedIn(window, { id, stamp })))
      .orderBy(stamp, id)
      .limit(window.limit);

    return rows.map((row) => ({ id: row.versionId, stamp: row.stamp, record: toTemplate(row) }));
  },
};
