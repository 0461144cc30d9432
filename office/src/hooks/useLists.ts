import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type {
  EmployeeInput,
  MaterialInput,
  Place,
  TradeInput,
} from '@triplicate/domain/lists/inputs';
import type { ListKind } from '@triplicate/domain/lists/kinds';
import type { listRoutes } from '@triplicate/server/lists/routes';
import { hc, type InferRequestType } from 'hono/client';
import { answerOf } from '@/lib/api';
import { showFailure, showToast } from '@/store/toastStore';

const client = hc<typeof listRoutes>('/api/lists');

export type ListFilter = Omit<InferRequestType<typeof client.trades.$get>['query'], 'page'>;

const pagedByNumber = {
  initialPageParam: 1,
  getNextPageParam: (page: { next: number | null }) => page.next,
};

function pageQuery(filter: ListFilter, page: number) {
  return { query: { ...filter, page: String(page) } };
}

export function useEmployees(filter: ListFilter) {
  return useInfiniteQuery({
    queryKey: ['employees', filter],
    queryFn: ({ pageParam }) => answerOf(client.employees.$get(pageQuery(filter, pageParam))),
    placeholderData: keepPreviousData,
    ...pagedByNumber,
  });
}

export function useTrades(filter: ListFilter) {
  return useInfiniteQuery({
    queryKey: ['trades', filter],
    queryFn: ({ pageParam }) => answerOf(client.trades.$get(pageQuery(filter, pageParam))),
    placeholderData: keepPreviousData,
    ...pagedByNumber,
  });
}

export function useMaterials(filter: ListFilter) {
  return useInfiniteQuery({
    queryKey: ['materials', filter],
    queryFn: ({ pageParam }) => answerOf(client.materials.$get(pageQuery(filter, pageParam))),
    placeholderData: keepPreviousData,
    ...pagedByNumber,
  });
}

export function useTradeChoices(projectId: string | undefined) {
  return useQuery({
    queryKey: ['tradeChoices', projectId],
    queryFn: () => answerOf(client.trades.choices.$get({ query: { projectId } })),
  });
}

export function useMaterialsOnOffer(projectId: string | undefined, search: string) {
  return useQuery({
    queryKey: ['materialsOnOffer', projectId, search],
    queryFn: ({ signal }) =>
      answerOf(
        client.materials['on-offer'].$get({ query: { projectId, search } }, { init: { signal } }),
      ),
    placeholderData: keepPreviousData,
  });
}

/** Each of these adds an entry, or changes the one with the id. */
export function useSaveEmployee(id: string | undefined) {
  const { employees } = client;

  return useMutation({
    mutationFn: (json: EmployeeInput & Partial<Place>) =>
      answerOf(id ? employees[':id'].$put({ param: { id }, json }) : employees.$post({ json })),
  });
}

export function useSaveTrade(id: string | undefined) {
  const { trades } = client;

  return useMutation({
    mutationFn: (json: TradeInput & Partial<Place>) =>
      answerOf(id ? trades[':id'].$put({ param: { id }, json }) : trades.$post({ json })),
  });
}

export function useSaveMaterial(id: string | undefined) {
  const { materials } = client;

  return useMutation({
    mutationFn: (json: MaterialInput & Partial<Place>) =>
      answerOf(id ? materials[':id'].$put({ param: { id }, json }) : materials.$post({ json })),
  });
}

export function useSetEntryActive(kind: ListKind, { id, name }: { id: string; name: string }) {
  return useMutation({
    mutationFn: (active: boolean) =>
      answerOf(client[':kind'][':id'].active.$put({ param: { kind, id }, json: { active } })),
    onSuccess: (_, active) => showToast('success', active ? 'Reactivated' : 'Deactivated', name),
    onError: showFailure,
  });
}
