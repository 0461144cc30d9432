import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type { TicketView } from '@triplicate/domain/tickets/follow-up';
import type { ticketRoutes } from '@triplicate/server/tickets/routes';
import { hc, type InferResponseType } from 'hono/client';
import { answerOf } from '@/lib/api';
import { pagedByTime } from '@/lib/query-client';

const client = hc<typeof ticketRoutes>('/api/tickets');

export type CostReport = InferResponseType<typeof client.costs.$get>;
export type ListedTicket = InferResponseType<typeof client.index.$get>['rows'][number];
export type TicketDetail = InferResponseType<(typeof client)[':id']['$get']>;

const fetchTicket = (id: string) => answerOf(client[':id'].$get({ param: { id } }));

export function useCosts(projectId: string | undefined) {
  return useQuery({
    queryKey: ['costs', projectId],
    queryFn: () => answerOf(client.costs.$get({ query: { projectId } })),
  });
}

export function useTicketList(filter: { projectId?: string; view?: TicketView; search?: string }) {
  return useInfiniteQuery({
    queryKey: ['tickets', filter],
    queryFn: ({ pageParam }) =>
      answerOf(client.index.$get({ query: { ...filter, after: pageParam } })),
    ...pagedByTime,
  });
}

export function useTicketDetail(id: string) {
  return useQuery({ queryKey: ['ticket', id], queryFn: () => fetchTicket(id) });
}

/** Fetches whole tickets, lines included, once they are picked from a list. */
export function useLoadTickets() {
  return useMutation({
    mutationFn: (ids: string[]) =>
      Promise.all(ids.map(async (id) => (await fetchTicket(id)).ticket)),
  });
}

export function useVoidTicket(id: string) {
  return useMutation({
    mutationFn: (json: { reason: string }) =>
      answerOf(client[':id'].void.$post({ param: { id }, json })),
  });
}

export function useSubmitAbandoned(id: string) {
  return useMutation({ mutationFn: () => answerOf(client[':id'].submit.$post({ param: { id } })) });
}
