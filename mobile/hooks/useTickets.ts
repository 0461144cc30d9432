import { costLinesOf, costsOf, formatCost } from '@triplicate/domain/tickets/costs';
import type { Lines } from '@triplicate/domain/tickets/lines';
import type { Ticket } from '@triplicate/domain/tickets/ticket';
import { useViewer } from '@/context/ViewerContext';
import {
  countOpenTickets,
  earlierOrderers,
  findTicket,
  listTickets,
  type TicketFilter,
} from '@/lib/tickets/queries';
import { useLocal, useLocalList } from './useLocal';

export function useTicketList(filter: TicketFilter) {
  return useLocalList(['ticket'], ['tickets', filter], (db, limit) =>
    listTickets(db, filter, limit),
  );
}

export function useTicket(id: string) {
  return useLocal(['ticket'], ['ticket', id], (db) => findTicket(db, id));
}

export function useOpenTicketCount(projectId: string) {
  return useLocal(['ticket'], ['openTickets', projectId], (db) => countOpenTickets(db, projectId));
}

/** Read when an editor opens, so that what is being typed isn't suggested. */
export function useEarlierOrderers({ id, projectId }: Ticket) {
  return useLocal([], ['orderers', id], (db) => earlierOrderers(db, projectId));
}

export function usePrintedCost(lines: Partial<Lines>): string {
  const { total, unpricedLines } = costsOf(costLinesOf(lines));
  return formatCost(total, unpricedLines, useViewer().company.currency);
}
