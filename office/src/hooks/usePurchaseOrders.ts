import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type { NewOrder } from '@triplicate/domain/purchasing/new-order';
import type { orderRoutes } from '@triplicate/server/purchasing/order-routes';
import { hc } from 'hono/client';
import { answerOf } from '@/lib/api';
import { pagedByTime } from '@/lib/query-client';
import { useFilter } from './useFilter';

const client = hc<typeof orderRoutes>('/api/purchase-orders');

/** The log's filters, as the page's address holds them. */
export function useOrderFilter() {
  const [projectId] = useFilter('project');
  const [supplierId] = useFilter('supplier');
  const [show] = useFilter('status');
  const [search] = useFilter('search');
  const [from] = useFilter('from');
  const [to] = useFilter('to');

  return { projectId, supplierId, show, search, from, to };
}

export function useOrderLog(filter: ReturnType<typeof useOrderFilter>) {
  return useInfiniteQuery({
    queryKey: ['purchaseOrders', filter],
    queryFn: ({ pageParam }) =>
      answerOf(client.index.$get({ query: { ...filter, before: pageParam } })),
    placeholderData: keepPreviousData,
    ...pagedByTime,
  });
}

/** Sales tax goes by the site, so a new PO starts with the rate of the project's last one. */
export function useLastTaxRate(projectId: string) {
  return useQuery({
    queryKey: ['lastTaxRate', projectId],
    async queryFn() {
      const { rows } = await answerOf(client.index.$get({ query: { projectId } }));
      return rows.find(({ status }) => status !== 'void')?.taxRate ?? '';
    },
    // The editor keeps what it opens with, so it must not open with an old answer.
    gcTime: 0,
  });
}

export function useOrderCosts() {
  return useQuery({
    queryKey: ['purchaseOrderCosts'],
    queryFn: () => answerOf(client.costs.$get()),
  });
}

export function useOrderDetail(id: string) {
  return useQuery({
    queryKey: ['purchaseOrder', id],
    queryFn: () => answerOf(client[':id'].$get({ param: { id } })),
  });
}

export function useIssueOrder() {
  return useMutation({ mutationFn: (json: NewOrder) => answerOf(client.index.$post({ json })) });
}

export function useEmailOrder(id: string) {
  return useMutation({ mutationFn: () => answerOf(client[':id'].email.$post({ param: { id } })) });
}

export function useVoidOrder(id: string) {
  return useMutation({
    mutationFn: (json: { reason: string }) =>
      answerOf(client[':id'].void.$post({ param: { id }, json })),
  });
}

export function useVoidReceipt(id: string) {
  return useMutation({
    mutationFn: (json: { reason: string }) =>
      answerOf(client.receipts[':id'].void.$post({ param: { id }, json })),
  });
}
