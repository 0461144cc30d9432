import type { Template } from '@triplicate/domain/templates/template';
import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { templates } from './tables.ts';

export function toTemplate({
  versionId,
  stamp,
  ...template
}: typeof templates.$inferSelect): Template {
  return template;
}

/** The company's own templates and the library's. */
export function availableTo(companyId: string) {
  return or(eq(templates.companyId, companyId), isNull(templates.companyId));
}

/** Every version of these templates. */
export async function findTemplates(db: Database, companyId: string, ids: string[]) {
  const rows = await db
    .select()
    .from(templates)
    .where(and(inArray(templates.id, [...new Set(ids)]), availableTo(companyId)));

  return rows.map(toTemplate);
}
