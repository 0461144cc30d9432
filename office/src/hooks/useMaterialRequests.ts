import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type { RequestStatus } from '@triplicate/domain/purchasing/request';
import type { requestRoutes } from '@triplicate/server/purchasing/request-routes';
import { hc } from 'hono/client';
import { answerOf } from '@/lib/api';
import { pagedByTime } from '@/lib/query-client';

const client = hc<typeof requestRoutes>('/api/material-requests');

export function useRequestQueue(filter: { projectId?: string; status: RequestStatus }) {
  return useInfiniteQuery({
    queryKey: ['materialRequests', filter],
    queryFn: ({ pageParam }) =>
      answerOf(client.index.$get({ query: { ...filter, before: pageParam } })),
    ...pagedByTime,
  });
}

export function useRequestDetail(id: string) {
  return useQuery({
    queryKey: ['materialRequest', id],
    queryFn: () => answerOf(client[':id'].$get({ param: { id } })),
  });
}

export type RequestDetail = NonNullable<ReturnType<typeof useRequestDetail>['data']>;

export function useCancelRequest(id: string) {
  return useMutation({
    mutationFn: (json: { reason: string }) =>
      answerOf(client[':id'].cancel.$post({ param: { id }, json })),
  });
}
