import { requestStatuses } from '@triplicate/domain/signatures/request';
import { signerRoles } from '@triplicate/domain/signatures/signature';
import { kinds } from '@triplicate/domain/sync/kinds';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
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

export type SignatureRow = typeof signatures.$inferSelect;

export const signatureRequestStatus = pgEnum('signature_request_status', requestStatuses);

/** One asking of a client to sign a record by email. "Send a new link" starts another. */
export const signatureRequests = pgTable(
  'signature_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: companyId(),
    projectId: projectId(),
    kind: text({ enum: kinds }).notNull(),
    recordId: uuid().notNull(),
    title: text().notNull(),
    recipient: text().notNull(),
    status: signatureRequestStatus().notNull().default('open'),
    requestedAt: instant().notNull(),
    stamp: stamp(),
  },
  (table) => [
    index().on(table.recordId),
    uniqueIndex('signature_requests_one_open')
      .on(table.companyId, table.recordId)
      .where(sql`${table.status} = 'open'`),
  ],
);

export type SignatureRequest = typeof signatureRequests.$inferSelect;

/** Each try at emailing a request makes a link, since a try that seemed to fail may have arrived. */
export const signingLinks = pgTable(
  'signing_links',
  {
    tokenHash: text().primaryKey(),
    requestId: uuid()
      .notNull()
      .references(() => signatureRequests.id),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.requestId)],
);
