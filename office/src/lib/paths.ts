import type { ListKind } from '@triplicate/domain/lists/kinds';
import type { TicketView } from '@triplicate/domain/tickets/follow-up';

/** An address with those of the filters that have a value. */
export function pathWith(path: string, filters: Record<string, string | undefined>): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(filters)) if (value) query.set(name, value);

  return String(query) ? `${path}?${query}` : path;
}

export function listPath(kind: ListKind, project?: string): string {
  return pathWith(`/lists/${kind}`, { project });
}

export function importPath(kind: ListKind, project?: string): string {
  return pathWith(`/lists/${kind}/import`, { project });
}

export function ticketListPath(project?: string, view?: TicketView): string {
  return pathWith('/tickets/list', { project, view });
}
