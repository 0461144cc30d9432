import type { Template } from '@triplicate/domain/templates/template';
import { desc } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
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
