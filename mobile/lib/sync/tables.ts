import type { Viewer } from '@triplicate/domain/auth/access';
import { kinds } from '@triplicate/domain/sync/kinds';
import { intents, type ServerCopy } from '@triplicate/domain/sync/protocol';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A single row. */
export const syncState = sqliteTable('syncState', {
  id: integer().primaryKey(),
  deviceId: text().notNull(),
  revision: integer().notNull().default(0),
  since: text().notNull().default(''),
  /** Null until the first answer from the server, and for someone with no company. */
  viewer: text({ mode: 'json' }).$type<Viewer>(),
  lastSyncAt: text(),
});

/** The latest unsent change of each record. A record with no entry here is synced. */
export const outbox = sqliteTable('outbox', {
  /** The order of creation, which no change of the clock can alter. */
  position: integer().primaryKey({ autoIncrement: true }),
  recordId: text().notNull().unique(),
  kind: text({ enum: kinds }).notNull(),
  projectId: text().notNull(),
  /** What Settings calls it, even when its project is gone. */
  title: text().notNull(),
  changeId: text().notNull(),
  revision: integer().notNull(),
  intent: text({ enum: intents }).notNull(),
  updatedAt: text().notNull(),
  content: text({ mode: 'json' }).notNull(),
  mediaKeys: text({ mode: 'json' }).$type<string[]>().notNull(),
  /** A record that must be synced before this one is sent. */
  dependsOn: text(),
  state: text({ enum: ['local', 'pending', 'error'] }).notNull(),
  tries: integer().notNull().default(0),
  problem: text(),
  /** The server said no, so only the user's Retry sends it again. */
  refused: integer({ mode: 'boolean' }).notNull().default(false),
  /** What the server last said of the record, held back so as not to overwrite this change. */
  serverCopy: text({ mode: 'json' }).$type<ServerCopy>(),
});

export type OutboxEntry = typeof outbox.$inferSelect;
