import type { Template } from '@triplicate/domain/templates/template';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/connect.ts';
import { findTemplates } from './queries.ts';

const MAX_FIELDS_REMEMBERED = 2000;

/** All of a version that never changes once it is saved. */
export type TemplateVersion = Omit<Template, 'archived'>;

const remembered = new LRUCache<string, TemplateVersion>({
  maxSize: MAX_FIELDS_REMEMBERED,
  sizeCalculation: ({ fields }) => 1 + fields.length,
});

/**
 * Every push of a form needs its version. Giving the same object each time spares the query, and
 * also the building of its schemas, which takes longer.
 */
export async function findVersion(
  db: Database,
  companyId: string,
  { id, version }: Pick<Template, 'id' | 'version'>,
): Promise<TemplateVersion | undefined> {
  const key = `${companyId} ${id} ${version}`;
  if (remembered.has(key)) return remembered.get(key);

  const versions = await findTemplates(db, companyId, [id]);
  const wanted = versions.find((template) => template.version === version);
  if (wanted) remembered.set(key, wanted);

  return wanted;
}
