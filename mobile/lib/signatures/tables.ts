import { kinds } from '@triplicate/domain/sync/kinds';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Clients' signatures on submitted records. Any other signature is part of its record. */
export const attachedSignatures = sqliteTable(
  'attachedSignatures',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    kind: text({ enum: kinds }).notNull(),
    recordId: text().notNull(),
    signerName: text().notNull(),
    signerRole: text({ enum: ['client'] }).notNull(),
    signedAt: text().notNull(),
  },
  (table) => [index('attachedSignaturesByRecord').on(table.recordId)],
);
