import type { Template } from '@triplicate/domain/templates/template';
import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { found } from '../http/refusals.ts';
import { availableTo, toTemplate } from './queries.ts';
import { templates } from './tables.ts';

/** The newest version of each template, by name. Archived ones too: old forms still name them. */
export async function listLatest(db: Database, companyId: string): Promise<Template[]> {
  const rows = await db
    .selectDistinctOn([templates.id])
    .from(templates)
    .where(availableTo(companyId))
    .orderBy(templates.id, desc(templates.version));

  return rows.map(toTemplate).sort((one, other) => one.name.localeCompare(other.name));
}

/** Every version of one of the company's own templates, newest first. */
export async function findVersions(db: Database, companyId: string, id: string) {
  const rows = await db
    .select()
    .from(templates)
    .where(and(eq(templates.id, id), eq(templates.companyId, companyId)))
    .orderBy(desc(templates.version));

  return rows.map(toTemplate);
}

export async function getVersions(db: Database, companyId: string, id: string) {
  const versions = await findVersions(db, companyId, id);
  return { newest: found(versions[0], 'template'), versions };
}
