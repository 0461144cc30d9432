import { and, inArray } from 'drizzle-orm';
import { projectRowsIn, type Feed } from '../sync/feed.ts';
import type { Receiver } from '../sync/receiver.ts';
import { formsVisibleTo, notOthersDrafts, toForm } from './queries.ts';
import { readForms, storeForms } from './receive.ts';
import { forms } from './tables.ts';

export const formFeed: Feed = {
  kind: 'form',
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
      record: row.deleted ? null : toForm(row),
    }));
  },
};

export const formReceiver: Receiver = {
  kind: 'form',
  async prepare(push, changes) {
    const incoming = await readForms(push, changes);
    return (write) => storeForms(push, write, incoming);
  },
  async copies(db, viewer, ids) {
    const rows = await db
      .select()
      .from(forms)
      .where(and(inArray(forms.id, ids), formsVisibleTo(viewer)));
    return rows.map(toForm);
  },
};
