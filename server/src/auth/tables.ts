import { bigint, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.ts';

/** An address has one code at a time. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  hash: text().notNull(),
  expiresAt: instant().notNull(),
});

/** A sign-in belongs to an address, so it starts working when that address is invited. */
export const sessions = pgTable('sessions', {
  id: uuid().primaryKey(),
  email: text().notNull(),
  createdAt: instant().notNull(),
  /** When its newest token expires. */
  expiresAt: instant().notNull(),
});

/** In the shape that rate-limiter-flexible reads and writes. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
