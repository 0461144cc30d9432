import { kinds } from '@triplicate/domain/sync/kinds';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { companyId, users } from '../company/tables.ts';
import { instant } from '../database/columns.ts';
import { projectId } from '../projects/tables.ts';

export const media = pgTable(
  'media',
  {
    key: uuid().primaryKey(),
    companyId: companyId(),
    /** Null for a signature made on a signing link. */
    uploadedBy: uuid().references(() => users.id),
    sha256: text().notNull(),
    contentType: text({ enum: ['image/jpeg', 'image/png'] }).notNull(),
    bytes: integer().notNull(),
    uploadedAt: instant().notNull(),
  },
  (table) => [index().on(table.sha256)],
);

export type Media = typeof media.$inferSelect;

/** Which records hold a file. Whoever can open one of them can download it. */
export const mediaLinks = pgTable(
  'media_links',
  {
    key: uuid()
      .notNull()
      .references(() => media.key),
    recordId: uuid().notNull(),
    kind: text({ enum: kinds }).notNull(),
    projectId: projectId(),
    draft: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.key, table.recordId] }), index().on(table.recordId)],
);
