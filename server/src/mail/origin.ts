import { and, eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { getCompany } from '../company/queries.ts';
import { users } from '../company/tables.ts';
import type { Database } from '../database/connect.ts';
import { getProject } from '../projects/queries.ts';
import type { Mail } from './tables.ts';

export type AuthoredTable = PgTable & { id: PgColumn; createdBy: PgColumn };

export async function originOf(db: Database, { companyId, projectId }: Mail) {
  if (!companyId || !projectId) throw new Error('This mail names no project');

  return { company: await getCompany(db, companyId), project: await getProject(db, projectId) };
}

/** None once the record's author has left the company. */
export async function authorEmailOf(db: Database, table: AuthoredTable, recordId: string) {
  const [author] = await db
    .select({ email: users.email })
    .from(users)
    .innerJoin(table, eq(table.createdBy, users.id))
    .where(and(eq(table.id, recordId), eq(users.active, true)));

  return author?.email;
}
