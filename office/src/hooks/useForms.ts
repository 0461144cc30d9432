import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { formRoutes } from '@triplicate/server/forms/routes';
import { hc } from 'hono/client';
import { answerOf } from '@/lib/api';
import { pagedByTime } from '@/lib/query-client';

const client = hc<typeof formRoutes>('/api/forms');

export function useFormList(filter: { projectId?: string }) {
  return useInfiniteQuery({
    queryKey: ['forms', filter],
    queryFn: ({ pageParam }) =>
      answerOf(client.index.$get({ query: { ...filter, before: pageParam } })),
    ...pagedByTime,
  });
}

export function useFormDetail(id: string) {
  return useQuery({
    queryKey: ['form', id],
    queryFn: () => answerOf(client[':id'].$get({ param: { id } })),
  });
}
