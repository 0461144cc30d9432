import { kinds } from '@triplicate/domain/sync/kinds';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const history = sqliteTable(
  'history',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    kind: text({ enum: kinds }).notNull(),
    recordId: text().notNull(),
    actorName: text().notNull(),
    action: text().notNull(),
    title: text().notNull(),
    detail: text(),
    at: text().notNull(),
    position: integer().notNull(),
  },
  (table) => [index('historyByRecord').on(table.recordId)],
);
