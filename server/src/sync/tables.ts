import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { userId } from '../company/tables.ts';

/** The primary key is what stops a change that is sent twice from being applied twice. */
export const acceptedChanges = pgTable(
  'accepted_changes',
  { userId: userId(), changeId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.changeId] })],
);
