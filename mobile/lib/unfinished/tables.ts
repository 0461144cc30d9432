import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Editor as PurchasingEditor } from '@/lib/purchasing/tables';

/** Names an editor whose work has no draft on the server, and what it is opened on. */
export type Editor =
  | PurchasingEditor
  /** `sourceId` is the template that is being edited or copied. */
  | { kind: 'template'; sourceId?: string };

/** What was typed in an editor and not yet submitted. It never leaves this device. */
export const unfinishedWork = sqliteTable('unfinishedWork', {
  id: text().primaryKey(),
  editor: text({ mode: 'json' }).$type<Editor>().notNull(),
  title: text().notNull(),
  values: text({ mode: 'json' }).notNull(),
});
