import { roles } from '@triplicate/domain/company/person';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { stamp } from '../database/columns.ts';

export const companies = pgTable('companies', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  address: text().notNull().default(''),
  logoKey: uuid(),
  timeZone: text().notNull().default('UTC'),
  currency: text().notNull().default('USD'),
  weekStartsOn: integer().notNull().default(1),
  pm: boolean().notNull().default(true),
  procurement: boolean().notNull().default(true),
  checklistHidden: boolean().notNull().default(false),
  stamp: stamp(),
});

export const companyId = () =>
  uuid()
    .notNull()
    .references(() => companies.id);

export const role = pgEnum('role', roles);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: companyId(),
    email: text().notNull().unique(),
    name: text().notNull(),
    role: role().notNull(),
    active: boolean().notNull().default(true),
    stamp: stamp(),
  },
  (table) => [
    index().on(table.companyId, table.stamp, table.id),
    check('users_email_lower_case', sql`${table.email} = lower(${table.email})`),
  ],
);

export const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const counters = pgTable(
  'counters',
  { companyId: companyId(), series: text().notNull(), last: integer().notNull() },
  (table) => [primaryKey({ columns: [table.companyId, table.series] })],
);
