import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Names an editor whose work has no draft on the server, and what it is opened on. */
export type Editor =
  /** `requestId` is a refused request that is being corrected. */
  | { kind: 'materialRequest'; projectId: string; requestId?: string }
  /** `receiptId` is a refused receipt that is being corrected. */
  | { kind: 'receipt'; projectId: string; orderId: string; receiptId?: string }
  /** `requestId` is the request that is being ordered from. */
  | { kind: 'purchaseOrder'; projectId: string; requestId?: string }
  /** `sourceId` is the template that is being edited or copied. */
  | { kind: 'template'; projectId?: undefined; sourceId?: string };

/** What was typed in an editor and not yet submitted. It never leaves this device. */
export const unfinishedWork = sqliteTable('unfinishedWork', {
  id: text().primaryKey(),
  editor: text({ mode: 'json' }).$type<Editor>().notNull(),
  title: text().notNull(),
  values: text({ mode: 'json' }).notNull(),
});
