import type { Viewer } from '@triplicate/domain/auth/access';
import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import { checkOnProject } from '../auth/guards.ts';
import type { ListTable } from './tables.ts';

/** Whose list it is: one project's, or with no project the company's. */
export interface Scope {
  companyId: string;
  projectId: string | null;
}

export function scopeFor(viewer: Viewer, projectId: string | null = null): Scope {
  if (projectId) checkOnProject(viewer, projectId);
  return { companyId: viewer.company.id, projectId };
}

export function companyScope({ companyId }: Pick<Scope, 'companyId'>): Scope {
  return { companyId, projectId: null };
}

export function inScope(table: ListTable, { companyId, projectId }: Scope) {
  return and(
    eq(table.companyId, companyId),
    projectId ? eq(table.projectId, projectId) : isNull(table.projectId),
  );
}

/** The scope's own entries and the company's. */
export function usableIn(table: ListTable, scope: Scope) {
  return or(inScope(table, scope), inScope(table, companyScope(scope)));
}

export function visibleTo(table: ListTable, { company, user }: Viewer) {
  return and(
    eq(table.companyId, company.id),
    or(isNull(table.projectId), inArray(table.projectId, user.projectIds)),
  );
}
