import type { Viewer } from '@triplicate/domain/auth/access';
import type { Kind } from '@triplicate/domain/sync/kinds';
import type { ServerCopy } from '@triplicate/domain/sync/protocol';
import type { SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Account } from '@/lib/auth/account';
import type { LocalDatabase } from '@/lib/device';
import type { OutboxEntry } from './tables';

/** How the phone keeps its copy of one kind of row. */
export interface Replica {
  kind: Kind;
  /** Sync removes rows from it by `id`, and by `projectId` when a project is lost. */
  table: SQLiteTable & { id: SQLiteColumn; projectId?: SQLiteColumn };
  /** Parses the server's copies and writes them over the phone's. */
  store(tx: LocalDatabase, records: unknown[]): void;
  /** For rows that hang on records of several kinds: those whose kind the viewer has lost. */
  alsoHiddenFrom?(viewer: Viewer): SQL;
  /** Called when an unsent change has lost a conflict, to keep what differs as a new draft. */
  recover?(account: Account, tx: LocalDatabase, lost: OutboxEntry, kept: ServerCopy): void;
}
