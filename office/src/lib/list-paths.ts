import type { ListKind } from '@triplicate/domain/lists/kinds';

const ofProject = (projectId?: string) => (projectId ? `?project=${projectId}` : '');

export function listPath(kind: ListKind, projectId?: string): string {
  return `/lists/${kind}${ofProject(projectId)}`;
}

export function importPath(kind: ListKind, projectId?: string): string {
  return `/lists/${kind}/import${ofProject(projectId)}`;
}
