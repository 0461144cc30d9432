import type { Template } from '@triplicate/domain/templates/template';
import { and, eq, sql } from 'drizzle-orm';
import type { LocalDatabase } from '@/lib/device';
import { templates } from './tables';

const isLatestVersion = sql`${templates.version} = (
  select max(version) from templates as versions where versions.id = ${templates.id})`;

/** The templates that a new form can start from. */
export function listTemplates(db: LocalDatabase): Template[] {
  return db
    .select()
    .from(templates)
    .where(and(isLatestVersion, eq(templates.archived, false)))
    .orderBy(templates.name)
    .all();
}

export function findTemplate(db: LocalDatabase, id: string, version: number): Template | null {
  return (
    db
      .select()
      .from(templates)
      .where(and(eq(templates.id, id), eq(templates.version, version)))
      .get() ?? null
  );
}
