import { and, inArray } from 'drizzle-orm';
import { projectRowsIn, type Feed } from '../sync/feed.ts';
import type { Receiver } from '../sync/receiver.ts';
import { formsVisibleTo, notOthersDrafts, toFormFor } from './queries.ts';
import { readForms } from './receive.ts';
import { forms } from './tables.ts';

export const formFeed: Feed = {
  kind: 'form',
  hasLargeRows: true,
  async read(db, window) {
    const rows = await db
      .select()
      .from(forms)
      .where(and(projectRowsIn(window, forms), notOthersDrafts(window.viewer)))
      .orderBy(forms.stamp, forms.id)
      .limit(window.limit);

    return rows.map((row) => ({
      id: row.id,
      stamp: row.stamp,
      record: row.deleted ? null : toFormFor(window.viewer, row),
    }));
  },
};

export const formReceiver: Receiver = {
  kind: 'form',
  async prepare(push, changes) {
    const incoming = [];
    for (const [projectId, ofProject] of Map.groupBy(changes, (change) => change.projectId)) {
      incoming.push(...(await readForms(push, projectId, ofProject)));
    }
    return incoming;
  },
  async copies(db, viewer, ids) {
    const rows = await db
      .select()
      .from(forms)
      .where(and(inArray(forms.id, ids), formsVisibleTo(viewer)));
    return rows.map((row) => toFormFor(viewer, row));
  },
};
