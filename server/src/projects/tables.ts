import { projectStatuses } from '@triplicate/domain/projects/project';
import { index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { companyId, userId } from '../company/tables.ts';
import { stamp } from '../database/columns.ts';

export const projectStatus = pgEnum('project_status', projectStatuses);

export const projects = pgTable(
  'projects',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: companyId(),
    name: text().notNull(),
    number: text().notNull(),
    address: text().notNull().default(''),
    clientName: text().notNull().default(''),
    clientEmail: text().notNull().default(''),
    status: projectStatus().notNull().default('active'),
    stamp: stamp(),
  },
  (table) => [index().on(table.companyId, table.stamp, table.id)],
);

export const projectId = () =>
  uuid()
    .notNull()
    .references(() => projects.id);

/** A member's stamp is that of joining. It makes their next pull bring the project's history. */
export const projectMembers = pgTable(
  'project_members',
  { projectId: projectId(), userId: userId(), stamp: stamp() },
  (table) => [
    primaryKey({ columns: [table.userId, table.projectId] }),
    index().on(table.projectId),
  ],
);
