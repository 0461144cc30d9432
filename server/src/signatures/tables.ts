import { signerRoles } from '@triplicate/domain/signatures/signature';
import { kinds } from '@triplicate/domain/sync/kinds';
import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { companyId, users } from '../company/tables.ts';
import { instant, stamp } from '../database/columns.ts';
import { media } from '../media/tables.ts';
import { projectId } from '../projects/tables.ts';

export const signerRole = pgEnum('signer_role', signerRoles);

export const signatures = pgTable(
  'signatures',
  {
    id: uuid()
      .notNull()
      .references(() => media.key),
    companyId: companyId(),
    projectId: projectId(),
    kind: text({ enum: kinds }).notNull(),
    recordId: uuid().notNull(),
    signerName: text().notNull(),
    signerRole: signerRole().notNull(),
    signedAt: instant().notNull(),
    snapshot: text().notNull(),
    /** Null when it was made on an emailed link. */
    collectedBy: uuid().references(() => users.id),
    clockFlagged: boolean().notNull(),
    /** Added to the submitted record by its client, and not part of what the author sends. */
    attached: boolean().notNull().default(false),
    stamp: stamp(),
  },
  (table) => [
    // A recovered draft holds the same signatures as the record that it came from.
    primaryKey({ columns: [table.recordId, table.id] }),
    index()
      .on(table.companyId, table.stamp, table.id)
      .where(sql`${table.attached}`),
  ],
);
