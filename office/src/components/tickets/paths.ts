import type { TicketView } from '@triplicate/domain/tickets/follow-up';

export function ticketListPath(project?: string, view?: TicketView): string {
  const filters = new URLSearchParams({ ...(project && { project }), ...(view && { view }) });
  return `/tickets/list?${filters}`;
}
