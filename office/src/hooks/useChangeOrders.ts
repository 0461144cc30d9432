import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { officePathOf } from '@triplicate/domain/history/history';
import type {
  ChangeOrderEdit,
  ChangeOrderStatus,
  Gathering,
  Sending,
} from '@triplicate/domain/tickets/change-orders/change-order';
import type { Markup } from '@triplicate/domain/tickets/change-orders/markups';
import type { changeOrderRoutes } from '@triplicate/server/tickets/change-orders/routes';
import { hc, type InferResponseType } from 'hono/client';
import { useNavigate } from 'react-router';
import { answerOf } from '@/lib/api';
import { pagedByTime } from '@/lib/query-client';
import { showFailure } from '@/store/toastStore';

const client = hc<typeof changeOrderRoutes>('/api/change-orders');
const one = client[':id'];
const defaults = client['default-markups'][':id'];

export type ChangeOrderDetail = InferResponseType<typeof one.$get>;
export type LogEntry = InferResponseType<typeof client.index.$get>['rows'][number];

export function useChangeOrderLog(filter: { projectId?: string; status?: ChangeOrderStatus }) {
  return useInfiniteQuery({
    queryKey: ['changeOrders', filter],
    queryFn: ({ pageParam }) =>
      answerOf(client.index.$get({ query: { ...filter, before: pageParam } })),
    ...pagedByTime,
  });
}

export function useChangeOrderTotals(projectId: string | undefined) {
  return useQuery({
    queryKey: ['changeOrderTotals', projectId],
    queryFn: () => answerOf(client.totals.$get({ query: { projectId } })),
  });
}

export function useChangeOrderDetail(id: string) {
  return useQuery({
    queryKey: ['changeOrder', id],
    queryFn: () => answerOf(one.$get({ param: { id } })),
  });
}

function useOpenDraft() {
  const navigate = useNavigate();
  return ({ id }: { id: string }) => navigate(officePathOf('changeOrder', id));
}

export function useGatherTickets() {
  return useMutation({
    mutationFn: (json: Gathering) => answerOf(client.index.$post({ json })),
    onSuccess: useOpenDraft(),
    onError: showFailure,
  });
}

export function useReviseChangeOrder(id: string) {
  return useMutation({
    mutationFn: () => answerOf(one.revise.$post({ param: { id } })),
    onSuccess: useOpenDraft(),
  });
}

export function useSaveChangeOrder(id: string) {
  return useMutation({
    mutationFn: (json: ChangeOrderEdit) => answerOf(one.$put({ param: { id }, json })),
  });
}

export function useSendChangeOrder(id: string) {
  return useMutation({
    mutationFn: (json: Sending) => answerOf(one.send.$post({ param: { id }, json })),
  });
}

export function useVoidChangeOrder(id: string) {
  return useMutation({
    mutationFn: (json: { reason: string }) => answerOf(one.void.$post({ param: { id }, json })),
  });
}

export function useDefaultMarkups(projectId: string) {
  return useQuery({
    queryKey: ['defaultMarkups', projectId],
    queryFn: async () => (await answerOf(defaults.$get({ param: { id: projectId } }))).markups,
  });
}

export function useSetDefaultMarkups(projectId: string) {
  return useMutation({
    mutationFn: (markups: Markup[]) =>
      answerOf(defaults.$put({ param: { id: projectId }, json: { markups } })),
    onError: showFailure,
  });
}
