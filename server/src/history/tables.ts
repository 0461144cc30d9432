import { flags } from '@triplicate/domain/history/flags';
import { kinds } from '@triplicate/domain/sync/kinds';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companyId } from '../company/tables.ts';
import { instant, stamp } from '../database/columns.ts';
import { projectId } from '../projects/tables.ts';

export const flagsColumn = () => text({ enum: flags }).array().notNull().default([]);

export const history = pgTable(
  'history',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: companyId(),
    projectId: projectId(),
    kind: text({ enum: kinds }).notNull(),
    recordId: uuid().notNull(),
    actorName: text().notNull(),
    action: text().notNull(),
    title: text().notNull(),
    detail: text(),
    at: instant().notNull(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    stamp: stamp(),
  },
  (table) => [
    index().on(table.companyId, table.stamp, table.id),
    index().on(table.companyId, table.at, table.position),
    index().on(table.projectId, table.at, table.position),
    index().on(table.recordId),
  ],
);
