import { bigint, boolean, integer, timestamp, uuid } from 'drizzle-orm/pg-core';

export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** The company's stamp at the row's last write. Pull finds changed rows by it. */
export const stamp = () => bigint({ mode: 'number' }).notNull();

/** For a record that is drafted on phones: what settles conflicts between them. */
export const draftColumns = () => ({
  deviceId: uuid().notNull(),
  revision: integer().notNull(),
  updatedAt: instant().notNull(),
  deleted: boolean().notNull().default(false),
});
