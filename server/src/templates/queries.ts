import type { Template } from '@triplicate/domain/templates/template';
import { builtOnce } from '@triplicate/domain/values/built-once';
import { and, eq, isNull, or, sql, type Placeholder } from 'drizzle-orm';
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
export function availableTo(companyId: string | Placeholder) {
  return or(eq(templates.companyId, companyId), isNull(templates.companyId));
}

const versionsQuery = builtOnce((db: Database) => {
  const wanted = sql`${templates.id} = any(${sql.placeholder('ids')})`;

  return db
    .select()
    .from(templates)
    .where(and(wanted, availableTo(sql.placeholder('companyId'))))
    .prepare('template_versions');
});

/** Every version of these templates. */
export async function findTemplates(db: Database, companyId: string, ids: string[]) {
  const rows = await versionsQuery(db).execute({ companyId, ids: [...new Set(ids)] });
  return rows.map(toTemplate);
}
